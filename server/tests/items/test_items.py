import pytest

from tests.support.gear import check_out, create_item


@pytest.mark.parametrize("asset_tag", ["A-001", "a-001", "  A-001 "])
async def test_duplicate_asset_tag_is_refused(admin, asset_tag):
    await create_item(admin, assetTag="A-001")

    response = await admin.post("/items", json={"name": "Tripod", "assetTag": asset_tag})

    assert response.status_code == 409
    assert response.json() == {
        "code": "asset_tag_used",
        "message": "asset tag already used",
        "field": "assetTag",
    }


async def test_update_leaves_omitted_fields_unchanged(admin):
    item = await create_item(admin, serial="4021877", location="Bay 2")

    updated_item = await admin.put_json(f"/items/{item['id']}", {"location": "Bay 3"})

    assert (updated_item["serial"], updated_item["location"]) == ("4021877", "Bay 3")


async def test_checked_out_item_cannot_be_deleted(admin):
    item = await create_item(admin)
    await check_out(admin, [item])

    response = await admin.delete(f"/items/{item['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "item_checked_out")


async def test_deleting_an_item_frees_its_tag(admin):
    item = await create_item(admin, assetTag="A-001")
    await admin.delete(f"/items/{item['id']}")

    response = await admin.post("/items", json={"name": "Tripod", "assetTag": "A-001"})

    assert response.status_code == 201


@pytest.mark.parametrize("query", ["etagere", "étagère", "E-77", "sn-9 eta"])
async def test_search_matches_name_tag_and_serial_without_accents(admin, query):
    await create_item(admin, name="Étagère", assetTag="E-77", serial="SN-9")
    await create_item(admin, name="Tripod", assetTag="T-1")

    page = await admin.get_json("/items", query=query)

    assert [item["name"] for item in page["results"]] == ["Étagère"]


async def test_list_continues_from_its_cursor(admin):
    for name in ("C", "a", "B"):
        await create_item(admin, name=name)
    first_page = await admin.get_json("/items", limit=2)

    second_page = await admin.get_json("/items", limit=2, cursor=first_page["nextCursor"])

    names = [item["name"] for item in first_page["results"] + second_page["results"]]
    assert (names, second_page["nextCursor"]) == (["a", "B", "C"], None)


async def test_deleting_an_item_removes_it_from_its_kits(admin):
    item = await create_item(admin)
    await admin.post_json("/kits", {"name": "Camera kit", "itemIds": [item["id"]]})

    await admin.delete(f"/items/{item['id']}")

    assert (await admin.pull_collection("kits"))[0]["itemIds"] == []

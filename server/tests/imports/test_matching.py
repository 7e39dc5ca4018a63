import pytest

from tests.support.gear import create_item, get_item
from tests.support.imports import (
    get_note_texts,
    import_file,
    import_items,
    list_problems,
    preview_file,
    run_preview,
)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Name,Tag,Notes\nTripod,A-1,Leg is stiff\n", id="tag"),
        pytest.param("Name\nCable\nCable\nCable\n", id="identical rows"),
        pytest.param("Name,Serial\nLens,1\nBody,1\n", id="shared serial"),
        pytest.param("Name,EAN\nCard,4006381333931\nCard,4006381333931\n", id="shared code"),
        pytest.param("Name,Case\nLens,Lens case\nCap,Lens case\n", id="new case"),
        pytest.param("Name,Kit\nLens,Doc kit\n", id="kit"),
        pytest.param("Name,Qty\nCable,3\n", id="quantity"),
    ],
)
@pytest.mark.parametrize("is_one_item_per_unit", [False, True])
async def test_second_import_changes_nothing(admin, content, is_one_item_per_unit):
    await import_file(admin, content, isOneItemPerUnit=is_one_item_per_unit)

    counts = await import_file(admin, content, isOneItemPerUnit=is_one_item_per_unit)

    assert (counts["createdCount"], counts["updatedCount"], counts["skippedCount"]) == (0, 0, 0)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Name,Tag\nFX6,a-001\n", id="tag"),
        pytest.param("Name,Barcode\nFX6,OLD-1\n", id="code"),
        pytest.param("Name,Serial\nFX6,sn-9\n", id="serial"),
    ],
)
async def test_row_updates_matching_item(admin, content):
    item = await create_item(admin, assetTag="A-001", codes=["OLD-1"], serial="SN-9")

    items = await import_items(admin, content)

    assert {name: each["id"] for name, each in items.items()} == {"FX6": item["id"]}


async def test_earlier_import_matches_after_item_is_renamed(admin):
    [item] = (await import_items(admin, "Name,Value\nTripod,100\n")).values()
    await admin.put_json(f"/items/{item['id']}", {"name": "Sachtler", "assetTag": "G-1"})

    await import_file(admin, "Name,Value\nTripod,150\n")

    assert (await get_item(admin, item))["replacementValue"] == "150.00"


async def test_tag_outranks_serial_of_earlier_row(admin):
    item = await create_item(admin, assetTag="A-1", serial="77")

    items = await import_items(admin, "Name,Tag,Serial\nOther,,77\nTagged,A-1,\n")

    assert items["Tagged"]["id"] == item["id"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Name,Tag,EAN\nSony FX6,A-2,4006381333931\n", id="product barcode"),
        pytest.param("Name,Tag,Serial\nTripod,A-2,77\n", id="serial of other product"),
    ],
)
async def test_new_tag_with_coinciding_identifier_is_new_item(admin, content):
    await create_item(admin, assetTag="A-1", codes=["4006381333931"], serial="77")

    assert (await import_file(admin, content))["createdCount"] == 1


async def test_replaced_tag_stays_as_code(admin):
    await create_item(admin, assetTag="A-1", serial="77")

    item = (await import_items(admin, "Name,Tag,Serial\nSony FX6,B-1,77\n"))["Sony FX6"]

    assert (item["assetTag"], item["codes"]) == ("B-1", ["A-1"])


async def test_blank_cell_keeps_stored_value(admin):
    await create_item(admin, assetTag="A-1", location="Bay 2")

    items = await import_items(admin, "Name,Tag,Location\nSony FX6,A-1,\n")

    assert items["Sony FX6"]["location"] == "Bay 2"


async def test_preview_lists_changes(admin):
    await create_item(admin, assetTag="A-1", location="Bay 2")

    preview = await preview_file(admin, "Name,Tag,Location\nSony FX6,A-1,Van\n")

    assert preview["items"][0]["changes"] == [
        {"field": "location", "oldValue": "Bay 2", "newValue": "Van"}
    ]


async def test_repeated_tag_skips_later_row(admin):
    preview = await preview_file(admin, "Name,Tag\nTripod,A-1\nSlate,a-1\n")

    assert list_problems(preview) == [(3, "Tag", "duplicate_item")]


async def test_repeated_row_leaves_code_with_first(admin):
    items = await import_items(admin, "Name,Tag,QR\nTripod,A-1,OLD-1\nTripod,A-1,OLD-1\n")

    assert items["Tripod"]["codes"] == ["OLD-1"]


async def test_joining_kit_is_an_update(admin):
    await create_item(admin, assetTag="A-1")

    counts = await import_file(admin, "Name,Tag,Kit\nSony FX6,A-1,Doc kit\n")

    assert counts["updatedCount"] == 1


async def test_code_of_another_item_is_named(admin):
    await create_item(admin, assetTag="A-1", codes=["OLD-1"])
    await create_item(admin, assetTag="A-2")

    preview = await preview_file(admin, "Name,Tag,QR,Barcode\nSony FX6,A-2,NEW-1,OLD-1\n")

    assert list_problems(preview) == [(2, "Barcode", "code_used")]


async def test_generated_tag_follows_highest_in_use(admin):
    await create_item(admin, assetTag="KC-00007")

    items = await import_items(admin, "Name,Tag\nTripod,\nSlate,KC-00008\n")

    assert items["Tripod"]["assetTag"] == "KC-00009"


async def test_imported_code_cannot_be_used_again(admin):
    await import_file(admin, "Name,Barcode\nTripod,OLD-1\n")

    response = await admin.post("/items", json={"name": "Slate", "assetTag": "old-1"})

    assert response.json()["code"] == "asset_tag_used"


async def test_quantity_goes_into_note(admin):
    items = await import_items(admin, "Name,Qty,Unit of measure\nGaffer tape,12,rolls\n")

    assert await get_note_texts(admin, items["Gaffer tape"]) == ["Quantity: 12 rolls"]


async def test_one_item_per_unit_gives_tag_to_first(admin):
    await import_file(admin, "Name,Tag,Qty\nCable,A-1,3\n", isOneItemPerUnit=True)

    tags = {item["assetTag"] for item in await admin.pull_collection("items")}
    assert tags == {"A-1", "KC-00001", "KC-00002"}


async def test_too_many_units_are_refused(admin):
    request = await run_preview(admin, "Name,Qty\nCable tie,50001\n", isOneItemPerUnit=True)

    assert request["error"]["code"] == "too_many_units"


@pytest.mark.parametrize("reference", ["K-1", "lens case"])
async def test_item_goes_into_case_of_later_row(admin, reference):
    items = await import_items(admin, f"Name,Tag,Case\nLens,L-1,{reference}\nLens case,K-1,\n")

    assert (items["Lens"]["parentCaseId"], items["Lens case"]["isCase"]) == (
        items["Lens case"]["id"],
        True,
    )


async def test_stored_item_becomes_case(admin):
    case = await create_item(admin, assetTag="K-1")

    await import_file(admin, "Name,Case\nLens,K-1\n")

    assert (await get_item(admin, case))["isCase"]


async def test_unknown_case_is_created_once(admin):
    items = await import_items(admin, "Name,Case\nLens,Pelican 1\nCap,Pelican 1\n")

    assert {items["Lens"]["parentCaseId"], items["Cap"]["parentCaseId"]} == {
        items["Pelican 1"]["id"]
    }


async def test_case_cycle_is_named(admin):
    preview = await preview_file(admin, "Name,Tag,Case\nBox,A,B\nBag,B,A\n")

    assert list_problems(preview) == [(3, "Case", "case_cycle")]


async def test_ambiguous_case_name_is_named(admin):
    preview = await preview_file(admin, "Name,Case\nPouch,\nPouch,\nCard,Pouch\n")

    assert list_problems(preview) == [(4, "Case", "ambiguous_case")]

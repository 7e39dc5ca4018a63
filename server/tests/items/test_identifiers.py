import pytest

from tests.support.gear import create_item, get_item
from tests.support.items import get_error

UID = "04A224B2C35E80"


async def add_code(client, item, code):
    return await client.post(f"/items/{item['id']}/codes", json={"code": code})


async def link_tag(client, item, uid):
    return await client.put(f"/items/{item['id']}/nfc-tag", json={"uid": uid})


async def test_codes_from_two_members_merge(admin, member):
    item = await create_item(admin)

    await add_code(admin, item, "old-1")
    await add_code(member, item, "old-2")

    assert (await get_item(admin, item))["codes"] == ["old-1", "old-2"]


@pytest.mark.parametrize("code", ["a-001", "0036000291452"])
async def test_code_that_the_item_already_has_is_not_added(admin, code):
    item = await create_item(admin, assetTag="A-001", codes=["036000291452"])

    response = await add_code(admin, item, code)

    assert response.json()["codes"] == ["036000291452"]


@pytest.mark.parametrize("code", ["a-001", "0036000291452"])
async def test_code_of_another_item_is_refused(admin, code):
    await create_item(admin, assetTag="A-001", codes=["036000291452"])

    response = await add_code(admin, await create_item(admin), code)

    assert get_error(response) == (409, "code_used")


async def test_code_beyond_the_limit_is_refused(admin):
    item = await create_item(admin, codes=[f"code-{index}" for index in range(50)])

    assert get_error(await add_code(admin, item, "code-50")) == (409, "too_many_codes")


async def test_removed_code_is_free_for_another_item(admin):
    item = await create_item(admin, codes=["old-1"])
    await admin.post_json(f"/items/{item['id']}/codes/remove", {"code": "OLD-1"})

    response = await add_code(admin, await create_item(admin), "old-1")

    assert response.status_code == 200


async def test_renamed_tag_is_free_for_another_item(admin):
    item = await create_item(admin, assetTag="A-001")
    await admin.put_json(f"/items/{item['id']}", {"assetTag": "A-002"})

    response = await add_code(admin, await create_item(admin), "A-001")

    assert response.status_code == 200


async def test_nfc_uid_is_stored_normalized(admin):
    response = await link_tag(admin, await create_item(admin), "78:56:34:12:50:01:04:e0")

    assert response.json()["nfcUid"] == "E004015012345678"


async def test_rewriting_a_tag_replaces_the_earlier_link(admin):
    old_item, new_item = await create_item(admin), await create_item(admin)
    await link_tag(admin, old_item, UID)

    await link_tag(admin, new_item, UID.lower())

    uids = {item["id"]: item["nfcUid"] for item in await admin.pull_collection("items")}
    assert uids == {old_item["id"]: None, new_item["id"]: UID}


async def test_link_in_another_workspace_is_kept(admin, outsider):
    foreign_item = await create_item(outsider)
    await link_tag(outsider, foreign_item, UID)

    await link_tag(admin, await create_item(admin), UID)

    assert (await get_item(outsider, foreign_item))["nfcUid"] == UID


async def test_unlinking_clears_the_uid(admin):
    item = await create_item(admin)
    await link_tag(admin, item, UID)

    await admin.delete(f"/items/{item['id']}/nfc-tag")

    assert (await get_item(admin, item))["nfcUid"] is None


@pytest.mark.parametrize("uid", ["", "04A2", "04A224B2C", "ZZ04015012345678", "04" * 11])
async def test_malformed_nfc_uid_is_refused(admin, uid):
    response = await link_tag(admin, await create_item(admin), uid)

    assert get_error(response) == (422, "invalid_input")

from uuid import uuid4

import pytest

from tests.support.gear import check_out, create_item
from tests.support.items import get_error, get_event_kinds


async def add_copies(client, item, asset_tags, **fields):
    body = {"copies": [{"assetTag": asset_tag, **fields} for asset_tag in asset_tags]}
    return await client.post(f"/items/{item['id']}/copies", json=body)


async def test_copy_has_the_product_fields_of_its_source(admin):
    fields = {"name": "V-mount 150", "category": "Power", "dayRate": "12.50", "weightGrams": 800}
    source = await create_item(admin, **fields)

    response = await add_copies(admin, source, ["P-002"])

    assert fields.items() <= response.json()["items"][0].items()


async def test_copy_has_no_identity_or_holder_of_its_source(admin):
    source = await create_item(admin, serial="SN-1", codes=["old-1"])
    await check_out(admin, [source])

    copy = (await add_copies(admin, source, ["P-002"])).json()["items"][0]

    assert (copy["serial"], copy["codes"], copy["status"]) == (None, [], "available")


async def test_copy_keeps_the_id_that_the_client_chose(admin):
    copy_id = str(uuid4())

    await add_copies(admin, await create_item(admin), ["P-002"], id=copy_id)

    assert await get_event_kinds(admin, {"id": copy_id}) == ["created"]


async def test_copies_are_found_by_their_tags(admin):
    await add_copies(admin, await create_item(admin), ["P-002", "P-003"])

    page = await admin.get_json("/items", query="p-003")

    assert [item["assetTag"] for item in page["results"]] == ["P-003"]


async def test_tag_of_a_copy_cannot_be_used_again(admin):
    await add_copies(admin, await create_item(admin), ["P-002"])

    response = await admin.post("/items", json={"name": "Tripod", "assetTag": "p-002"})

    assert get_error(response) == (409, "asset_tag_used")


@pytest.mark.parametrize("asset_tags", [["P-002", "p-001"], ["P-002", "p-002"]])
async def test_one_used_tag_refuses_every_copy(admin, asset_tags):
    source = await create_item(admin, assetTag="P-001")

    response = await add_copies(admin, source, asset_tags)

    assert get_error(response) == (409, "asset_tag_used")
    assert len(await admin.pull_collection("items")) == 1


async def test_repeated_id_is_refused(admin):
    response = await add_copies(admin, await create_item(admin), ["P-2", "P-3"], id=str(uuid4()))

    assert get_error(response) == (409, "id_already_used")

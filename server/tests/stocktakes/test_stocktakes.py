from tests.support.gear import create_item, get_item
from tests.support.shoots import get_ids


async def create_stocktake(client, unexpected_items=(), **fields):
    body = {"name": "Bay 2", "unexpectedItemIds": get_ids(unexpected_items), **fields}
    return await client.post_json("/stocktakes", body)


async def move_items(client, stocktake, items):
    return await client.post(
        f"/stocktakes/{stocktake['id']}/move", json={"itemIds": get_ids(items)}
    )


async def test_result_syncs_to_other_members(admin, member):
    stocktake = await create_stocktake(member, missingItemIds=get_ids([await create_item(admin)]))

    assert await admin.pull_collection("stocktakes") == [stocktake]


async def test_unknown_item_is_dropped(admin, outsider):
    stocktake = await create_stocktake(admin, foundItemIds=get_ids([await create_item(outsider)]))

    assert stocktake["foundItemIds"] == []


async def test_item_in_two_lists_is_refused(admin):
    item_ids = get_ids([await create_item(admin)])
    body = {"name": "Bay 2", "foundItemIds": item_ids, "missingItemIds": item_ids}

    assert (await admin.post("/stocktakes", json=body)).status_code == 422


async def test_move_takes_item_out_of_its_case(admin):
    case = await create_item(admin, isCase=True, location="Van")
    item = await create_item(admin, parentCaseId=case["id"], location="Van")

    await move_items(admin, await create_stocktake(admin, [item]), [item])

    moved_item = await get_item(admin, item)
    assert (moved_item["location"], moved_item["parentCaseId"]) == ("Bay 2", None)


async def test_moved_case_keeps_its_contents(admin):
    case = await create_item(admin, isCase=True, location="Van")
    item = await create_item(admin, parentCaseId=case["id"], location="Van")

    await move_items(admin, await create_stocktake(admin, [case, item]), [case, item])

    moved_item = await get_item(admin, item)
    assert (moved_item["location"], moved_item["parentCaseId"]) == ("Bay 2", case["id"])


async def test_move_packs_item_into_counted_case(admin):
    case, item = await create_item(admin, isCase=True, location="Van"), await create_item(admin)

    await move_items(admin, await create_stocktake(admin, [item], caseId=case["id"]), [item])

    moved_item = await get_item(admin, item)
    assert (moved_item["location"], moved_item["parentCaseId"]) == ("Van", case["id"])


async def test_move_cannot_put_case_inside_itself(admin):
    case = await create_item(admin, isCase=True)
    pouch = await create_item(admin, isCase=True, parentCaseId=case["id"])
    stocktake = await create_stocktake(admin, [case], caseId=pouch["id"])

    assert (await move_items(admin, stocktake, [case])).json()["code"] == "case_cycle"


async def test_move_skips_item_that_was_not_unexpected(admin):
    unexpected_item, other_item = await create_item(admin), await create_item(admin)
    stocktake = await create_stocktake(admin, [unexpected_item])

    response = await move_items(admin, stocktake, [unexpected_item, other_item])

    assert response.json()["movedItemIds"] == [unexpected_item["id"]]


async def test_move_appears_in_item_history(admin):
    item = await create_item(admin)

    await move_items(admin, await create_stocktake(admin, [item]), [item])

    event = (await admin.get_json(f"/items/{item['id']}/history"))["results"][0]
    assert (event["kind"], event["detail"]) == ("moved", "Bay 2")


async def test_admin_deletes_result(admin):
    stocktake = await create_stocktake(admin)

    await admin.delete(f"/stocktakes/{stocktake['id']}")

    assert (await admin.get_json("/stocktakes"))["results"] == []


async def test_member_cannot_delete_result(member):
    stocktake = await create_stocktake(member)

    assert (await member.delete(f"/stocktakes/{stocktake['id']}")).status_code == 403

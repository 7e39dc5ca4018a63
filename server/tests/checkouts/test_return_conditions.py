from tests.support.gear import check_out, create_item, get_item, return_items
from tests.support.items import get_error, get_item_status, report_missing


async def return_damaged(client, checkout, item):
    tickets = [{"itemId": item["id"], "issue": "Cracked screen"}]
    return await return_items(client, checkout, [item], damageTickets=tickets)


async def test_damaged_return_puts_the_item_in_repair_with_a_ticket(admin):
    item = await create_item(admin)

    await return_damaged(admin, await check_out(admin, [item]), item)

    assert await get_item_status(admin, item) == "in_repair"
    assert [ticket["issue"] for ticket in await admin.pull_collection("tickets")] == [
        "Cracked screen"
    ]


async def test_late_damaged_return_still_opens_the_ticket(admin, member):
    item = await create_item(admin)
    checkout = await check_out(admin, [item])
    await return_items(member, checkout, [item])
    await check_out(member, [item])

    await return_damaged(admin, checkout, item)

    assert (await get_item(admin, item))["holderId"] == member.id
    assert len(await admin.pull_collection("tickets")) == 1


async def test_missing_item_stays_open_and_flagged(admin):
    item = await create_item(admin)

    result = await report_missing(admin, await check_out(admin, [item]), item)

    assert (result["checkout"]["state"], result["checkout"]["missingItemIds"]) == (
        "open",
        [item["id"]],
    )


async def test_missing_item_that_is_found_closes_the_checkout(admin):
    item = await create_item(admin)
    checkout = await check_out(admin, [item])
    await report_missing(admin, checkout, item)

    checkout = (await return_items(admin, checkout, [item])).json()["checkout"]

    assert (checkout["state"], checkout["missingItemIds"]) == ("closed", [])


async def test_item_cannot_be_both_returned_and_missing(admin):
    item = await create_item(admin)
    checkout = await check_out(admin, [item])

    response = await return_items(admin, checkout, [item], missingItemIds=[item["id"]])

    assert get_error(response) == (422, "invalid_input")


async def test_item_that_was_never_on_the_checkout_is_rejected(admin):
    checkout = await check_out(admin, [await create_item(admin)])

    response = await return_items(admin, checkout, [await create_item(admin)])

    assert (response.status_code, response.json()["rejectedLines"][0]["reason"]) == (
        409,
        "not_on_checkout",
    )

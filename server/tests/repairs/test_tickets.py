import pytest

from tests.support.gear import check_out, create_item, return_items
from tests.support.items import (
    get_error,
    get_event_kinds,
    get_item_status,
    open_ticket,
    set_ticket_status,
)


async def test_open_ticket_puts_an_available_item_in_repair(admin):
    item = await create_item(admin)

    await open_ticket(admin, item)

    assert await get_item_status(admin, item) == "in_repair"


async def test_open_ticket_leaves_an_item_with_its_holder(admin):
    item = await create_item(admin)
    await check_out(admin, [item])

    await open_ticket(admin, item)

    assert await get_item_status(admin, item) == "checked_out"


async def test_item_with_an_open_ticket_goes_into_repair_on_return(admin):
    item = await create_item(admin)
    checkout = await check_out(admin, [item])
    await open_ticket(admin, item)

    await return_items(admin, checkout, [item])

    assert await get_item_status(admin, item) == "in_repair"


@pytest.mark.parametrize(
    ("ticket_statuses", "expected_status"),
    [
        (["in_progress"], "in_repair"),
        (["fixed"], "available"),
        (["scrapped"], "retired"),
        (["fixed", "open"], "in_repair"),
        (["scrapped", "open"], "retired"),
    ],
)
async def test_ticket_status_drives_the_item(admin, ticket_statuses, expected_status):
    item = await create_item(admin)
    ticket = await open_ticket(admin, item)

    for status in ticket_statuses:
        await set_ticket_status(admin, ticket, status)

    assert await get_item_status(admin, item) == expected_status


async def test_item_stays_in_repair_until_its_last_ticket_is_fixed(admin):
    item = await create_item(admin)
    first_ticket, _ = await open_ticket(admin, item), await open_ticket(admin, item)

    await set_ticket_status(admin, first_ticket, "fixed")

    assert await get_item_status(admin, item) == "in_repair"


async def test_scrapping_a_checked_out_item_is_refused(admin):
    item = await create_item(admin)
    await check_out(admin, [item])
    ticket = await open_ticket(admin, item)

    response = await set_ticket_status(admin, ticket, "scrapped")

    assert get_error(response) == (409, "item_checked_out")
    assert (await admin.get_json(f"/tickets/{ticket['id']}"))["status"] == "open"


async def test_history_records_the_start_and_end_of_a_repair(admin):
    item = await create_item(admin)
    ticket = await open_ticket(admin, item)

    for status in ("in_progress", "fixed", "fixed"):
        await set_ticket_status(admin, ticket, status)

    assert await get_event_kinds(admin, item) == ["repair_fixed", "repair_opened", "created"]


async def test_editing_the_issue_keeps_the_status(admin):
    ticket = await open_ticket(admin, await create_item(admin))
    await set_ticket_status(admin, ticket, "in_progress")

    ticket = await admin.put_json(f"/tickets/{ticket['id']}", {"issue": "Bent pin"})

    assert (ticket["issue"], ticket["status"]) == ("Bent pin", "in_progress")


async def test_deleting_the_only_ticket_makes_the_item_available(admin):
    item = await create_item(admin)
    ticket = await open_ticket(admin, item)

    await admin.delete(f"/tickets/{ticket['id']}")

    assert await get_item_status(admin, item) == "available"


async def test_deleting_an_item_deletes_its_tickets(admin):
    item = await create_item(admin)
    await open_ticket(admin, item)

    await admin.delete(f"/items/{item['id']}")

    assert await admin.pull_collection("tickets") == []


async def test_ticket_for_an_item_of_another_workspace_is_not_found(admin, outsider):
    body = {"itemId": (await create_item(outsider))["id"], "issue": "Bent pin"}

    assert get_error(await admin.post("/tickets", json=body)) == (404, "not_found")


async def test_list_filters_by_item_and_status(admin):
    item = await create_item(admin)
    await open_ticket(admin, await create_item(admin), "Other item")
    await set_ticket_status(admin, await open_ticket(admin, item, "Fixed"), "fixed")
    await open_ticket(admin, item, "Open")

    page = await admin.get_json("/tickets", itemId=item["id"], status="open")

    assert [ticket["issue"] for ticket in page["results"]] == ["Open"]


async def test_deleting_a_ticket_deletes_its_comments(admin):
    ticket = await open_ticket(admin, await create_item(admin))
    comment = {"parentType": "ticket", "parentId": ticket["id"], "text": "Part ordered"}
    await admin.post_json("/comments", comment)

    await admin.delete(f"/tickets/{ticket['id']}")

    assert await admin.pull_collection("comments") == []

from tests.support.gear import build_checkout_body, check_out, create_item
from tests.support.items import get_error, get_event_kinds, open_ticket, report_missing


async def retire_item(client, item):
    return await client.post(f"/items/{item['id']}/retire")


async def restore_item(client, item):
    return await client.post(f"/items/{item['id']}/restore")


async def test_retired_item_cannot_be_checked_out(member):
    item = await create_item(member)
    await retire_item(member, item)

    response = await member.post("/checkouts", json=build_checkout_body(member, [item]))

    assert response.json()["rejectedLines"][0]["reason"] == "retired"


async def test_retiring_twice_adds_one_history_entry(admin):
    item = await create_item(admin)

    await retire_item(admin, item)
    await retire_item(admin, item)

    assert await get_event_kinds(admin, item) == ["retired", "created"]


async def test_checked_out_item_cannot_be_retired(admin):
    item = await create_item(admin)
    await check_out(admin, [item])

    assert get_error(await retire_item(admin, item)) == (409, "item_checked_out")


async def test_retiring_a_missing_item_closes_its_line(admin):
    item = await create_item(admin)
    checkout = await check_out(admin, [item])
    await report_missing(admin, checkout, item)

    retired_item = (await retire_item(admin, item)).json()

    stored_checkout = await admin.get_json(f"/checkouts/{checkout['id']}")
    assert (retired_item["status"], retired_item["holderId"]) == ("retired", None)
    assert (stored_checkout["state"], stored_checkout["lines"][0]["status"]) == (
        "closed",
        "retired",
    )


async def test_member_cannot_retire_a_missing_item(member):
    item = await create_item(member)
    await report_missing(member, await check_out(member, [item]), item)

    assert get_error(await retire_item(member, item)) == (403, "admin_required")


async def test_restored_item_is_available(admin):
    item = await create_item(admin)
    await retire_item(admin, item)

    assert (await restore_item(admin, item)).json()["status"] == "available"


async def test_restored_item_with_an_open_ticket_is_in_repair(admin):
    item = await create_item(admin)
    await open_ticket(admin, item)
    await retire_item(admin, item)

    assert (await restore_item(admin, item)).json()["status"] == "in_repair"


async def test_late_restore_leaves_a_checked_out_item_unchanged(admin):
    item = await create_item(admin)
    await check_out(admin, [item])

    assert (await restore_item(admin, item)).json()["status"] == "checked_out"

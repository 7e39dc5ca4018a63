from uuid import uuid4

from tests.support.clients import invite_member
from tests.support.gear import build_checkout_body, check_out, create_item, get_item


async def take_over(client, items, expected_holder):
    body = build_checkout_body(client, items, expectedHolderId=expected_holder.id)
    return await client.post("/handovers", json=body)


async def test_handover_changes_the_holder(admin, member):
    item = await create_item(admin)
    await check_out(member, [item])

    await take_over(admin, [item], member)

    assert (await get_item(admin, item))["holderId"] == admin.id


async def test_handover_closes_only_its_line_of_the_earlier_checkout(admin, member):
    items = [await create_item(admin), await create_item(admin)]
    checkout = await check_out(member, items)

    await take_over(admin, items[:1], member)

    checkout = await admin.get_json(f"/checkouts/{checkout['id']}")
    assert (checkout["state"], checkout["returnedItemIds"]) == ("partial", [items[0]["id"]])


async def test_handover_takes_items_from_several_checkouts(admin, member):
    items = [await create_item(admin), await create_item(admin)]
    for item in items:
        await check_out(member, [item])

    result = (await take_over(admin, items, member)).json()

    assert await admin.pull_collection("checkouts") == [result["checkout"]]


async def test_handover_notifies_the_previous_holder(admin, member):
    item = await create_item(admin, name="Aputure 600d")
    await check_out(member, [item])

    await take_over(admin, [item], member)

    notifications = await member.pull_collection("notifications")
    assert [(entry["kind"], entry["text"]) for entry in notifications] == [
        ("handover", "Aputure 600d")
    ]


async def test_handover_succeeds_if_the_item_became_available(admin, member):
    response = await take_over(admin, [await create_item(admin)], member)

    assert (response.status_code, response.json()["rejectedLines"]) == (201, [])


async def test_handover_is_rejected_if_someone_else_holds_the_item(admin, member):
    item = await create_item(admin)
    await check_out(await invite_member(admin, name="Ana Sousa"), [item])

    response = await take_over(admin, [item], member)

    assert (response.status_code, response.json()["rejectedLines"][0]["holderName"]) == (
        409,
        "Ana Sousa",
    )


async def test_handover_to_an_unknown_assignee_changes_nothing(admin, member):
    item = await create_item(admin)
    checkout = await check_out(member, [item])
    body = build_checkout_body(admin, [item], expectedHolderId=member.id, assigneeId=str(uuid4()))

    await admin.post("/handovers", json=body)

    assert await admin.pull_collection("checkouts") == [checkout]

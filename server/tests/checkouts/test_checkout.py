import asyncio
from uuid import uuid4

from tests.support.gear import build_checkout_body, check_out, create_item, get_item


async def test_checkout_makes_assignee_the_holder(admin):
    item = await create_item(admin)

    await check_out(admin, [item])

    stored_item = await get_item(admin, item)
    assert (stored_item["status"], stored_item["holderId"]) == ("checked_out", admin.id)


async def test_checkout_can_go_to_outside_crew(admin):
    item = await create_item(admin)
    crew = await admin.post_json("/outside-crew", {"name": "Ana Sousa"})

    await check_out(admin, [item], assigneeId=crew["id"], assigneeType="crew")

    stored_item = await get_item(admin, item)
    assert (stored_item["holderId"], stored_item["holderType"]) == (crew["id"], "crew")


async def test_checkout_rejects_only_the_held_line(admin, member):
    held_item, free_item = await create_item(admin), await create_item(admin)
    await check_out(member, [held_item])

    result = await admin.post_json("/checkouts", build_checkout_body(admin, [held_item, free_item]))

    assert result["checkout"]["itemIds"] == [free_item["id"]]
    assert [line["message"] for line in result["rejectedLines"]] == ["rejected: held by Jon Keller"]


async def test_simultaneous_checkouts_leave_one_holder(admin, member):
    item = await create_item(admin)

    responses = await asyncio.gather(
        admin.post("/checkouts", json=build_checkout_body(admin, [item])),
        member.post("/checkouts", json=build_checkout_body(member, [item])),
    )

    accepted, rejected = sorted(responses, key=lambda response: response.status_code)
    assert (accepted.status_code, rejected.status_code) == (201, 409)
    holder_id = accepted.json()["checkout"]["assigneeId"]
    assert rejected.json()["rejectedLines"][0]["holderId"] == holder_id


async def test_item_of_another_workspace_is_rejected_as_unknown(admin, outsider):
    item = await create_item(outsider)

    response = await admin.post("/checkouts", json=build_checkout_body(admin, [item]))

    assert response.json()["rejectedLines"][0]["reason"] == "not_found"


async def test_assignee_of_another_workspace_is_not_found(admin, outsider):
    body = build_checkout_body(admin, [await create_item(admin)], assigneeId=outsider.id)

    response = await admin.post("/checkouts", json=body)

    assert (response.status_code, response.json()["field"]) == (404, "assigneeId")


async def test_deleted_shoot_is_dropped_from_the_checkout(admin):
    checkout = await check_out(admin, [await create_item(admin)], shootId=str(uuid4()))

    assert checkout["shootId"] is None


async def test_checkout_of_300_lines_is_one_commit(admin, context):
    items = [await create_item(admin) for _ in range(300)]
    context.events.published_events.clear()

    checkout = await check_out(admin, items)

    assert len(checkout["itemIds"]) == 300
    assert len({event.data["version"] for event in context.events.published_events}) == 1


async def test_checkout_records_when_the_user_acted(admin):
    body = build_checkout_body(admin, [await create_item(admin)])

    response = await admin.post(
        "/checkouts", json=body, headers={"Occurred-At": "2026-03-01T08:00:00+01:00"}
    )

    assert response.json()["checkout"]["createdAt"] == "2026-03-01T07:00:00Z"

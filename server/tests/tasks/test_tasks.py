from uuid import uuid4

import pytest

from tests.support.collaboration import create_task, list_notifications, mention_member
from tests.support.shoots import create_shoot
from tests.support.sync_pages import get_changed_records


async def update_task(client, task, **fields):
    return await client.put_json(f"/tasks/{task['id']}", fields)


async def test_task_reaches_a_teammate_with_its_fields(admin, member):
    fields = {
        "title": "Book the van",
        "notes": "High roof",
        "dueAt": "2027-03-01T17:00:00Z",
        "assigneeId": member.id,
        "shootId": (await create_shoot(admin))["id"],
    }

    await create_task(admin, **fields)

    [task] = await member.pull_collection("tasks")
    assert fields.items() <= task.items()


async def test_edit_emits_task_updated_to_the_workspace(admin, context):
    task = await create_task(admin)
    context.events.published_events.clear()

    await update_task(admin, task, done=True)

    [event] = context.events.published_events
    assert (event.name, event.room) == ("task.updated", f"workspace:{admin.workspace_id}")


async def test_completion_keeps_the_time_of_the_first_member_who_completed(admin, member):
    task = await create_task(admin)
    headers = {"Occurred-At": "2024-05-01T08:00:00Z"}
    await member.put(f"/tasks/{task['id']}", json={"done": True}, headers=headers)

    task = await update_task(admin, task, done=True)

    assert (task["done"], task["completedAt"]) == (True, "2024-05-01T08:00:00Z")


async def test_reopening_clears_the_completion_time(admin):
    task = await update_task(admin, await create_task(admin), done=True)

    task = await update_task(admin, task, done=False)

    assert (task["done"], task["completedAt"]) == (False, None)


async def test_edits_of_different_fields_merge(admin, member):
    task = await create_task(admin)
    await update_task(admin, task, title="Charge all batteries")

    task = await update_task(member, task, done=True)

    assert (task["title"], task["done"]) == ("Charge all batteries", True)


async def test_null_clears_the_assignee(admin):
    task = await create_task(admin, assigneeId=admin.id)

    assert (await update_task(admin, task, assigneeId=None))["assigneeId"] is None


@pytest.mark.parametrize("fields", [{"title": " "}, {"title": None}, {"done": None}])
async def test_invalid_edit_is_refused(admin, fields):
    task = await create_task(admin)

    assert (await admin.put(f"/tasks/{task['id']}", json=fields)).status_code == 422


async def test_deleted_shoot_is_dropped(admin):
    assert (await create_task(admin, shootId=str(uuid4())))["shootId"] is None


async def test_shoot_of_another_workspace_is_dropped(admin, outsider):
    shoot = await create_shoot(outsider)

    assert (await create_task(admin, shootId=shoot["id"]))["shootId"] is None


async def test_removed_assignee_is_dropped(admin, member):
    await admin.delete(f"/members/{member.id}")

    assert (await create_task(admin, assigneeId=member.id))["assigneeId"] is None


async def test_assignee_of_another_workspace_is_not_found(admin, outsider):
    response = await admin.post("/tasks", json={"title": "Pack", "assigneeId": outsider.id})

    assert (response.status_code, response.json()["field"]) == (404, "assigneeId")


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_task_of_another_workspace_is_not_found(admin, outsider, method):
    task = await create_task(admin)

    response = await outsider.request(method, f"/tasks/{task['id']}", json={})

    assert response.status_code == 404


async def test_list_filters_by_assignee_and_state(admin, member):
    expected_task = await create_task(admin, assigneeId=member.id)
    await create_task(admin, assigneeId=admin.id)
    await update_task(admin, await create_task(admin, assigneeId=member.id), done=True)

    page = await admin.get_json("/tasks", assigneeId=member.id, done=False)

    assert page["results"] == [expected_task]


async def test_list_filters_by_shoot(admin):
    shoot = await create_shoot(admin)
    expected_task = await create_task(admin, shootId=shoot["id"])
    await create_task(admin)

    assert (await admin.get_json("/tasks", shootId=shoot["id"]))["results"] == [expected_task]


async def test_deleting_a_task_deletes_its_comments_and_their_notifications(admin, member):
    comment = await mention_member(admin, member)

    await admin.delete(f"/tasks/{comment['parentId']}")

    assert await member.pull_collection("comments") == []
    assert await list_notifications(member) == []


async def test_task_outlives_its_shoot(admin):
    shoot = await create_shoot(admin)
    task = await create_task(admin, shootId=shoot["id"])
    cursor = (await admin.get_json("/sync"))["cursor"]

    await admin.delete(f"/shoots/{shoot['id']}")

    page = await admin.get_json("/sync", cursor=cursor)
    assert get_changed_records(page["changes"], "tasks") == [task | {"shootId": None}]

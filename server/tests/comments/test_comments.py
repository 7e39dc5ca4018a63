from uuid import uuid4

import pytest

from tests.support.collaboration import build_comment_body, create_task, post_comment
from tests.support.gear import create_item
from tests.support.shoots import create_shoot


async def test_comment_on_a_shoot_reaches_a_teammate(admin, member):
    shoot = await create_shoot(admin)
    body = {"parentType": "shoot", "parentId": shoot["id"], "text": "Call is at 7"}

    comment = await admin.post_json("/comments", body)

    assert await member.pull_collection("comments") == [comment]


async def test_comment_can_be_posted_on_a_repair_ticket(admin):
    item = await create_item(admin)
    ticket = await admin.post_json("/tickets", {"itemId": item["id"], "issue": "Loose port"})
    body = {"parentType": "ticket", "parentId": ticket["id"], "text": "Part ordered"}

    response = await admin.post("/comments", json=body)

    assert response.status_code == 201


async def test_comment_emits_comment_created_to_the_workspace(admin, context):
    comment = await post_comment(admin, await create_task(admin))

    event = context.events.published_events[-1]
    assert (event.name, event.room) == ("comment.created", f"workspace:{admin.workspace_id}")
    assert event.data["ids"] == [comment["id"]]


async def test_offline_comment_keeps_the_time_at_which_it_was_written(admin):
    body = build_comment_body(await create_task(admin))

    response = await admin.post(
        "/comments", json=body, headers={"Occurred-At": "2024-05-01T08:12:00Z"}
    )

    assert response.json()["createdAt"] == "2024-05-01T08:12:00Z"


async def test_thread_lists_its_own_comments_oldest_first(admin):
    task = await create_task(admin)
    comments = [await post_comment(admin, task, text=text) for text in ("First", "Second")]
    await post_comment(admin, await create_task(admin))

    page = await admin.get_json("/comments", parentType="task", parentId=task["id"])

    assert page["results"] == comments


async def test_parent_of_another_workspace_is_not_found(admin, outsider):
    response = await admin.post("/comments", json=build_comment_body(await create_task(outsider)))

    assert (response.status_code, response.json()["field"]) == (404, "parentId")


async def test_parent_of_another_type_is_not_found(admin):
    body = build_comment_body(await create_task(admin), parentType="shoot")

    assert (await admin.post("/comments", json=body)).status_code == 404


@pytest.mark.parametrize(
    "fields",
    [{"text": " \n"}, {"text": "x" * 5001}, {"text": "a\0"}, {"mentionIds": [str(uuid4())] * 201}],
    ids=["blank", "too_long", "nul", "too_many_mentions"],
)
async def test_invalid_comment_is_refused(admin, fields):
    body = build_comment_body(await create_task(admin), **fields)

    assert (await admin.post("/comments", json=body)).status_code == 422


async def test_author_can_edit_a_comment(member):
    comment = await post_comment(member, await create_task(member))

    edited = await member.put_json(f"/comments/{comment['id']}", {"text": "Corrected"})

    assert edited["text"] == "Corrected"
    assert edited["editedAt"] is not None


async def test_admin_cannot_edit_the_comment_of_another_member(admin, member):
    comment = await post_comment(member, await create_task(member))

    response = await admin.put(f"/comments/{comment['id']}", json={"text": "Corrected"})

    assert (response.status_code, response.json()["code"]) == (403, "author_required")


async def test_member_cannot_delete_the_comment_of_another_member(admin, member):
    comment = await post_comment(admin, await create_task(admin))

    assert (await member.delete(f"/comments/{comment['id']}")).status_code == 403


async def test_admin_can_delete_any_comment(admin, member):
    comment = await post_comment(member, await create_task(member))

    await admin.delete(f"/comments/{comment['id']}")

    assert await member.pull_collection("comments") == []


async def test_deleting_a_shoot_deletes_only_its_thread(admin):
    shoot = await create_shoot(admin)
    await admin.post_json("/comments", build_comment_body(shoot, parentType="shoot"))
    task_comment = await post_comment(admin, await create_task(admin))

    await admin.delete(f"/shoots/{shoot['id']}")

    assert await admin.pull_collection("comments") == [task_comment]

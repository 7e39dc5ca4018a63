from uuid import uuid4

from tests.support.clients import invite_member
from tests.support.collaboration import (
    build_comment_body,
    create_task,
    list_notifications,
    mention_member,
    post_comment,
)


async def test_mention_notifies_the_member_of_the_thread(admin, member):
    comment = await mention_member(admin, member)

    [notification] = await member.pull_collection("notifications")

    assert notification == {
        "id": notification["id"],
        "kind": "mention",
        "actorId": admin.id,
        "targetType": "task",
        "targetId": comment["parentId"],
        "commentId": comment["id"],
        "text": comment["text"],
        "createdAt": comment["createdAt"],
        "readAt": None,
    }


async def test_each_mentioned_member_gets_one_event_on_their_own_room(admin, member, context):
    namesake = await invite_member(admin, name="Jon Keller")
    task = await create_task(admin)

    await post_comment(admin, task, mentionIds=[member.id, namesake.id, member.id])

    events = context.events.published_events
    rooms = [event.room for event in events if event.name == "notification.updated"]
    assert rooms == [f"member:{member.id}", f"member:{namesake.id}"]


async def test_member_mentioned_twice_is_notified_once(admin, member):
    await post_comment(admin, await create_task(admin), mentionIds=[member.id, member.id])

    assert len(await list_notifications(member)) == 1


async def test_namesake_is_not_notified(admin, member):
    namesake = await invite_member(admin, name="Jon Keller")

    await post_comment(admin, await create_task(admin), text="@Jon Keller", mentionIds=[member.id])

    assert await list_notifications(namesake) == []


async def test_replayed_comment_notifies_once(admin, member):
    body = build_comment_body(await create_task(admin), mentionIds=[member.id])
    headers = {"Idempotency-Key": uuid4().hex}

    for _ in range(2):
        await admin.post("/comments", json=body, headers=headers)

    assert len(await list_notifications(member)) == 1


async def test_comment_resent_under_another_key_notifies_once(admin, member):
    body = build_comment_body(await create_task(admin), id=str(uuid4()), mentionIds=[member.id])

    for _ in range(2):
        await admin.post("/comments", json=body, headers={"Idempotency-Key": uuid4().hex})

    assert len(await list_notifications(member)) == 1


async def test_self_mention_is_ignored(admin):
    comment = await mention_member(admin, admin)

    assert (comment["mentionIds"], await list_notifications(admin)) == ([], [])


async def test_member_of_another_workspace_is_ignored(admin, outsider):
    comment = await mention_member(admin, outsider)

    assert (comment["mentionIds"], await list_notifications(outsider)) == ([], [])


async def test_removed_member_is_ignored(admin, member):
    await admin.delete(f"/members/{member.id}")

    comment = await mention_member(admin, member)

    assert comment["mentionIds"] == []


async def test_edit_notifies_only_the_newly_mentioned_member(admin, member):
    teammate = await invite_member(admin, name="Ana Silva")
    comment = await mention_member(admin, member)

    await admin.put_json(f"/comments/{comment['id']}", {"mentionIds": [member.id, teammate.id]})

    assert [len(await list_notifications(client)) for client in (member, teammate)] == [1, 1]


async def test_deleting_a_comment_deletes_only_its_notification(admin, member):
    task = await create_task(admin)
    deleted, kept = [await post_comment(admin, task, mentionIds=[member.id]) for _ in range(2)]

    await admin.delete(f"/comments/{deleted['id']}")

    notifications = await member.pull_collection("notifications")
    assert [notification["commentId"] for notification in notifications] == [kept["id"]]

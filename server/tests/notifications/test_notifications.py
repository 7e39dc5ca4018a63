from uuid import uuid4

from tests.support.collaboration import get_member_row, list_notifications, mention_member
from tests.support.sync_pages import get_changed_records


async def mark_read(client, notification, **options):
    body = {"notificationIds": [notification["id"]]}
    return await client.post("/notifications/read", json=body, **options)


async def test_list_is_newest_first(admin, member):
    comments = [await mention_member(admin, member) for _ in range(2)]

    notifications = await list_notifications(member)

    assert [row["commentId"] for row in notifications] == [comments[1]["id"], comments[0]["id"]]


async def test_notification_is_hidden_from_other_members(admin, member):
    await mention_member(admin, member)

    assert await list_notifications(admin) == []
    assert await admin.pull_collection("notifications") == []


async def test_read_state_syncs_to_the_recipient(admin, member):
    await mention_member(admin, member)
    [notification] = await list_notifications(member)
    cursor = (await member.get_json("/sync"))["cursor"]

    await mark_read(member, notification)

    page = await member.get_json("/sync", cursor=cursor)
    assert get_changed_records(page["changes"], "notifications")[0]["readAt"] is not None


async def test_read_notification_stays_hidden_from_other_members(admin, member):
    await mention_member(admin, member)

    await mark_read(member, (await list_notifications(member))[0])

    assert await admin.pull_collection("notifications") == []


async def test_marking_again_keeps_the_first_read_time(admin, member):
    await mention_member(admin, member)
    [notification] = await list_notifications(member)
    await mark_read(member, notification, headers={"Occurred-At": "2024-05-01T08:00:00Z"})

    await mark_read(member, notification)

    assert (await list_notifications(member))[0]["readAt"] == "2024-05-01T08:00:00Z"


async def test_another_member_cannot_mark_a_notification(admin, member):
    await mention_member(admin, member)
    [notification] = await list_notifications(member)

    await mark_read(admin, notification)

    assert await list_notifications(member) == [notification]


async def test_marking_a_deleted_notification_succeeds(member):
    assert (await mark_read(member, {"id": str(uuid4())})).status_code == 204


async def test_push_token_is_stored_on_the_member(member, context):
    await member.put("/me/push-token", json={"token": "device-1"})

    assert (await get_member_row(context, member)).push_token == "device-1"


async def test_null_removes_the_push_token(member, context):
    await member.put("/me/push-token", json={"token": "device-1"})

    await member.put("/me/push-token", json={"token": None})

    assert (await get_member_row(context, member)).push_token is None


async def test_push_token_is_not_synced_to_teammates(admin, member):
    await member.put("/me/push-token", json={"token": "device-1"})

    assert "device-1" not in (await admin.get("/sync")).text

"""Members who pull from the same version share one load of the changes."""

import asyncio

from kitcall.sync import shared_changes
from tests.support.clients import invite_member
from tests.support.collaboration import mention_member
from tests.support.gear import check_out, create_item
from tests.support.office import create_customer
from tests.support.sync_pages import get_changed_records


async def fetch_cursor(client):
    return (await client.get_json("/sync"))["cursor"]


async def pull_changes(client, cursor):
    return (await client.get_json("/sync", cursor=cursor))["changes"]


async def test_concurrent_pulls_each_receive_the_change(admin, member):
    cursor = await fetch_cursor(member)
    item = await create_item(admin)

    results = await asyncio.gather(*(pull_changes(member, cursor) for _ in range(5)))

    assert [get_changed_records(changes, "items") for changes in results] == [[item]] * 5


async def test_repeated_pull_sees_a_later_write(admin):
    cursor = await fetch_cursor(admin)
    item = await create_item(admin)
    await pull_changes(admin, cursor)
    edited_item = await admin.put_json(f"/items/{item['id']}", {"location": "Van 2"})

    changes = await pull_changes(admin, cursor)

    assert get_changed_records(changes, "items") == [edited_item]


async def test_notification_reaches_only_its_recipient(admin, member):
    colleague = await invite_member(admin, name="Ida Berg")
    cursor = await fetch_cursor(member)
    await mention_member(admin, member)

    results = [await pull_changes(client, cursor) for client in (member, colleague, member)]

    assert ["notifications" in changes for changes in results] == [True, False, True]


async def test_member_does_not_receive_what_an_admin_pulled(admin, member):
    admin_cursor, member_cursor = await fetch_cursor(admin), await fetch_cursor(member)
    await create_customer(admin)
    assert "customers" in await pull_changes(admin, admin_cursor)

    assert await pull_changes(member, member_cursor) == {}


async def test_change_that_is_too_large_to_share_arrives_whole(admin, monkeypatch):
    monkeypatch.setattr(shared_changes, "MAX_SHARED_CHANGE_COUNT", 2)
    items = [await create_item(admin) for _ in range(4)]
    cursor = await fetch_cursor(admin)
    await check_out(admin, items)

    changes = await pull_changes(admin, cursor)

    assert len(get_changed_records(changes, "items")) == 4

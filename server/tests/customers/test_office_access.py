"""Customers, quotes, sales and parcels share their access rules."""

import pytest

from kitcall.realtime.rooms import get_admin_room
from tests.support.office import create_customer, create_parcel, create_quote, create_sale

FACTORIES = {
    "customers": create_customer,
    "quotes": create_quote,
    "sales": create_sale,
    "parcels": create_parcel,
}

pytestmark = pytest.mark.parametrize("collection", FACTORIES)


@pytest.fixture
async def record(admin, collection):
    return await FACTORIES[collection](admin)


async def request_record(client, collection, record):
    path = f"/{collection}/{record['id']}"
    return [await client.get(path), await client.put(path, json={}), await client.delete(path)]


async def test_admin_reads_the_same_record_from_every_route(admin, collection, record):
    assert await admin.get_json(f"/{collection}/{record['id']}") == record
    assert (await admin.get_json(f"/{collection}"))["results"] == [record]
    assert await admin.pull_collection(collection) == [record]


async def test_deleted_record_leaves_the_sync(admin, collection, record):
    await admin.delete(f"/{collection}/{record['id']}")

    assert await admin.pull_collection(collection) == []


async def test_member_is_refused_on_every_route(member, collection, record):
    responses = [
        await member.get(f"/{collection}"),
        await member.post(f"/{collection}", json=record),
        *await request_record(member, collection, record),
    ]

    assert [response.status_code for response in responses] == [403] * 5


async def test_member_syncs_no_record(member, collection, record):
    assert set((await member.get_json("/sync"))["changes"]) == {"workspaces", "members"}


async def test_events_go_only_to_the_admin_room(admin, context, collection):
    context.events.published_events.clear()

    await FACTORIES[collection](admin)

    rooms = {event.room for event in context.events.published_events}
    assert rooms == {get_admin_room(admin.workspace_id)}


async def test_record_does_not_exist_for_another_workspace(outsider, collection, record):
    responses = await request_record(outsider, collection, record)

    assert [response.status_code for response in responses] == [404] * 3

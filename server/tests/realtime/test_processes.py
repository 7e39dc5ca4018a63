"""Two production API processes that share a Redis instance, which these tests stop."""

import asyncio
from types import SimpleNamespace

import pytest

from tests.support.clients import PASSWORD, MemberClient, invite_member, sign_up
from tests.support.gear import create_item, get_item
from tests.support.processes import ApiProcess, RedisProcess, run_processes
from tests.support.sockets import EVENT_TIMEOUT_SECONDS, connect_socket


@pytest.fixture(scope="module")
async def cluster(settings):
    redis = RedisProcess()
    cluster_settings = settings.model_copy(update={"redis_url": redis.url})
    writer_api, socket_api = ApiProcess(cluster_settings), ApiProcess(cluster_settings)
    async with run_processes(redis, writer_api, socket_api):
        yield SimpleNamespace(redis=redis, writer_url=writer_api.url, socket_url=socket_api.url)


@pytest.fixture
async def admin(cluster):
    return await sign_up(cluster.writer_url)


@pytest.fixture
async def stopped_redis(cluster):
    await cluster.redis.kill()
    yield
    await cluster.redis.start()


async def write_until_event_arrives(client, socket):
    """Return the ids of the items created. A process subscribes some time after it connects."""
    item_ids = []
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS * 2):
        while socket.events.empty():
            item_ids.append((await create_item(client))["id"])
            await asyncio.sleep(0.2)
    return item_ids


async def test_event_reaches_socket_on_other_process(cluster, admin):
    async with connect_socket(cluster.socket_url, admin.token) as socket:
        item_ids = await write_until_event_arrives(admin, socket)

        assert (await socket.wait_for_event("item.updated"))["ids"][0] in item_ids


async def test_removal_disconnects_member_on_other_process(cluster, admin):
    member = await invite_member(admin, name="Jon Keller")
    async with connect_socket(cluster.socket_url, member.token) as socket:
        await write_until_event_arrives(admin, socket)

        await admin.delete(f"/members/{member.id}")

        assert await socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_events_resume_after_redis_restart(cluster, admin):
    async with connect_socket(cluster.socket_url, admin.token) as socket:
        await cluster.redis.restart()

        item_ids = await write_until_event_arrives(admin, socket)

        assert (await socket.wait_for_event("item.updated"))["ids"][0] in item_ids


async def test_write_succeeds_while_redis_is_down(admin, stopped_redis):
    item = await create_item(admin)

    assert await get_item(admin, item) == item


async def test_login_succeeds_while_redis_is_down(cluster, admin, stopped_redis):
    body = {"email": admin.email, "password": PASSWORD}

    response = await MemberClient(cluster.writer_url).post("/auth/login", json=body)

    assert response.status_code == 200

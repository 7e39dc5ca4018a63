"""Fifty clients compete for the same gear while every server process fails in turn."""

import asyncio
from collections import Counter
from random import Random
from types import SimpleNamespace

import pytest

from dev.databases import prepare_database
from tests.faults.competing_client import CompetingClient
from tests.support.clients import invite_member, sign_up
from tests.support.gear import create_item
from tests.support.processes import ApiProcess, RedisProcess, run_postgres, run_processes

CLIENT_COUNT = 50
ITEM_COUNT = 40
ACTIONS_BETWEEN_FAULTS = 100
MAX_ACTIONS_PER_CLIENT = 500
TIMEOUT_SECONDS = 300


@pytest.fixture
async def cluster(settings):
    with run_postgres() as postgres:
        prepare_database(postgres.url)
        redis = RedisProcess()
        cluster_settings = settings.model_copy(
            update={"database_url": postgres.url, "redis_url": redis.url}
        )
        apis = [ApiProcess(cluster_settings), ApiProcess(cluster_settings)]
        async with run_processes(redis, *apis):
            yield SimpleNamespace(postgres=postgres, redis=redis, apis=apis)


async def run_clients_through_faults(clients, cluster):
    completed_actions = asyncio.Queue()
    faults_ended = asyncio.Event()

    async def run_client(client):
        for _ in range(MAX_ACTIONS_PER_CLIENT):
            if faults_ended.is_set():
                return
            await client.run_random_action()
            completed_actions.put_nowait(None)

    async def wait_for_progress():
        for _ in range(completed_actions.qsize() + ACTIONS_BETWEEN_FAULTS):
            await completed_actions.get()

    async def restart_postgres():
        await asyncio.to_thread(cluster.postgres.crash)
        await asyncio.to_thread(cluster.postgres.start)

    async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        for client in clients:
            tasks.create_task(run_client(client))
        for inject_fault in (cluster.apis[0].restart, restart_postgres, cluster.redis.restart):
            await wait_for_progress()
            await inject_fault()
        await wait_for_progress()
        faults_ended.set()


async def list_records(client, path):
    page = await client.get_json(path)
    records = page["results"]
    while page["nextCursor"]:
        page = await client.get_json(path, cursor=page["nextCursor"])
        records += page["results"]
    return records


async def assert_acknowledged_writes_exist_once(admin, clients):
    checkouts = await list_records(admin, "/checkouts")
    crew = await list_records(admin, "/outside-crew")
    assert {checkout["id"]: checkout["itemIds"] for checkout in checkouts} == {
        checkout["id"]: checkout["itemIds"] for client in clients for checkout in client.checkouts
    }
    assert sorted(person["id"] for person in crew) == sorted(
        crew_id for client in clients for crew_id in client.crew_ids
    )


async def assert_items_have_one_holder(admin, clients):
    items = await list_records(admin, "/items")
    assert sorted((item["id"], item["holderId"]) for item in items if item["holderId"]) == sorted(
        (item_id, client.member.id)
        for client in clients
        if client.open_checkout
        for item_id in client.open_checkout["itemIds"]
    )
    for item in items:
        events = await list_records(admin, f"/items/{item['id']}/history")
        moves = [event["kind"] for event in reversed(events) if event["checkoutId"]]
        assert moves == (["checked_out", "returned"] * len(moves))[: len(moves)]


async def assert_replicas_converge(clients):
    for client in clients:
        await client.pull_changes()
        new_client = CompetingClient(client.member, client.api_urls, [], client.random)
        await new_client.pull_changes()
        assert client.replica == new_client.replica


async def test_competing_clients_lose_nothing_when_servers_fail(cluster):
    api_urls = [api.url for api in cluster.apis]
    admin = await sign_up(api_urls[1])
    item_ids = [(await create_item(admin))["id"] for _ in range(ITEM_COUNT)]
    clients = [
        CompetingClient(
            await invite_member(admin, name=f"Member {index}"), api_urls, item_ids, Random(index)
        )
        for index in range(CLIENT_COUNT)
    ]

    await run_clients_through_faults(clients, cluster)

    failure_counts = sum((client.failure_counts for client in clients), Counter())
    assert set(failure_counts) == {"connection", 503}
    await assert_acknowledged_writes_exist_once(admin, clients)
    await assert_items_have_one_holder(admin, clients)
    await assert_replicas_converge(clients)

import asyncio
from datetime import datetime, timedelta

import httpx
import pytest
import socketio

from dev.serving import bind_socket, get_socket_url, serve_dev_app
from tests.support.clients import sign_up
from tests.support.gear import create_item
from tests.support.sockets import connect_socket

ITEM_BODY = {"name": "Sony FX6", "assetTag": "C-0007"}


@pytest.fixture
async def url(context):
    listener = bind_socket()
    async with serve_dev_app(context, listener):
        yield get_socket_url(listener)


@pytest.fixture
async def admin(url):
    return await sign_up(url)


async def set_faults(client, **faults):
    await client.put_json("/dev/faults", faults)


async def test_delay_outlasts_client_timeout(admin):
    await set_faults(admin, delayMs=60_000)

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(admin.get("/me"), 0.3)


async def test_offline_drops_write_without_applying_it(admin):
    await set_faults(admin, isOffline=True)

    with pytest.raises(httpx.TransportError):
        await admin.post("/items", json=ITEM_BODY)

    await set_faults(admin)
    assert await admin.pull_collection("items") == []


async def test_offline_closes_open_socket(url, admin):
    async with connect_socket(url, admin.token) as socket:
        await set_faults(admin, isOffline=True)

        event_name, _ = await socket.receive_event()
        assert event_name == "disconnect"


async def test_offline_refuses_new_socket(url, admin):
    await set_faults(admin, isOffline=True)

    with pytest.raises(socketio.exceptions.ConnectionError):
        async with connect_socket(url, admin.token):
            pass


@pytest.mark.parametrize("status_code", [401, 429, 503])
async def test_refusal_answers_write_without_applying_it(admin, status_code):
    await set_faults(admin, refusalStatus=status_code)

    response = await admin.post("/items", json=ITEM_BODY)

    assert response.status_code == status_code
    assert await admin.pull_collection("items") == []


async def test_write_with_lost_response_is_applied(admin):
    await set_faults(admin, isResponseLost=True)

    with pytest.raises(httpx.TransportError):
        await admin.post("/items", json=ITEM_BODY)

    assert [item["assetTag"] for item in await admin.pull_collection("items")] == ["C-0007"]


async def test_clock_offset_shifts_timestamps(admin):
    first_item = await create_item(admin)

    await admin.put("/dev/clock", json={"offsetDays": 8})
    try:
        second_item = await create_item(admin)
    finally:
        await admin.put("/dev/clock", json={"offsetDays": 0})

    times = [datetime.fromisoformat(item["updatedAt"]) for item in (first_item, second_item)]
    assert (times[1] - times[0]) // timedelta(days=1) == 8

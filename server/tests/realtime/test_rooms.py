import dataclasses

import pytest
import socketio

from dev.serving import bind_socket, get_socket_url, serve_dev_app
from kitcall.realtime.managers import LocalManager
from kitcall.realtime.publisher import EventPublisher
from tests.support.clients import invite_member, sign_up
from tests.support.gear import check_out, create_item
from tests.support.sockets import connect_socket


@pytest.fixture
async def url(context):
    listener = bind_socket()
    local_context = dataclasses.replace(context, events=EventPublisher(LocalManager()))
    async with serve_dev_app(local_context, listener):
        yield get_socket_url(listener)


@pytest.fixture
async def admin(url):
    return await sign_up(url)


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7])
async def test_handshake_refuses_invalid_token(url, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        async with connect_socket(url, token):
            pass


async def test_handshake_refuses_removed_member(url, admin, member):
    await admin.delete(f"/members/{member.id}")

    with pytest.raises(socketio.exceptions.ConnectionError):
        async with connect_socket(url, member.token):
            pass


async def test_member_receives_item_event(url, admin, member):
    async with connect_socket(url, member.token) as socket:
        item = await create_item(admin)

        assert (await socket.wait_for_event("item.updated"))["ids"] == [item["id"]]


async def test_member_receives_checkout_event(url, admin, member):
    item = await create_item(admin)
    async with connect_socket(url, member.token) as socket:
        checkout = await check_out(admin, [item])

        assert (await socket.wait_for_event("checkout.updated"))["ids"] == [checkout["id"]]


async def test_other_workspace_receives_no_event(url, admin):
    outsider = await sign_up(url)
    async with connect_socket(url, outsider.token) as socket:
        await create_item(admin)
        own_item = await create_item(outsider)

        _, first_event = await socket.receive_event()
        assert first_event["ids"] == [own_item["id"]]


@pytest.mark.parametrize(
    ("role", "expected_event_name"), [("admin", "customer.updated"), ("member", "item.updated")]
)
async def test_admin_only_event_reaches_only_admins(url, admin, role, expected_event_name):
    listener = await invite_member(admin, name="Jon Keller", role=role)
    async with connect_socket(url, listener.token) as socket:
        await admin.post_json("/customers", {"name": "Bright Studio"})
        await create_item(admin)

        first_event_name, _ = await socket.receive_event()
        assert first_event_name == expected_event_name


async def test_demotion_disconnects_socket_from_admin_room(url, admin):
    second_admin = await invite_member(admin, name="Aiko Sato", role="admin")
    async with connect_socket(url, second_admin.token) as socket:
        await admin.put_json(f"/members/{second_admin.id}", {"role": "member"})

        assert await socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT

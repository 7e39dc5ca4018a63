import asyncio

import pytest

from tests.support.clients import PASSWORD, MemberClient, generate_email
from tests.support.mail import read_link_token
from tests.support.team import advance_clock, log_in, read_error

NEW_PASSWORD = "a brand new password"
EXPIRED = (410, "reset_link_expired")


async def request_reset(client, email):
    return await client.post("/auth/forgot-password", json={"email": email})


async def reset_password(client, token):
    body = {"token": token, "password": NEW_PASSWORD}
    return await client.post("/auth/reset-password", json=body)


async def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.post("/me/password", json=body)


@pytest.fixture
async def reset_token(member, mailbox, anonymous):
    await request_reset(anonymous, member.email)
    [message] = await mailbox.deliver(member.email)
    return read_link_token(message)


async def test_reset_sets_the_password(member, anonymous, reset_token):
    await reset_password(anonymous, reset_token)

    assert (await log_in(anonymous, member.email, NEW_PASSWORD)).status_code == 200


async def test_reset_ends_earlier_tokens(member, anonymous, reset_token):
    await reset_password(anonymous, reset_token)

    assert (await member.get("/me")).status_code == 401


async def test_reset_lifts_the_login_limit(member, anonymous, reset_token):
    for _ in range(11):
        await log_in(anonymous, member.email, "wrong")

    await reset_password(anonymous, reset_token)

    assert (await log_in(anonymous, member.email, NEW_PASSWORD)).status_code == 200


async def test_reset_link_works_once_under_concurrency(anonymous, reset_token):
    responses = await asyncio.gather(*(reset_password(anonymous, reset_token) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


async def test_reset_link_expires_after_an_hour(anonymous, reset_token):
    with advance_clock(minutes=61):
        assert read_error(await reset_password(anonymous, reset_token)) == EXPIRED


async def test_removal_ends_the_reset_link(admin, member, anonymous, reset_token):
    await admin.delete(f"/members/{member.id}")

    assert read_error(await reset_password(anonymous, reset_token)) == EXPIRED


async def test_access_token_does_not_reset_the_password(member, anonymous):
    assert read_error(await reset_password(anonymous, member.token)) == EXPIRED


async def test_reset_token_is_not_an_access_token(app, reset_token):
    assert (await MemberClient(app, reset_token).get("/me")).status_code == 401


async def test_reset_response_does_not_reveal_an_account(member, anonymous):
    known = await request_reset(anonymous, member.email)
    unknown = await request_reset(anonymous, generate_email())

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_removed_member_receives_no_reset_link(admin, member, mailbox, anonymous):
    await admin.delete(f"/members/{member.id}")

    await request_reset(anonymous, member.email)

    assert await mailbox.deliver(member.email) == []


@pytest.mark.parametrize("has_account", [True, False])
async def test_reset_requests_are_limited_for_any_address(member, anonymous, has_account):
    email = member.email if has_account else generate_email()

    statuses = [(await request_reset(anonymous, email)).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


async def test_change_sets_the_password(member, anonymous):
    await change_password(member)

    assert (await log_in(anonymous, member.email, NEW_PASSWORD)).status_code == 200


async def test_change_replaces_the_token(app, member):
    new_token = (await change_password(member)).json()["accessToken"]

    assert (await member.get("/me")).status_code == 401
    assert (await MemberClient(app, new_token).get("/me")).status_code == 200


async def test_change_closes_the_sockets(member, context):
    await change_password(member)

    assert context.events.disconnected_member_ids == [member.id]


async def test_change_refuses_a_wrong_current_password(member):
    assert read_error(await change_password(member, "wrong")) == (422, "wrong_password")


async def test_wrong_current_passwords_are_limited(member):
    for _ in range(10):
        await change_password(member, "wrong")

    assert (await change_password(member)).status_code == 429

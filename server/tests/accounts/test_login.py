from datetime import timedelta

import pytest
import time_machine

from kitcall.core.clock import get_now
from tests.support.clients import PASSWORD, MemberClient, generate_email
from tests.support.items import get_error


async def log_in(anonymous, email, password=PASSWORD):
    return await anonymous.post("/auth/login", json={"email": email, "password": password})


async def fail_logins(anonymous, email, attempt_count):
    for _ in range(attempt_count):
        await log_in(anonymous, email, "wrong password")


async def test_login_ignores_the_case_of_the_email(admin, anonymous, app):
    token = (await log_in(anonymous, admin.email.upper())).json()["accessToken"]

    assert (await MemberClient(app, token).get_json("/me"))["id"] == admin.id


async def test_wrong_password_and_unknown_email_get_the_same_response(admin, anonymous):
    wrong_password = await log_in(anonymous, admin.email, "wrong password")
    unknown_email = await log_in(anonymous, generate_email())

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_login_is_blocked_after_ten_failures(admin, anonymous):
    await fail_logins(anonymous, admin.email, 10)

    assert get_error(await log_in(anonymous, admin.email)) == (429, "too_many_attempts")


async def test_blocked_email_does_not_block_a_teammate(admin, member, anonymous):
    await fail_logins(anonymous, admin.email, 10)

    assert (await log_in(anonymous, member.email)).status_code == 200


async def test_successful_login_resets_the_failure_count(admin, anonymous):
    await fail_logins(anonymous, admin.email, 9)
    await log_in(anonymous, admin.email)

    assert (await log_in(anonymous, admin.email)).status_code == 200


async def test_block_ends_after_fifteen_minutes(admin, anonymous):
    await fail_logins(anonymous, admin.email, 10)

    with time_machine.travel(get_now() + timedelta(minutes=16)):
        assert (await log_in(anonymous, admin.email)).status_code == 200


@pytest.mark.parametrize(("day_count", "expected_status_code"), [(29, 200), (31, 401)])
async def test_token_lasts_thirty_days(admin, day_count, expected_status_code):
    with time_machine.travel(get_now() + timedelta(days=day_count)):
        assert (await admin.get("/me")).status_code == expected_status_code


async def test_refreshed_token_outlasts_the_first(admin, app):
    with time_machine.travel(get_now() + timedelta(days=20)):
        token = (await admin.post_json("/auth/refresh"))["accessToken"]

    with time_machine.travel(get_now() + timedelta(days=45)):
        assert (await MemberClient(app, token).get("/me")).status_code == 200


@pytest.mark.parametrize("token", [None, "not-a-token", "e30.e30."])
async def test_missing_or_malformed_token_is_refused(app, context, token):
    assert get_error(await MemberClient(app, token).get("/me")) == (401, "invalid_token")


async def test_token_with_the_signature_of_another_is_refused(admin, member, app):
    token = f"{admin.token.rpartition('.')[0]}.{member.token.rpartition('.')[2]}"

    assert get_error(await MemberClient(app, token).get("/me")) == (401, "invalid_token")

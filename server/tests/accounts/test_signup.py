import asyncio
from uuid import uuid4

import pytest
from sqlmodel import select

from kitcall.accounts.models import Workspace
from tests.support.clients import PASSWORD, generate_email, sign_up
from tests.support.items import get_error


def build_signup_body(**fields):
    return {"email": generate_email(), "password": PASSWORD, "workspaceName": "Films", **fields}


async def test_first_member_is_the_admin_of_the_new_workspace(app, context):
    client = await sign_up(app, workspaceName="Northlight Films")

    profile = await client.get_json("/me")

    assert (profile["role"], profile["workspace"]["name"]) == ("admin", "Northlight Films")


async def test_email_in_another_case_is_a_duplicate(admin, anonymous):
    response = await anonymous.post(
        "/auth/signup", json=build_signup_body(email=admin.email.upper())
    )

    assert get_error(response) == (409, "email_already_used")


async def test_refused_signup_leaves_no_workspace(admin, anonymous, context):
    name = uuid4().hex

    await anonymous.post(
        "/auth/signup", json=build_signup_body(email=admin.email, workspaceName=name)
    )

    async with context.open_session() as session:
        assert (await session.exec(select(Workspace).where(Workspace.name == name))).all() == []


async def test_simultaneous_signups_create_one_account(anonymous):
    body = build_signup_body()

    responses = await asyncio.gather(*(anonymous.post("/auth/signup", json=body) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "mara"),
        ("password", "short"),
        ("workspaceName", "  "),
        ("timeZone", "../etc/passwd"),
        ("currency", "euro"),
    ],
)
async def test_invalid_field_is_named_in_the_error(anonymous, field, value):
    response = await anonymous.post("/auth/signup", json=build_signup_body(**{field: value}))

    assert (response.status_code, response.json()["field"]) == (422, field)

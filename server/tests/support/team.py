from datetime import timedelta
from uuid import UUID

import time_machine
from sqlmodel import func, select

from kitcall.accounts.models import Member, Role
from kitcall.core.clock import get_now
from tests.support.clients import PASSWORD, generate_email


def advance_clock(**duration):
    return time_machine.travel(get_now() + timedelta(**duration))


def read_error(response):
    return response.status_code, response.json()["code"]


async def create_invitation(admin, **fields):
    return await admin.post_json("/invitations", {"email": generate_email(), **fields})


async def accept_invitation(client, token, password=PASSWORD):
    body = {"token": token, "name": "Ana Silva", "password": password}
    return await client.post("/auth/accept-invitation", json=body)


async def log_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def get_team_member(client, member_id):
    page = await client.get_json("/members")
    return next(member for member in page["results"] if member["id"] == member_id)


async def count_active_admins(context, workspace_id):
    statement = select(func.count()).where(
        Member.workspace_id == UUID(workspace_id), Member.role == Role.ADMIN, Member.is_active
    )
    async with context.open_session() as session:
        return (await session.exec(statement)).one()

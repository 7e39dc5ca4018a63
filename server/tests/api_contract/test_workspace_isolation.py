"""Calls every route as the admin of one workspace, with the ids of another's records.

A route for a new kind of record fails here until the workspaces have such a record.
"""

import re
from dataclasses import dataclass
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import update

from dev.demo.runner import create_demo
from kitcall.accounts.models import Member
from tests.api_contract.operations import OPERATIONS, build_jpeg
from tests.api_contract.references import get_table_name, load_workspace_rows

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

# Values for fields whose rules the OpenAPI description does not express.
VALUES_BY_NAME = {"missingItemIds": [], "removeItemIds": []}


@dataclass
class SeededWorkspace:
    id: str
    admin_client: httpx.AsyncClient
    rows: dict
    photo_id: str

    def get_id(self, field_name):
        if field_name == "photo_id":
            return self.photo_id
        return str(self.rows[get_table_name(field_name)][0].id)


async def seed_workspace(app, context):
    """Create the demo company, with the kinds of record that it lacks."""
    demo = await create_demo(app)
    admin = demo.admin
    await admin.post("/invitations", {"email": f"{uuid4().hex}@crew.example", "sendMail": False})
    photo_path = f"/items/{demo.get_item_id('C-0007')}/photo"
    item = await admin.send("PUT", photo_path, files={"file": ("photo.jpg", build_jpeg())})
    upload = await admin.send("POST", "/imports", files={"file": ("gear.csv", b"Name\nTripod\n")})
    await admin.post(f"/imports/{upload['id']}/previews", {})
    workspace_id = (await admin.get("/me"))["workspaceId"]

    # Frees the demo's addresses for the next company.
    rename_members = update(Member).values(email=uuid4().hex + Member.email)
    async with context.engine.begin() as connection:
        await connection.execute(rename_members.where(Member.workspace_id == workspace_id))

    rows = await load_workspace_rows(context.engine, workspace_id)
    return SeededWorkspace(workspace_id, admin.client, rows, find_ids(item["photoUrl"]).pop())


@pytest.fixture
async def own(app, context):
    return await seed_workspace(app, context)


@pytest.fixture
async def other(app, context):
    return await seed_workspace(app, context)


def find_ids(value):
    return set(UUID_PATTERN.findall(str(value)))


async def find_violations(operation, own, other, other_ids):
    options = operation.build_options(other.get_id, VALUES_BY_NAME)
    has_reference = find_ids(options) & other_ids
    # The other workspace's ids go into the body and query, with and without one in the path.
    path_owners = [other, own] if operation.path_id_names and has_reference else [other]

    for path_owner in path_owners:
        path = operation.build_path(path_owner.get_id)
        response = await own.admin_client.request(operation.method, path, **options)
        if (find_ids(response.text) - find_ids([path, options])) & other_ids:
            yield f"{operation} revealed an id of the other workspace"
        is_foreign_path = operation.path_id_names and path_owner is other
        if response.is_server_error or (is_foreign_path and response.status_code != 404):
            yield f"{operation} returned {response.status_code} {response.text[:200]!r}"


async def test_no_route_reads_or_changes_another_workspace(context, own, other):
    other_ids = find_ids(other.rows) - find_ids(own.rows)

    violations = [
        violation
        for operation in OPERATIONS
        if "security" in operation.description
        async for violation in find_violations(operation, own, other, other_ids)
    ]

    assert not violations, "\n".join(violations)
    assert await load_workspace_rows(context.engine, other.id) == other.rows

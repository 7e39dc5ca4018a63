"""Calls every route as the admin of one workspace, with the ids of another's records."""

import re
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_snake
from sqlalchemy import select, update
from sqlmodel import SQLModel

from dev.demo.runner import create_demo
from kitcall.accounts.models import Member
from tests.api_contract.operations import OPERATIONS

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

# The table that a parameter or field names, where that is not its name without "_id".
TABLE_NAMES = {
    "assignee_id": "member",
    "crew_id": "outside_crew",
    "doc_id": "lockbox_doc",
    "expected_holder_id": "member",
    "key_id": "lockbox_key",
    "link_id": "share_link",
    "mention_id": "member",
    "note_id": "gear_note",
    "parent_case_id": "item",
    "parent_id": "shoot",
    "run_id": "checklist_run",
    "target_id": "shoot",
    "template_id": "checklist_template",
    "ticket_id": "repair_ticket",
}

# Values for fields whose rules the OpenAPI description does not express.
VALUES_BY_NAME = {"missingItemIds": [], "removeIds": []}


class SeededWorkspace:
    """A demo company, and its stored rows by table name."""

    def __init__(self, context, client, workspace_id):
        self.context = context
        self.client = client
        self.workspace_id = workspace_id

    async def load_rows(self):
        rows = {}
        async with self.context.engine.connect() as connection:
            for name, table in SQLModel.metadata.tables.items():
                owner_column = table.c.get("workspace_id", table.c.get("id"))
                statement = select(table).where(owner_column == self.workspace_id)
                rows[name] = (await connection.execute(statement.order_by(*table.primary_key))).all()
        return rows

    def get_id(self, name):
        name = to_snake(name)
        table_name = TABLE_NAMES.get(name, name.removesuffix("_id"))
        return str(self.rows[table_name][0].id)


async def seed_workspace(app, context):
    admin = (await create_demo(app)).admin
    await admin.post("/invitations", {"email": f"{uuid4().hex}@crew.example"})
    workspace_id = (await admin.get("/me"))["workspaceId"]
    # Frees the demo's addresses for the next company.
    async with context.engine.begin() as connection:
        await connection.execute(
            update(Member).where(Member.workspace_id == workspace_id).values(email=uuid4().hex + Member.email)
        )
    workspace = SeededWorkspace(context, admin.client, workspace_id)
    workspace.rows = await workspace.load_rows()
    return workspace


@pytest.fixture
async def own(app, context):
    return await seed_workspace(app, context)


@pytest.fixture
async def other(app, context):
    return await seed_workspace(app, context)


async def find_violations(operation, own, other):
    options = operation.build_options(other.get_id, VALUES_BY_NAME)
    sent_ids = set(UUID_PATTERN.findall(str(options)))
    # The other workspace's ids go into the body and query, with and without one in the path.
    path_owners = [other, own] if operation.path_id_names and sent_ids else [other]

    for path_owner in path_owners:
        path = operation.build_path(path_owner.get_id)
        response = await own.client.request(operation.method, path, **options)
        new_ids = set(UUID_PATTERN.findall(response.text)) - sent_ids - set(UUID_PATTERN.findall(path))
        if new_ids & other.all_ids:
            yield f"{operation} revealed another workspace's ids"
        is_foreign_path = operation.path_id_names and path_owner is other
        if response.is_server_error or (is_foreign_path and response.status_code != 404):
            yield f"{operation} returned {response.status_code} {response.text[:200]}"


async def test_no_route_reads_or_changes_another_workspace(own, other):
    other.all_ids = set(UUID_PATTERN.findall(str(other.rows)))

    violations = [
        violation
        for operation in OPERATIONS
        if "security" in operation.description
        async for violation in find_violations(operation, own, other)
    ]

    assert violations == []
    assert await other.load_rows() == other.rows

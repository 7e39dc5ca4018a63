"""Finds the stored records that an id parameter or field can name."""

from pydantic.alias_generators import to_snake
from sqlalchemy import select
from sqlmodel import SQLModel

# The table that a parameter or field names, where that is not its name without "_id".
TABLE_NAMES = {
    "assignee_id": "member",
    "crew_id": "outside_crew",
    "doc_id": "lockbox_doc",
    "case_id": "item",
    "expected_holder_id": "member",
    "holder_id": "member",
    "import_id": "inventory_import",
    "key_id": "lockbox_key",
    "link_id": "share_link",
    "mention_id": "member",
    "note_id": "gear_note",
    "parent_case_id": "item",
    "parent_id": "shoot",
    "preview_id": "preview_request",
    "run_id": "checklist_run",
    "target_id": "shoot",
    "template_id": "checklist_template",
    "ticket_id": "repair_ticket",
}


def get_table_name(field_name):
    singular_name = to_snake(field_name).removesuffix("s")
    if singular_name.endswith("_item_id"):
        return "item"
    return TABLE_NAMES.get(singular_name, singular_name.removesuffix("_id"))


async def load_workspace_rows(engine, workspace_id):
    """Return every stored row of the workspace, by table name."""
    rows = {}
    async with engine.connect() as connection:
        for name, table in SQLModel.metadata.tables.items():
            owner_column = table.c.get("workspace_id", table.c.get("id"))
            statement = select(table).where(owner_column == workspace_id)
            rows[name] = (await connection.execute(statement.order_by(*table.primary_key))).all()
    return rows

from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, Enum, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}

# In-place changes to a JSON column are not tracked: assign a new value to change it.
JSON_TYPE: Any = JSON().with_variant(JSONB(), "postgresql")
# Sorts by code point in any database locale, so that an index also serves `LIKE 'prefix%'`.
SORT_TEXT_TYPE: Any = String().with_variant(String(collation="C"), "postgresql")


def build_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store `enum_class` as text, so that adding a value needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class WorkspaceTable(SQLModel):
    """A table whose primary key starts with the workspace id."""

    workspace_id: UUID = Field(primary_key=True, foreign_key="workspace.id", ondelete="CASCADE")


class WorkspaceRecord(WorkspaceTable):
    """An entity that a client can create. Its id is unique within the workspace only."""

    id: UUID = Field(primary_key=True, default_factory=uuid4)

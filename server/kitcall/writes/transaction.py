from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import CursorResult, Executable, Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.core.errors import ConflictError
from kitcall.core.models import WorkspaceRecord
from kitcall.core.records import RecordT, get_record, get_record_or_raise
from kitcall.core.rows import get_table

WORKSPACE_ID = bindparam("current_workspace_id", type_=Uuid)


class ChangeMark(NamedTuple):
    is_deleted: bool
    recipient_id: UUID | None


@cache
def build_id_lookup(model: type[WorkspaceRecord]) -> Executable:
    columns = get_table(model).c
    return select(columns.id).where(
        columns.workspace_id == WORKSPACE_ID, columns.id == bindparam("id")
    )


@dataclass
class Transaction:
    """One write to one workspace, which holds the workspace's lock. Services never commit it."""

    session: AsyncSession
    # The session's connection.
    connection: AsyncConnection
    workspace: Workspace
    version: int
    # When the user acted. For an offline operation, this is earlier than the commit.
    occurred_at: datetime
    # None for a background job, and before a new member's account exists.
    actor: Member | None = None
    client_op_id: str | None = None
    changes: dict[type[SQLModel], dict[UUID, ChangeMark]] = field(default_factory=dict)
    # Both take effect after the commit.
    job_names: set[str] = field(default_factory=set)
    disconnected_member_ids: set[UUID] = field(default_factory=set)
    _position: int = 0

    @property
    def member(self) -> Member:
        if self.actor is None:
            raise RuntimeError("the transaction has no acting member")
        return self.actor

    async def execute(
        self, statement: Executable, **parameters: Any
    ) -> CursorResult[*tuple[Any, ...]]:
        """Run a Core statement that was built once, with WORKSPACE_ID bound to this workspace.

        It sees the pending ORM changes, but it does not update ORM instances that are loaded.
        """
        await self.session.flush()
        return await self.connection.execute(
            statement, {WORKSPACE_ID.key: self.workspace.id, **parameters}
        )

    async def execute_many(self, statement: Executable, rows: Sequence[Mapping[str, Any]]) -> None:
        """Run `statement` as `execute` does, once for each of `rows`, in one round trip."""
        if rows:
            await self.session.flush()
            await self.connection.execute(
                statement, [{WORKSPACE_ID.key: self.workspace.id, **row} for row in rows]
            )

    async def get_record(self, model: type[RecordT], record_id: UUID | None) -> RecordT | None:
        if record_id is None:
            return None
        return await get_record(self.session, model, self.workspace.id, record_id)

    async def get_record_or_raise(
        self, model: type[RecordT], record_id: UUID, *, field: str | None = None
    ) -> RecordT:
        return await get_record_or_raise(
            self.session, model, self.workspace.id, record_id, field=field
        )

    async def insert_record(self, record: WorkspaceRecord) -> None:
        """Add a synced record whose id the client may have chosen."""
        if (await self.execute(build_id_lookup(type(record)), id=record.id)).first():
            raise ConflictError("id_already_used", f"id {record.id} is already used", field="id")
        self.save_record(record)

    def save_record(self, record: WorkspaceRecord) -> None:
        """Store the changes to a synced record."""
        self.session.add(record)
        self.mark_changed(type(record), [record.id])

    async def delete_record(self, record: WorkspaceRecord) -> None:
        await self.session.delete(record)
        self.mark_deleted(type(record), [record.id])

    def mark_changed(
        self, model: type[SQLModel], record_ids: Iterable[UUID], recipient_id: UUID | None = None
    ) -> None:
        """Sync these records. With `recipient_id`, only that member receives them."""
        mark = ChangeMark(is_deleted=False, recipient_id=recipient_id)
        self.changes.setdefault(model, {}).update(dict.fromkeys(record_ids, mark))

    def mark_deleted(
        self, model: type[SQLModel], record_ids: Iterable[UUID], recipient_id: UUID | None = None
    ) -> None:
        """Remove these records from the replicas."""
        mark = ChangeMark(is_deleted=True, recipient_id=recipient_id)
        self.changes.setdefault(model, {}).update(dict.fromkeys(record_ids, mark))

    def get_next_position(self) -> int:
        """Return an increasing number that orders the history entries of this transaction."""
        self._position += 1
        return self._position

"""After a write, every connected phone pulls the same changes. A process loads them once.

The caller is still read on each request, and its workspace version and role select the entry.
"""

import asyncio
from dataclasses import dataclass, field
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.callers import Caller
from kitcall.accounts.models import Role
from kitcall.core.schemas import ApiModel
from kitcall.sync.cursor import SyncCursor, SyncPosition
from kitcall.sync.queries import SELECT_ROLE_CHANGES, build_parameters, load_changes

# Together they bound the cache's memory.
MAX_ENTRY_COUNT = 16
MAX_SHARED_CHANGE_COUNT = 600


class EntryKey(NamedTuple):
    workspace_id: UUID
    epoch: UUID
    role: Role
    start_position: SyncPosition
    end_version: int


@dataclass
class Entry:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    is_loaded: bool = False
    # Without any change that has a recipient. None if there are too many to keep.
    changes: ApiModel | None = None
    recipient_ids: set[UUID] = field(default_factory=set)


@lru_cache(maxsize=MAX_ENTRY_COUNT)
def get_entry(key: EntryKey) -> Entry:
    return Entry()


async def get_shared_changes(
    session: AsyncSession, caller: Caller, cursor: SyncCursor, limit: int
) -> ApiModel | None:
    """Return all changes after `cursor`, or None if this pull needs a query of its own."""
    # Which tombstones a full pull skips depends on when it started.
    is_full_pull = cursor.position.version <= cursor.base_version
    if is_full_pull or limit < MAX_SHARED_CHANGE_COUNT:
        return None

    workspace = caller.workspace
    entry = get_entry(
        EntryKey(workspace.id, cursor.epoch, cursor.role, cursor.position, workspace.version)
    )
    async with entry.lock:
        if not entry.is_loaded:
            await load_entry(session, caller, cursor, entry)
    return None if caller.member.id in entry.recipient_ids else entry.changes


async def load_entry(
    session: AsyncSession, caller: Caller, cursor: SyncCursor, entry: Entry
) -> None:
    parameters = build_parameters(caller, cursor, MAX_SHARED_CHANGE_COUNT + 1)
    connection = await session.connection()
    rows = (await connection.execute(SELECT_ROLE_CHANGES[cursor.role], parameters)).all()
    if len(rows) <= MAX_SHARED_CHANGE_COUNT:
        shared_rows = [row for row in rows if row.recipient_id is None]
        entry.changes = await load_changes(session, caller.workspace.id, shared_rows)
        entry.recipient_ids = {row.recipient_id for row in rows if row.recipient_id}
    entry.is_loaded = True

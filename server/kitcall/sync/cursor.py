from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter

from kitcall.accounts.callers import Caller
from kitcall.accounts.models import Role
from kitcall.core.cursors import decode_cursor, encode_cursor
from kitcall.core.errors import GoneError
from kitcall.core.fields import Line

Version = Annotated[int, Field(ge=0, lt=2**62)]

MIN_RECORD_ID = UUID(int=0)


class SyncPosition(NamedTuple):
    """A key in the change log's order. The next page starts after it."""

    version: Version
    collection: Line = ""
    record_id: UUID = MIN_RECORD_ID


class SyncCursor(NamedTuple):
    epoch: UUID
    role: Role
    # The version at which the client's full pull started. It needs no earlier tombstone.
    base_version: Version
    position: SyncPosition


CURSOR_ADAPTER = TypeAdapter(SyncCursor)


def encode_sync_cursor(cursor: SyncCursor) -> str:
    return encode_cursor(CURSOR_ADAPTER, cursor)


def resolve_sync_cursor(caller: Caller, encoded_cursor: str | None) -> SyncCursor:
    """Decode `encoded_cursor`, or start a full pull if it is None."""
    workspace, role = caller.workspace, caller.member.role
    if encoded_cursor is None:
        return SyncCursor(workspace.sync_epoch, role, workspace.version, SyncPosition(0))

    cursor = decode_cursor(CURSOR_ADAPTER, encoded_cursor)
    is_ahead_of_database = cursor.position.version > workspace.version + 1
    if cursor.epoch != workspace.sync_epoch or cursor.role != role or is_ahead_of_database:
        raise GoneError("cursor_expired", "cursor is for another role or database; pull without it")
    return cursor

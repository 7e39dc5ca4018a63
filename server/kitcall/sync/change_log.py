"""Turns a transaction's changes into change rows and Socket.IO events."""

from collections import defaultdict
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.dialects.postgresql import insert

from kitcall.core.id_arrays import UnnestIds, bind_ids
from kitcall.core.rows import bind_columns, get_table
from kitcall.realtime.publisher import Event
from kitcall.realtime.rooms import get_admin_room, get_member_room, get_workspace_room
from kitcall.sync.models import Change
from kitcall.sync.registry import SYNCED_TYPES_BY_MODEL
from kitcall.sync.types import SyncedType
from kitcall.writes.transaction import WORKSPACE_ID, ChangeMark, Transaction

MAX_EVENT_ID_COUNT = 100

CHANGES = get_table(Change)
SHARED_COLUMN_NAMES = ["collection", "version", "is_deleted", "recipient_id"]

INSERT_CHANGES = insert(CHANGES).from_select(
    ["workspace_id", "record_id", *SHARED_COLUMN_NAMES],
    # The WHERE clause keeps the grammar unambiguous before ON CONFLICT.
    select(
        WORKSPACE_ID,
        UnnestIds(bind_ids("record_ids")).column_valued("value"),
        *bind_columns(CHANGES, SHARED_COLUMN_NAMES),
    ).where(true()),
)
UPSERT_CHANGES = INSERT_CHANGES.on_conflict_do_update(
    index_elements=list(CHANGES.primary_key),
    set_={
        name: INSERT_CHANGES.excluded[name] for name in ("version", "is_deleted", "recipient_id")
    },
)


def group_changes(transaction: Transaction) -> Iterator[tuple[SyncedType, ChangeMark, list[UUID]]]:
    for model, marks in transaction.changes.items():
        ids_by_mark: dict[ChangeMark, list[UUID]] = defaultdict(list)
        for record_id, mark in marks.items():
            ids_by_mark[mark].append(record_id)
        for mark, record_ids in ids_by_mark.items():
            yield SYNCED_TYPES_BY_MODEL[model], mark, record_ids


async def store_changes(transaction: Transaction) -> None:
    groups = [
        {
            "record_ids": record_ids,
            "collection": synced_type.collection,
            "version": transaction.version,
            **mark._asdict(),
        }
        for synced_type, mark, record_ids in group_changes(transaction)
    ]
    await transaction.execute_many(UPSERT_CHANGES, groups)


def build_events(transaction: Transaction) -> list[Event]:
    """Return one event for each changed type and room. It names ids, and holds no record."""
    ids_by_target: dict[tuple[str, str], list[UUID]] = defaultdict(list)
    for synced_type, mark, record_ids in group_changes(transaction):
        shared_room = get_shared_room(synced_type, transaction.workspace.id)
        room = get_member_room(mark.recipient_id) if mark.recipient_id else shared_room
        ids_by_target[synced_type.event_name, room] += record_ids

    return [
        Event(
            name,
            room,
            {"version": transaction.version, "ids": list(map(str, ids[:MAX_EVENT_ID_COUNT]))},
        )
        for (name, room), ids in ids_by_target.items()
    ]


def get_shared_room(synced_type: SyncedType, workspace_id: UUID) -> str:
    if synced_type.is_admin_only:
        return get_admin_room(workspace_id)
    return get_workspace_room(workspace_id)

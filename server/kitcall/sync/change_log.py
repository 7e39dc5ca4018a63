"""Turns a transaction's changes into change rows and Socket.IO events."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from kitcall.realtime.publisher import Event
from kitcall.realtime.rooms import get_admin_room, get_member_room, get_workspace_room
from kitcall.sync.models import Change
from kitcall.sync.registry import SYNCED_TYPES_BY_MODEL
from kitcall.sync.types import SyncedType
from kitcall.writes.transaction import Transaction

MAX_EVENT_ID_COUNT = 100

INSERT_CHANGE = insert(Change)
UPSERT_CHANGE = INSERT_CHANGE.on_conflict_do_update(
    index_elements=["workspace_id", "collection", "record_id"],
    set_={name: INSERT_CHANGE.excluded[name] for name in ("version", "is_deleted", "recipient_id")},
)


async def store_changes(transaction: Transaction) -> None:
    rows = [
        {
            "workspace_id": transaction.workspace.id,
            "collection": SYNCED_TYPES_BY_MODEL[model].collection,
            "record_id": record_id,
            "version": transaction.version,
            "is_deleted": mark.is_deleted,
            "recipient_id": mark.recipient_id,
        }
        for model, marks in transaction.changes.items()
        for record_id, mark in marks.items()
    ]
    if rows:
        await (await transaction.session.connection()).execute(UPSERT_CHANGE, rows)


def build_events(transaction: Transaction) -> list[Event]:
    """Return one event for each changed type and room. It names ids, and holds no record."""
    ids_by_target: dict[tuple[str, str], list[UUID]] = defaultdict(list)
    for model, marks in transaction.changes.items():
        synced_type = SYNCED_TYPES_BY_MODEL[model]
        shared_room = get_shared_room(synced_type, transaction.workspace.id)
        for record_id, mark in marks.items():
            room = get_member_room(mark.recipient_id) if mark.recipient_id else shared_room
            ids_by_target[synced_type.event_name, room].append(record_id)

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

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Tuple, func, literal, not_, or_, tuple_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.access import Caller
from kitcall.sync.cursor import SyncCursor, SyncPosition, encode_sync_cursor, resolve_sync_cursor
from kitcall.sync.models import Change
from kitcall.sync.registry import SYNCED_TYPES, SYNCED_TYPES_BY_COLLECTION
from kitcall.sync.schemas import SyncChanges, SyncPage

ADMIN_COLLECTIONS = [type_.collection for type_ in SYNCED_TYPES if type_.is_admin_only]
CHANGE_ORDER = (col(Change.version), col(Change.collection), col(Change.record_id))

ChangeRow = tuple[int, str, UUID, bool]


async def get_sync_page(
    session: AsyncSession, caller: Caller, encoded_cursor: str | None, limit: int
) -> SyncPage:
    cursor = resolve_sync_cursor(caller, encoded_cursor)
    end_position = SyncPosition(caller.workspace.version + 1)
    conditions = build_change_conditions(caller, cursor)

    rows: Sequence[ChangeRow] = []
    if cursor.position != end_position:
        statement = select(Change.version, Change.collection, Change.record_id, Change.is_deleted)
        statement = statement.where(*conditions).order_by(*CHANGE_ORDER).limit(limit)
        rows = (await session.exec(statement)).all()

    total_count = None
    if encoded_cursor is None:
        total_count = (await session.exec(select(func.count()).where(*conditions))).one()

    has_more = len(rows) == limit
    position = SyncPosition(*rows[-1][:3]) if has_more else end_position
    conditions.append(tuple_(*CHANGE_ORDER) <= build_position_key(position))
    return SyncPage(
        changes=SyncChanges(**await load_changes(session, caller.workspace.id, rows, conditions)),
        cursor=encode_sync_cursor(cursor._replace(position=position)),
        has_more=has_more,
        version=caller.workspace.version,
        total_count=total_count,
    )


def build_position_key(position: SyncPosition) -> Tuple:
    return tuple_(
        literal(position.version, BigInteger),
        literal(position.collection),
        literal(position.record_id),
    )


def build_change_conditions(caller: Caller, cursor: SyncCursor) -> list[ColumnElement[bool]]:
    """Return the conditions for the changes after `cursor` that the caller may see."""
    conditions = [
        col(Change.workspace_id) == caller.workspace.id,
        tuple_(*CHANGE_ORDER) > build_position_key(cursor.position),
        col(Change.version) <= caller.workspace.version,
        or_(not_(col(Change.is_deleted)), col(Change.version) > cursor.base_version),
        or_(col(Change.recipient_id).is_(None), col(Change.recipient_id) == caller.member.id),
    ]
    if not caller.member.is_admin:
        conditions.append(col(Change.collection).not_in(ADMIN_COLLECTIONS))
    return conditions


async def load_changes(
    session: AsyncSession,
    workspace_id: UUID,
    rows: Sequence[ChangeRow],
    page_conditions: list[ColumnElement[bool]],
) -> dict[str, Any]:
    """Load the page's records, by collection.

    A record that changes during this call leaves `page_conditions`, and arrives in a later pull.
    """
    changes: dict[str, Any] = defaultdict(lambda: {"records": [], "deleted_ids": []})
    changed_collections = set()
    for _, collection, record_id, is_deleted in rows:
        if is_deleted:
            changes[collection]["deleted_ids"].append(record_id)
        else:
            changed_collections.add(collection)

    for collection in changed_collections:
        record_ids = select(Change.record_id).where(
            *page_conditions, Change.collection == collection, not_(col(Change.is_deleted))
        )
        synced_type = SYNCED_TYPES_BY_COLLECTION[collection]
        records = await synced_type.load_records(session, workspace_id, record_ids)
        changes[collection]["records"] = records
    return changes

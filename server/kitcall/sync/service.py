from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, not_, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.access import Caller
from kitcall.accounts.models import Role
from kitcall.core.rows import bind_columns, get_table
from kitcall.sync.cursor import SyncPosition, encode_sync_cursor, resolve_sync_cursor
from kitcall.sync.models import Change
from kitcall.sync.registry import SYNCED_TYPES, SYNCED_TYPES_BY_COLLECTION
from kitcall.sync.schemas import SyncChanges, SyncPage

CHANGES = get_table(Change)
CHANGE = CHANGES.c
CHANGE_ORDER = [CHANGE[name] for name in SyncPosition._fields]
ADMIN_COLLECTIONS = [type_.collection for type_ in SYNCED_TYPES if type_.is_admin_only]

SELECT_CHANGES = (
    select(*CHANGE_ORDER, CHANGE.is_deleted)
    .where(
        CHANGE.workspace_id == bindparam("workspace_id"),
        tuple_(*CHANGE_ORDER) > tuple_(*bind_columns(CHANGES, SyncPosition._fields)),
        CHANGE.version <= bindparam("workspace_version"),
        or_(not_(CHANGE.is_deleted), CHANGE.version > bindparam("base_version")),
        or_(CHANGE.recipient_id.is_(None), CHANGE.recipient_id == bindparam("member_id")),
    )
    .order_by(*CHANGE_ORDER)
    .limit(bindparam("limit"))
)
SELECT_CHANGES_BY_ROLE = {
    Role.ADMIN: SELECT_CHANGES,
    Role.MEMBER: SELECT_CHANGES.where(*(CHANGE.collection != name for name in ADMIN_COLLECTIONS)),
}


async def get_sync_page(
    session: AsyncSession, caller: Caller, encoded_cursor: str | None, limit: int
) -> SyncPage:
    cursor = resolve_sync_cursor(caller, encoded_cursor)
    end_position = SyncPosition(caller.workspace.version + 1)
    statement = SELECT_CHANGES_BY_ROLE[caller.member.role]
    parameters = {
        **cursor.position._asdict(),
        "workspace_id": caller.workspace.id,
        "workspace_version": caller.workspace.version,
        "base_version": cursor.base_version,
        "member_id": caller.member.id,
        "limit": limit,
    }
    connection = await session.connection()
    is_current = cursor.position == end_position
    rows = [] if is_current else (await connection.execute(statement, parameters)).all()

    total_count = None
    if encoded_cursor is None:
        count_statement = statement.with_only_columns(func.count()).order_by(None)
        total_count = await connection.scalar(count_statement, parameters)

    has_more = len(rows) == limit
    position = SyncPosition(*rows[-1][:3]) if has_more else end_position
    return SyncPage(
        changes=SyncChanges(**await load_changes(session, caller.workspace.id, rows)),
        cursor=encode_sync_cursor(cursor._replace(position=position)),
        has_more=has_more,
        version=caller.workspace.version,
        total_count=total_count,
    )


async def load_changes(
    session: AsyncSession, workspace_id: UUID, rows: Sequence[Row[*tuple[Any, ...]]]
) -> dict[str, Any]:
    """Load the page's records, by collection.

    A record may be newer than its change row, or gone. A later pull then has that change too.
    """
    changes: dict[str, Any] = defaultdict(lambda: {"records": [], "deleted_ids": []})
    changed_ids: dict[str, list[UUID]] = defaultdict(list)
    for _, collection, record_id, is_deleted in rows:
        (changes[collection]["deleted_ids"] if is_deleted else changed_ids[collection]).append(
            record_id
        )

    for collection, record_ids in changed_ids.items():
        synced_type = SYNCED_TYPES_BY_COLLECTION[collection]
        changes[collection]["records"] = await synced_type.load_rows(
            session, workspace_id, record_ids
        )
    return changes

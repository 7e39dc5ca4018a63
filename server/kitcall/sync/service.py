from sqlalchemy import func
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.callers import Caller
from kitcall.core.schemas import ApiModel
from kitcall.sync.cursor import SyncCursor, SyncPosition, encode_sync_cursor, resolve_sync_cursor
from kitcall.sync.queries import SELECT_MEMBER_CHANGES, build_parameters, load_changes
from kitcall.sync.schemas import SyncChanges, SyncPage
from kitcall.sync.shared_changes import get_shared_changes


async def get_sync_page(
    session: AsyncSession, caller: Caller, encoded_cursor: str | None, limit: int
) -> SyncPage:
    cursor = resolve_sync_cursor(caller, encoded_cursor)
    changes, last_position = await load_page(session, caller, cursor, limit)
    position = last_position or get_end_position(caller)
    return SyncPage(
        changes=changes,
        cursor=encode_sync_cursor(cursor._replace(position=position)),
        has_more=last_position is not None,
        version=caller.workspace.version,
        total_count=None if encoded_cursor else await count_changes(session, caller, cursor),
    )


def get_end_position(caller: Caller) -> SyncPosition:
    return SyncPosition(caller.workspace.version + 1)


async def load_page(
    session: AsyncSession, caller: Caller, cursor: SyncCursor, limit: int
) -> tuple[ApiModel, SyncPosition | None]:
    """Return the changes after `cursor`, and the last one's position if the page is full."""
    if cursor.position == get_end_position(caller):
        return SyncChanges(), None
    if shared_changes := await get_shared_changes(session, caller, cursor, limit):
        return shared_changes, None

    statement = SELECT_MEMBER_CHANGES[cursor.role]
    connection = await session.connection()
    rows = (await connection.execute(statement, build_parameters(caller, cursor, limit))).all()
    last_position = SyncPosition(*rows[-1][:3]) if len(rows) == limit else None
    return await load_changes(session, caller.workspace.id, rows), last_position


async def count_changes(session: AsyncSession, caller: Caller, cursor: SyncCursor) -> int | None:
    statement = SELECT_MEMBER_CHANGES[cursor.role].with_only_columns(func.count()).order_by(None)
    return await (await session.connection()).scalar(statement, build_parameters(caller, cursor, 1))

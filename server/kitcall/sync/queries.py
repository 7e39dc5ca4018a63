from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, not_, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.callers import Caller
from kitcall.accounts.models import Role
from kitcall.core.rows import bind_columns, get_table
from kitcall.core.schemas import ApiModel
from kitcall.sync.cursor import SyncCursor, SyncPosition
from kitcall.sync.models import Change
from kitcall.sync.registry import SYNCED_TYPES, SYNCED_TYPES_BY_COLLECTION
from kitcall.sync.schemas import SyncChanges

# A row of SELECT_CHANGES.
ChangeRow = Row[*tuple[Any, ...]]

CHANGES = get_table(Change)
CHANGE = CHANGES.c
CHANGE_ORDER = [CHANGE[name] for name in SyncPosition._fields]
ADMIN_COLLECTIONS = [type_.collection for type_ in SYNCED_TYPES if type_.is_admin_only]

SELECT_CHANGES = (
    select(*CHANGE_ORDER, CHANGE.is_deleted, CHANGE.recipient_id)
    .where(
        CHANGE.workspace_id == bindparam("workspace_id"),
        tuple_(*CHANGE_ORDER) > tuple_(*bind_columns(CHANGES, SyncPosition._fields)),
        CHANGE.version <= bindparam("workspace_version"),
        or_(not_(CHANGE.is_deleted), CHANGE.version > bindparam("base_version")),
    )
    .order_by(*CHANGE_ORDER)
    .limit(bindparam("limit"))
)
# Both are by role. The first includes the changes that are addressed to other members.
SELECT_ROLE_CHANGES = {
    Role.ADMIN: SELECT_CHANGES,
    Role.MEMBER: SELECT_CHANGES.where(*(CHANGE.collection != name for name in ADMIN_COLLECTIONS)),
}
SELECT_MEMBER_CHANGES = {
    role: statement.where(
        or_(CHANGE.recipient_id.is_(None), CHANGE.recipient_id == bindparam("member_id"))
    )
    for role, statement in SELECT_ROLE_CHANGES.items()
}


def build_parameters(caller: Caller, cursor: SyncCursor, limit: int) -> dict[str, Any]:
    return {
        **cursor.position._asdict(),
        "workspace_id": caller.workspace.id,
        "workspace_version": caller.workspace.version,
        "base_version": cursor.base_version,
        "member_id": caller.member.id,
        "limit": limit,
    }


async def load_changes(
    session: AsyncSession, workspace_id: UUID, rows: Sequence[ChangeRow]
) -> ApiModel:
    """Load the records of `rows` as SyncChanges.

    A record may be newer than its change row, or gone. A later pull then has that change too.
    """
    changed_ids: dict[str, list[UUID]] = defaultdict(list)
    deleted_ids: dict[str, list[UUID]] = defaultdict(list)
    for _, collection, record_id, is_deleted, _ in rows:
        (deleted_ids if is_deleted else changed_ids)[collection].append(record_id)

    changes = {}
    for collection in changed_ids.keys() | deleted_ids.keys():
        synced_type = SYNCED_TYPES_BY_COLLECTION[collection]
        columns = await synced_type.load_columns(session, workspace_id, changed_ids[collection])
        changes[collection] = {"columns": columns, "deleted_ids": deleted_ids[collection]}
    return SyncChanges(**changes)

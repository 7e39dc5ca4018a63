from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.items.models import ItemCount, ItemStatus

IS_IN_WORKSPACE = ItemCount.workspace_id == bindparam("workspace_id")
SELECT_COUNTS_BY_STATUS = (
    select(col(ItemCount.status), func.sum(ItemCount.value))
    .where(IS_IN_WORKSPACE)
    .group_by(col(ItemCount.status))
)
SELECT_COUNTS_BY_HOLDER = select(ItemCount.holder_id, ItemCount.value).where(
    IS_IN_WORKSPACE, ItemCount.status == ItemStatus.CHECKED_OUT
)


async def count_items_by_status(session: AsyncSession, workspace_id: UUID) -> dict[ItemStatus, int]:
    rows = await session.exec(SELECT_COUNTS_BY_STATUS, params={"workspace_id": workspace_id})
    return dict.fromkeys(ItemStatus, 0) | dict(rows.all())


async def count_items_by_holder(session: AsyncSession, workspace_id: UUID) -> dict[UUID, int]:
    rows = await session.exec(SELECT_COUNTS_BY_HOLDER, params={"workspace_id": workspace_id})
    return dict(rows.all())

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.items.models import Item

SELECT_CHILD_IDS = select(Item.id).where(
    Item.workspace_id == bindparam("workspace_id"),
    IsAnyOf(col(Item.parent_case_id), bind_ids("case_ids")),
)


async def expand_cases(
    session: AsyncSession, workspace_id: UUID, item_ids: Iterable[UUID]
) -> set[UUID]:
    """Return `item_ids` with everything inside them, in one statement for each level of cases."""
    expanded_ids = set(item_ids)
    level_ids = list(expanded_ids)
    while level_ids:
        parameters = {"workspace_id": workspace_id, "case_ids": level_ids}
        child_ids = set(await session.exec(SELECT_CHILD_IDS, params=parameters))
        level_ids = list(child_ids - expanded_ids)
        expanded_ids |= child_ids
    return expanded_ids

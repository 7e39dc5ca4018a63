from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.records import split_into_batches
from kitcall.items.models import Item


async def expand_cases(
    session: AsyncSession, workspace_id: UUID, item_ids: Iterable[UUID]
) -> set[UUID]:
    """Return `item_ids` with everything inside them, in one statement for each level of cases."""
    expanded_ids = set(item_ids)
    level_ids = list(expanded_ids)
    while level_ids:
        child_ids: set[UUID] = set()
        for batch in split_into_batches(level_ids):
            statement = select(Item.id).where(
                Item.workspace_id == workspace_id, col(Item.parent_case_id).in_(batch)
            )
            child_ids.update(await session.exec(statement))
        level_ids = list(child_ids - expanded_ids)
        expanded_ids |= child_ids
    return expanded_ids

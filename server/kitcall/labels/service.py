from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.errors import NotFoundError
from kitcall.items.models import Item
from kitcall.labels.rendering import Label


async def load_labels(
    session: AsyncSession, workspace_id: UUID, item_ids: Sequence[UUID], public_url: str
) -> list[Label]:
    """The code holds the item's id, so a label keeps working after the tag is renamed."""
    statement = select(Item.id, Item.name, Item.asset_tag).where(
        Item.workspace_id == workspace_id, col(Item.id).in_(item_ids)
    )
    labels = {
        item_id: Label(f"{public_url}/i/{item_id}", name, asset_tag)
        for item_id, name, asset_tag in await session.exec(statement)
    }
    for item_id in item_ids:
        if item_id not in labels:
            raise NotFoundError("Item", item_id, field="itemIds")
    return [labels[item_id] for item_id in item_ids]

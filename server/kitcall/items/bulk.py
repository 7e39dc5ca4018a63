from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlmodel import col, update

from kitcall.core.clock import get_now
from kitcall.core.records import split_into_batches
from kitcall.items.models import Item
from kitcall.items.schemas import ItemPublic
from kitcall.writes.transaction import Transaction


def save_item(transaction: Transaction, item: Item, **values: Any) -> ItemPublic:
    """Set the column `values` on one loaded item."""
    item.sqlmodel_update({**values, "updated_at": get_now()})
    transaction.save_record(item)
    return ItemPublic.model_validate(item)


async def update_items(transaction: Transaction, item_ids: Sequence[UUID], **values: Any) -> None:
    """Set the same column `values` on every item of `item_ids`, all of which must exist."""
    for batch in split_into_batches(item_ids):
        await transaction.session.exec(
            update(Item)
            .where(col(Item.workspace_id) == transaction.workspace.id, col(Item.id).in_(batch))
            .values(**values, updated_at=get_now())
        )
    transaction.mark_changed(Item, item_ids)

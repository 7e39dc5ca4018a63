from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.orm.attributes import set_committed_value
from sqlmodel import update

from kitcall.core.clock import get_now
from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.rows import get_table
from kitcall.items.models import Item
from kitcall.items.schemas import ItemPublic
from kitcall.writes.transaction import WORKSPACE_ID, Transaction

ITEMS = get_table(Item)
# Selects the items of the parameter `item_ids`, in a statement for Transaction.execute.
IS_LISTED_ITEM = and_(
    ITEMS.c.workspace_id == WORKSPACE_ID, IsAnyOf(ITEMS.c.id, bind_ids("item_ids"))
)
UPDATE_ITEMS = update(ITEMS).where(IS_LISTED_ITEM)


def save_item(transaction: Transaction, item: Item, **values: Any) -> ItemPublic:
    """Set the column `values` on one loaded item."""
    item.sqlmodel_update({**values, "updated_at": get_now()})
    transaction.save_record(item)
    return ItemPublic.model_validate(item)


async def update_items(transaction: Transaction, item_ids: Sequence[UUID], **values: Any) -> None:
    """Set the same column `values` on every item of `item_ids`, all of which must exist."""
    if not item_ids:
        return
    values["updated_at"] = get_now()
    await transaction.execute(UPDATE_ITEMS, item_ids=item_ids, **values)
    transaction.mark_changed(Item, item_ids)

    # Items that are already loaded get the new values too.
    changed_ids = set(item_ids)
    for record in transaction.session.identity_map.values():
        if isinstance(record, Item) and record.id in changed_ids:
            for name, value in values.items():
                set_committed_value(record, name, value)

from sqlalchemy import ColumnElement

from kitcall.core.rows import get_table
from kitcall.items.models import Item, ItemStatus

ITEM = get_table(Item).c


def build_item_conditions(
    *, status: ItemStatus | None, category: str = ""
) -> list[ColumnElement[bool]]:
    conditions = []
    if status in (ItemStatus.IN_REPAIR, ItemStatus.RETIRED):
        conditions.append(ITEM.inactive_status == status)
    elif status:
        conditions.append(ITEM.status == status)
    if category:
        conditions.append(ITEM.category == category)
    return conditions

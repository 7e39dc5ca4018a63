from sqlalchemy import ColumnElement, exists
from sqlmodel import col

from kitcall.items.models import Item, ItemStatus
from kitcall.repairs.models import UNRESOLVED_TICKET_STATUSES, RepairTicket

HAS_UNRESOLVED_TICKET = exists().where(
    col(RepairTicket.workspace_id) == Item.workspace_id,
    col(RepairTicket.item_id) == Item.id,
    col(RepairTicket.status).in_(UNRESOLVED_TICKET_STATUSES),
)


def build_item_conditions(
    *, status: ItemStatus | None, category: str = ""
) -> list[ColumnElement[bool]]:
    conditions = []
    if status:
        conditions.append(col(Item.status) == status)
    # The status implies this. Few items are in repair, and only their tickets have an index.
    if status is ItemStatus.IN_REPAIR:
        conditions.append(HAS_UNRESOLVED_TICKET)
    if category:
        conditions.append(col(Item.category) == category)
    return conditions

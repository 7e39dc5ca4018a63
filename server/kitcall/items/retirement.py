from collections.abc import Collection
from uuid import UUID

from kitcall.checkouts.lines import close_lines, get_line_statuses
from kitcall.checkouts.models import Checkout, LineStatus
from kitcall.checkouts.rejections import load_item_states
from kitcall.core.errors import ConflictError, ForbiddenError
from kitcall.items.bulk import save_item, update_items
from kitcall.items.history import record_item_events
from kitcall.items.models import Item, ItemEventKind, ItemStatus
from kitcall.items.schemas import ItemPublic
from kitcall.repairs.queries import get_unheld_status
from kitcall.writes.transaction import Transaction


async def retire_items(
    transaction: Transaction,
    item_ids: Collection[UUID],
    event_kind: ItemEventKind = ItemEventKind.RETIRED,
    *,
    detail: str | None = None,
    field: str | None = None,
) -> list[UUID]:
    """Retire the items, and return the ids of those that existed and were not retired yet.

    Raise ConflictError for the request field `field` if one of them is checked out.
    """
    states = await load_item_states(transaction, item_ids)
    for item_id, state in states.items():
        if state.status is ItemStatus.CHECKED_OUT:
            raise ConflictError("item_checked_out", f"item {item_id} is checked out", field=field)
    retired_ids = [id_ for id_, state in states.items() if state.status is not ItemStatus.RETIRED]
    await update_items(transaction, retired_ids, status=ItemStatus.RETIRED)
    await record_item_events(transaction, retired_ids, event_kind, detail=detail)
    return retired_ids


async def retire_item(transaction: Transaction, item_id: UUID) -> ItemPublic:
    item = await transaction.get_record_or_raise(Item, item_id)
    if checkout := await transaction.get_record(Checkout, item.checkout_id):
        await close_missing_line(transaction, checkout, item)
    await retire_items(transaction, [item.id])
    return ItemPublic.model_validate(item)


async def close_missing_line(transaction: Transaction, checkout: Checkout, item: Item) -> None:
    line_statuses = await get_line_statuses(transaction, checkout)
    if line_statuses[item.id] is not LineStatus.MISSING:
        raise ConflictError("item_checked_out", f"item {item.id} is checked out")
    if not transaction.member.is_admin:
        raise ForbiddenError("admin_required", "retiring a missing item requires the admin role")
    await close_lines(transaction, checkout, [item.id], LineStatus.RETIRED)
    no_holder = {"holder_id": None, "holder_type": None, "checkout_id": None}
    await update_items(transaction, [item.id], status=ItemStatus.AVAILABLE, **no_holder)


async def restore_item(transaction: Transaction, item_id: UUID) -> ItemPublic:
    """Put a retired item back in service. Any other item stays unchanged."""
    item = await transaction.get_record_or_raise(Item, item_id)
    if item.status is not ItemStatus.RETIRED:
        return ItemPublic.model_validate(item)
    await record_item_events(transaction, [item.id], ItemEventKind.RESTORED)
    return save_item(transaction, item, status=await get_unheld_status(transaction, item.id))

from collections.abc import Sequence
from uuid import UUID

from kitcall.accounts.models import Member
from kitcall.checkouts.lines import get_line_statuses, refresh_checkout_state, set_line_status
from kitcall.checkouts.models import OPEN_LINE_STATUSES, Checkout, LineStatus
from kitcall.checkouts.queries import LineStatuses, build_public_checkout
from kitcall.checkouts.rejections import build_rejected_lines, load_item_states
from kitcall.checkouts.schemas import CheckoutResult, RejectedLine, ReturnRequest
from kitcall.core.records import get_existing_ids
from kitcall.crew.models import OutsideCrew, PersonType
from kitcall.items.bulk import update_items
from kitcall.items.history import record_item_events
from kitcall.items.models import Item, ItemEventKind, ItemStatus
from kitcall.repairs.queries import get_item_ids_needing_repair
from kitcall.repairs.schemas import TicketCreate
from kitcall.repairs.service import create_ticket
from kitcall.writes.transaction import Transaction

EVENT_KINDS_BY_LINE_STATUS = {
    LineStatus.RETURNED: ItemEventKind.RETURNED,
    LineStatus.DAMAGED: ItemEventKind.RETURNED_DAMAGED,
    LineStatus.MISSING: ItemEventKind.REPORTED_MISSING,
}


async def return_items(
    transaction: Transaction, checkout_id: UUID, request: ReturnRequest
) -> CheckoutResult:
    """Apply a return to the checkout's open lines, and to no later checkout of those items."""
    checkout = await transaction.get_record_or_raise(Checkout, checkout_id)
    line_statuses = await get_line_statuses(transaction, checkout)
    requested_statuses = {
        **dict.fromkeys(request.item_ids, LineStatus.RETURNED),
        **{ticket.item_id: LineStatus.DAMAGED for ticket in request.damage_tickets},
        **dict.fromkeys(request.missing_item_ids, LineStatus.MISSING),
    }
    new_statuses = {
        item_id: status
        for item_id, status in requested_statuses.items()
        if line_statuses.get(item_id) in OPEN_LINE_STATUSES
    }
    stale_ids = [item_id for item_id in requested_statuses if item_id not in new_statuses]
    rejected_lines = await reject_stale_lines(transaction, stale_ids, line_statuses)

    if new_statuses:
        await apply_line_statuses(transaction, checkout, new_statuses)
        line_statuses.update(new_statuses)
        await refresh_checkout_state(transaction, checkout, line_statuses)
    await open_damage_tickets(transaction, request.damage_tickets)
    return CheckoutResult(
        checkout=build_public_checkout(checkout, line_statuses), rejected_lines=rejected_lines
    )


async def reject_stale_lines(
    transaction: Transaction, item_ids: Sequence[UUID], line_statuses: LineStatuses
) -> list[RejectedLine]:
    """Reject the items that are not open on the checkout, except those that are already back."""
    if not item_ids:
        return []
    states = await load_item_states(transaction, item_ids)
    held_ids = {item_id for item_id, state in states.items() if state.holder_id}
    rejected_ids = [id_ for id_ in item_ids if id_ in held_ids or id_ not in line_statuses]
    return await build_rejected_lines(transaction, rejected_ids, states)


async def apply_line_statuses(
    transaction: Transaction, checkout: Checkout, new_statuses: LineStatuses
) -> None:
    holder_id = checkout.assignee_id
    # The acting member is already loaded, so returning one's own gear needs no query here.
    holder = await (
        transaction.get_record(OutsideCrew, holder_id)
        if checkout.assignee_type is PersonType.CREW
        else transaction.session.get(Member, holder_id)
    )
    for status, event_kind in EVENT_KINDS_BY_LINE_STATUS.items():
        item_ids = [id_ for id_, new_status in new_statuses.items() if new_status is status]
        if not item_ids:
            continue
        await set_line_status(transaction, checkout, item_ids, status)
        await record_item_events(
            transaction,
            item_ids,
            event_kind,
            person_id=holder_id,
            person_name=holder.name if holder else None,
            checkout_id=checkout.id,
        )
        if status not in OPEN_LINE_STATUSES:
            await release_items(transaction, item_ids)


async def release_items(transaction: Transaction, item_ids: Sequence[UUID]) -> None:
    repair_ids = await get_item_ids_needing_repair(transaction, item_ids)
    available_ids = [item_id for item_id in item_ids if item_id not in repair_ids]
    no_holder = {"holder_id": None, "holder_type": None, "checkout_id": None}
    await update_items(transaction, available_ids, status=ItemStatus.AVAILABLE, **no_holder)
    await update_items(transaction, list(repair_ids), status=ItemStatus.IN_REPAIR, **no_holder)


async def open_damage_tickets(transaction: Transaction, tickets: Sequence[TicketCreate]) -> None:
    """Open the tickets even for rejected lines: the damage is real either way."""
    if not tickets:
        return
    item_ids = [ticket.item_id for ticket in tickets]
    existing_ids = await get_existing_ids(
        transaction.session, Item, transaction.workspace.id, item_ids
    )
    for ticket in tickets:
        if ticket.item_id in existing_ids:
            await create_ticket(transaction, ticket)

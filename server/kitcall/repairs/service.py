from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select

from kitcall.items.bulk import update_items
from kitcall.items.history import record_item_events
from kitcall.items.models import Item, ItemEventKind, ItemStatus
from kitcall.repairs.models import UNRESOLVED_TICKET_STATUSES, RepairTicket
from kitcall.repairs.schemas import TicketCreate, TicketPublic
from kitcall.writes.transaction import Transaction


async def create_ticket(transaction: Transaction, request: TicketCreate) -> TicketPublic:
    """Open a ticket. An item that is checked out goes into repair when it is returned."""
    item = await transaction.get_record_or_raise(Item, request.item_id, field="itemId")
    ticket = RepairTicket(
        workspace_id=transaction.workspace.id,
        created_by=transaction.member.id,
        created_at=transaction.occurred_at,
        **request.get_values(),
    )
    await transaction.insert_record(ticket)
    if item.status is ItemStatus.AVAILABLE:
        await update_items(transaction, [item.id], status=ItemStatus.IN_REPAIR)
    await record_item_events(
        transaction, [item.id], ItemEventKind.REPAIR_OPENED, detail=ticket.issue
    )
    return TicketPublic.model_validate(ticket)


async def get_item_ids_needing_repair(
    transaction: Transaction, item_ids: Collection[UUID]
) -> set[UUID]:
    statement = select(RepairTicket.item_id).where(
        RepairTicket.workspace_id == transaction.workspace.id,
        col(RepairTicket.item_id).in_(item_ids),
        col(RepairTicket.status).in_(UNRESOLVED_TICKET_STATUSES),
    )
    return set(await transaction.session.exec(statement))

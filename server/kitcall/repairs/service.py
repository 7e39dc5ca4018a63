from uuid import UUID

from sqlmodel import select

from kitcall.comments.models import CommentParentType
from kitcall.comments.service import delete_thread
from kitcall.items.bulk import save_item
from kitcall.items.history import record_item_events
from kitcall.items.models import Item, ItemEventKind, ItemStatus
from kitcall.items.retirement import retire_items
from kitcall.repairs.models import UNRESOLVED_TICKET_STATUSES, RepairTicket, TicketStatus
from kitcall.repairs.queries import get_unheld_status
from kitcall.repairs.schemas import TicketCreate, TicketPublic, TicketUpdate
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
    await record_ticket_event(transaction, ticket, ItemEventKind.REPAIR_OPENED)
    await refresh_item_status(transaction, item.id)
    return TicketPublic.model_validate(ticket)


async def update_ticket(
    transaction: Transaction, ticket_id: UUID, request: TicketUpdate
) -> TicketPublic:
    ticket = await transaction.get_record_or_raise(RepairTicket, ticket_id)
    previous_status = ticket.status
    ticket.sqlmodel_update(request.get_changes())
    transaction.save_record(ticket)
    if ticket.status is not previous_status:
        await apply_ticket_status(transaction, ticket, previous_status)
    return TicketPublic.model_validate(ticket)


async def apply_ticket_status(
    transaction: Transaction, ticket: RepairTicket, previous_status: TicketStatus
) -> None:
    if ticket.status is TicketStatus.SCRAPPED:
        await retire_items(transaction, [ticket.item_id], detail=ticket.issue, field="status")
    elif ticket.status is TicketStatus.FIXED:
        await record_ticket_event(transaction, ticket, ItemEventKind.REPAIR_FIXED)
    elif previous_status not in UNRESOLVED_TICKET_STATUSES:
        await record_ticket_event(transaction, ticket, ItemEventKind.REPAIR_OPENED)
    await refresh_item_status(transaction, ticket.item_id)


async def delete_ticket(transaction: Transaction, ticket_id: UUID) -> None:
    ticket = await transaction.get_record_or_raise(RepairTicket, ticket_id)
    await delete_ticket_and_comments(transaction, ticket)
    await refresh_item_status(transaction, ticket.item_id)


async def delete_item_tickets(transaction: Transaction, item_id: UUID) -> None:
    statement = select(RepairTicket).where(
        RepairTicket.workspace_id == transaction.workspace.id, RepairTicket.item_id == item_id
    )
    for ticket in (await transaction.session.exec(statement)).all():
        await delete_ticket_and_comments(transaction, ticket)


async def delete_ticket_and_comments(transaction: Transaction, ticket: RepairTicket) -> None:
    await delete_thread(transaction, CommentParentType.TICKET, ticket.id)
    await transaction.delete_record(ticket)


async def record_ticket_event(
    transaction: Transaction, ticket: RepairTicket, kind: ItemEventKind
) -> None:
    await record_item_events(transaction, [ticket.item_id], kind, detail=ticket.issue)


async def refresh_item_status(transaction: Transaction, item_id: UUID) -> None:
    """Move the item into or out of repair. A checked-out or retired item keeps its status."""
    item = await transaction.get_record_or_raise(Item, item_id)
    if item.status in (ItemStatus.AVAILABLE, ItemStatus.IN_REPAIR):
        status = await get_unheld_status(transaction, item.id)
        if status is not item.status:
            save_item(transaction, item, status=status)

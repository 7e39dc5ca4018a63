from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.items.models import ItemStatus
from kitcall.repairs.models import UNRESOLVED_TICKET_STATUSES, RepairTicket, TicketStatus
from kitcall.repairs.schemas import TicketPublic
from kitcall.writes.transaction import Transaction


async def list_tickets(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    status: TicketStatus | None,
    item_id: UUID | None,
) -> Page[TicketPublic]:
    statement = select(RepairTicket).where(RepairTicket.workspace_id == workspace_id)
    if status:
        statement = statement.where(RepairTicket.status == status)
    if item_id:
        statement = statement.where(RepairTicket.item_id == item_id)
    return await fetch_page(
        session,
        statement,
        TicketPublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
    )


async def get_item_ids_needing_repair(
    transaction: Transaction, item_ids: Collection[UUID]
) -> set[UUID]:
    statement = select(RepairTicket.item_id).where(
        RepairTicket.workspace_id == transaction.workspace.id,
        col(RepairTicket.item_id).in_(item_ids),
        col(RepairTicket.status).in_(UNRESOLVED_TICKET_STATUSES),
    )
    return set(await transaction.session.exec(statement))


async def get_unheld_status(transaction: Transaction, item_id: UUID) -> ItemStatus:
    """Return the status that the item's tickets give it while it is neither held nor retired."""
    needs_repair = await get_item_ids_needing_repair(transaction, [item_id])
    return ItemStatus.IN_REPAIR if needs_repair else ItemStatus.AVAILABLE

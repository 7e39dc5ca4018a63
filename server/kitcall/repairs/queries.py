from collections.abc import Collection
from uuid import UUID

from sqlalchemy import or_
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.rows import get_table
from kitcall.items.models import ItemStatus
from kitcall.repairs.models import UNRESOLVED_TICKET_STATUSES, RepairTicket, TicketStatus
from kitcall.repairs.schemas import TicketPublic
from kitcall.writes.transaction import WORKSPACE_ID, Transaction

TICKET = get_table(RepairTicket).c
SELECT_ITEMS_NEEDING_REPAIR = select(TICKET.item_id).where(
    TICKET.workspace_id == WORKSPACE_ID,
    IsAnyOf(TICKET.item_id, bind_ids("item_ids")),
    or_(*(TICKET.status == status for status in UNRESOLVED_TICKET_STATUSES)),
)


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
    return set(
        (await transaction.execute(SELECT_ITEMS_NEEDING_REPAIR, item_ids=item_ids)).scalars()
    )


async def get_unheld_status(transaction: Transaction, item_id: UUID) -> ItemStatus:
    """Return the status that the item's tickets give it while it is neither held nor retired."""
    needs_repair = await get_item_ids_needing_repair(transaction, [item_id])
    return ItemStatus.IN_REPAIR if needs_repair else ItemStatus.AVAILABLE

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.repairs import queries, service
from kitcall.repairs.models import RepairTicket, TicketStatus
from kitcall.repairs.schemas import TicketCreate, TicketPublic, TicketUpdate
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["repairs"])


@router.get("/tickets")
async def list_tickets(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    status: TicketStatus | None = None,
    item_id: Annotated[UUID | None, Query(alias="itemId")] = None,
) -> Page[TicketPublic]:
    return await queries.list_tickets(
        session, caller.workspace.id, page_request, status=status, item_id=item_id
    )


@router.post("/tickets", status_code=201, response_model=TicketPublic)
async def create_ticket(body: TicketCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_ticket(transaction, body))


@router.get("/tickets/{ticket_id}")
async def get_ticket(ticket_id: UUID, caller: CallerDep, session: SessionDep) -> TicketPublic:
    ticket = await get_record_or_raise(session, RepairTicket, caller.workspace.id, ticket_id)
    return TicketPublic.model_validate(ticket)


@router.put("/tickets/{ticket_id}", response_model=TicketPublic)
async def update_ticket(ticket_id: UUID, body: TicketUpdate, writer: WriterDep) -> Response:
    """The status `scrapped` retires the item, and is refused while the item is checked out."""
    return await writer.run(lambda transaction: service.update_ticket(transaction, ticket_id, body))


@router.delete("/tickets/{ticket_id}", status_code=204)
async def delete_ticket(ticket_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_ticket(transaction, ticket_id))

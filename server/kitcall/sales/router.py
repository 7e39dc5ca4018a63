from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.sales import service
from kitcall.sales.models import Sale
from kitcall.sales.schemas import SaleCreate, SalePublic, SaleUpdate
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["sales"], dependencies=ADMIN_ONLY)


@router.get("/sales")
async def list_sales(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    customer_id: Annotated[UUID | None, Query(alias="customerId")] = None,
) -> Page[SalePublic]:
    """Newest first."""
    return await service.list_sales(session, caller.workspace.id, page_request, customer_id)


@router.post("/sales", status_code=201, response_model=SalePublic)
async def create_sale(body: SaleCreate, writer: WriterDep) -> Response:
    """Retires the item of each line. Refused while one of them is checked out."""
    return await writer.run(lambda transaction: service.create_sale(transaction, body))


@router.get("/sales/{sale_id}")
async def get_sale(sale_id: UUID, caller: CallerDep, session: SessionDep) -> SalePublic:
    sale = await get_record_or_raise(session, Sale, caller.workspace.id, sale_id)
    return SalePublic.model_validate(sale)


@router.put("/sales/{sale_id}", response_model=SalePublic)
async def update_sale(sale_id: UUID, body: SaleUpdate, writer: WriterDep) -> Response:
    """`lines` replaces all lines. An added item is retired, and a removed one stays retired."""
    return await writer.run(lambda transaction: service.update_sale(transaction, sale_id, body))


@router.delete("/sales/{sale_id}", status_code=204)
async def delete_sale(sale_id: UUID, writer: WriterDep) -> Response:
    """The sale's items stay retired."""
    return await writer.run(lambda transaction: service.delete_sale(transaction, sale_id))

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.fields import SearchQuery
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.customers import service
from kitcall.customers.models import Customer
from kitcall.customers.schemas import CustomerCreate, CustomerPublic, CustomerUpdate
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["customers"], dependencies=ADMIN_ONLY)


@router.get("/customers")
async def list_customers(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    query: Annotated[SearchQuery, Query()] = "",
) -> Page[CustomerPublic]:
    """`query` matches the name, e-mail and phone."""
    return await service.search_customers(session, caller.workspace.id, page_request, query=query)


@router.post("/customers", status_code=201, response_model=CustomerPublic)
async def create_customer(body: CustomerCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_customer(transaction, body))


@router.get("/customers/{customer_id}")
async def get_customer(customer_id: UUID, caller: CallerDep, session: SessionDep) -> CustomerPublic:
    customer = await get_record_or_raise(session, Customer, caller.workspace.id, customer_id)
    return CustomerPublic.model_validate(customer)


@router.put("/customers/{customer_id}", response_model=CustomerPublic)
async def update_customer(customer_id: UUID, body: CustomerUpdate, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: service.update_customer(transaction, customer_id, body)
    )


@router.delete("/customers/{customer_id}", status_code=204)
async def delete_customer(customer_id: UUID, writer: WriterDep) -> Response:
    """Refused while the customer has a quote or a sale."""
    return await writer.run(lambda transaction: service.delete_customer(transaction, customer_id))

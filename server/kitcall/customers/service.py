from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.errors import ConflictError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.text import fold_text, split_search_terms
from kitcall.customers.models import Customer
from kitcall.customers.schemas import CustomerCreate, CustomerPublic, CustomerUpdate
from kitcall.quotes.models import Quote
from kitcall.sales.models import Sale
from kitcall.writes.transaction import Transaction


async def search_customers(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest, *, query: str
) -> Page[CustomerPublic]:
    statement = select(Customer).where(Customer.workspace_id == workspace_id)
    for term in split_search_terms(query):
        statement = statement.where(col(Customer.search_text).contains(term, autoescape=True))
    return await fetch_page(
        session, statement, CustomerPublic, page_request, sort_fields=("name", "id")
    )


async def create_customer(transaction: Transaction, request: CustomerCreate) -> CustomerPublic:
    customer = Customer(workspace_id=transaction.workspace.id, **request.get_values())
    customer.search_text = build_search_text(customer)
    await transaction.insert_record(customer)
    return CustomerPublic.model_validate(customer)


async def update_customer(
    transaction: Transaction, customer_id: UUID, request: CustomerUpdate
) -> CustomerPublic:
    customer = await transaction.get_record_or_raise(Customer, customer_id)
    customer.sqlmodel_update(request.get_changes())
    customer.search_text = build_search_text(customer)
    transaction.save_record(customer)
    return CustomerPublic.model_validate(customer)


async def delete_customer(transaction: Transaction, customer_id: UUID) -> None:
    customer = await transaction.get_record_or_raise(Customer, customer_id)
    for model in (Quote, Sale):
        statement = select(model.id).where(
            model.workspace_id == customer.workspace_id, model.customer_id == customer_id
        )
        if (await transaction.session.exec(statement.limit(1))).first():
            raise ConflictError("customer_in_use", f"customer {customer_id} has quotes or sales")
    await transaction.delete_record(customer)


def build_search_text(customer: Customer) -> str:
    return fold_text(f"{customer.name}\n{customer.email or ''}\n{customer.phone or ''}")

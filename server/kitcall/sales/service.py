from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.rows import omit_none, select_by_columns
from kitcall.items.models import ItemEventKind
from kitcall.items.retirement import retire_items
from kitcall.quotes.models import Quote
from kitcall.quotes.pricing import check_base_lines, get_item_ids, price_record
from kitcall.sales.models import Sale
from kitcall.sales.schemas import SaleCreate, SalePublic, SaleUpdate
from kitcall.writes.transaction import Transaction


async def list_sales(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest, customer_id: UUID | None
) -> Page[SalePublic]:
    parameters = omit_none(workspace_id=workspace_id, customer_id=customer_id)
    return await fetch_page(
        session,
        select_by_columns(Sale, tuple(parameters)),
        SalePublic,
        page_request,
        sort_fields=("sold_at", "id"),
        descending=True,
        parameters=parameters,
    )


async def create_sale(transaction: Transaction, request: SaleCreate) -> SalePublic:
    # A quote that was deleted while the request was queued is dropped.
    quote = await transaction.get_record(Quote, request.quote_id)
    sale = Sale(workspace_id=transaction.workspace.id, **request.get_values())
    sale.currency = request.currency or transaction.workspace.currency
    sale.quote_id = quote.id if quote else None
    sale.sold_at = request.sold_at or transaction.occurred_at
    await price_record(transaction, sale)
    await transaction.insert_record(sale)
    await retire_sold_items(transaction, get_item_ids(sale))
    return SalePublic.model_validate(sale)


async def update_sale(transaction: Transaction, sale_id: UUID, request: SaleUpdate) -> SalePublic:
    sale = await transaction.get_record_or_raise(Sale, sale_id)
    check_base_lines(sale, request)
    previous_item_ids = set(get_item_ids(sale))
    sale.sqlmodel_update(request.get_changes())
    await price_record(transaction, sale)
    transaction.save_record(sale)
    added_item_ids = [id_ for id_ in get_item_ids(sale) if id_ not in previous_item_ids]
    await retire_sold_items(transaction, added_item_ids)
    return SalePublic.model_validate(sale)


async def delete_sale(transaction: Transaction, sale_id: UUID) -> None:
    await transaction.delete_record(await transaction.get_record_or_raise(Sale, sale_id))


async def retire_sold_items(transaction: Transaction, item_ids: list[UUID]) -> None:
    # Members can read an item's history, so the entry names no customer and no price.
    await retire_items(transaction, item_ids, ItemEventKind.SOLD, field="lines")

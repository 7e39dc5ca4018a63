from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.errors import InvalidInputError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.rows import omit_none, select_by_columns
from kitcall.quotes.bookings import delete_booking, is_accepted_rental, refresh_booking
from kitcall.quotes.models import Quote, QuoteCounter
from kitcall.quotes.pricing import check_base_lines, price_record
from kitcall.quotes.schemas import QuoteCreate, QuotePublic, QuoteUpdate
from kitcall.writes.transaction import Transaction


async def list_quotes(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest, customer_id: UUID | None
) -> Page[QuotePublic]:
    parameters = omit_none(workspace_id=workspace_id, customer_id=customer_id)
    return await fetch_page(
        session,
        select_by_columns(Quote, tuple(parameters)),
        QuotePublic,
        page_request,
        sort_fields=("number",),
        descending=True,
        parameters=parameters,
    )


async def create_quote(transaction: Transaction, request: QuoteCreate) -> QuotePublic:
    quote = Quote(
        workspace_id=transaction.workspace.id,
        number=await allocate_quote_number(transaction),
        created_at=transaction.occurred_at,
        **request.get_values(),
    )
    quote.currency = request.currency or transaction.workspace.currency
    check_window(quote)
    await price_record(transaction, quote)
    await transaction.insert_record(quote)
    await refresh_booking(transaction, quote)
    return QuotePublic.model_validate(quote)


async def update_quote(
    transaction: Transaction, quote_id: UUID, request: QuoteUpdate
) -> QuotePublic:
    quote = await transaction.get_record_or_raise(Quote, quote_id)
    check_base_lines(quote, request)
    quote.sqlmodel_update(request.get_changes())
    check_window(quote)
    await price_record(transaction, quote)
    transaction.save_record(quote)
    await refresh_booking(transaction, quote)
    return QuotePublic.model_validate(quote)


async def delete_quote(transaction: Transaction, quote_id: UUID) -> None:
    quote = await transaction.get_record_or_raise(Quote, quote_id)
    await delete_booking(transaction, quote)
    await transaction.delete_record(quote)


async def allocate_quote_number(transaction: Transaction) -> int:
    """Numbers have no gaps: the workspace's lock serializes this, and a refusal rolls it back."""
    workspace_id = transaction.workspace.id
    counter = await transaction.session.get(QuoteCounter, workspace_id)
    counter = counter or QuoteCounter(workspace_id=workspace_id)
    counter.last_number += 1
    transaction.session.add(counter)
    return counter.last_number


def check_window(quote: Quote) -> None:
    if quote.start and quote.end:
        if quote.end < quote.start:
            message = f"end {quote.end} is before start {quote.start}"
            raise InvalidInputError("end_before_start", message, field="end")
    elif is_accepted_rental(quote):
        message = "an accepted rental requires start and end"
        field = "end" if quote.start else "start"
        raise InvalidInputError("rental_window_required", message, field=field)

from typing import Any

from kitcall.quotes.models import Booking, Quote, QuoteKind, QuoteStatus
from kitcall.quotes.pricing import get_item_ids
from kitcall.writes.transaction import Transaction


def is_accepted_rental(quote: Quote) -> bool:
    return quote.kind is QuoteKind.RENTAL and quote.status is QuoteStatus.ACCEPTED


async def refresh_booking(transaction: Transaction, quote: Quote) -> None:
    """Make the booking match `quote`. Members get no event for a change that they cannot see."""
    item_ids = [str(item_id) for item_id in get_item_ids(quote)]
    if not (is_accepted_rental(quote) and item_ids):
        await delete_booking(transaction, quote)
        return

    values: dict[str, Any] = {"item_ids": item_ids, "start": quote.start, "end": quote.end}
    booking = await transaction.get_record(Booking, quote.id)
    if booking is None:
        transaction.save_record(Booking(workspace_id=quote.workspace_id, id=quote.id, **values))
    elif booking.model_dump(include=set(values)) != values:
        booking.sqlmodel_update(values)
        transaction.save_record(booking)


async def delete_booking(transaction: Transaction, quote: Quote) -> None:
    if booking := await transaction.get_record(Booking, quote.id):
        await transaction.delete_record(booking)

"""The steps that saving a quote and saving a sale share."""

from uuid import UUID

from kitcall.core.errors import ConflictError
from kitcall.core.records import get_existing_ids
from kitcall.customers.models import Customer
from kitcall.items.models import Item
from kitcall.quotes.models import PricedRecord
from kitcall.quotes.schemas import PricedLine, PricedRecordUpdate
from kitcall.quotes.totals import compute_totals
from kitcall.writes.transaction import Transaction


def parse_lines(record: PricedRecord) -> list[PricedLine]:
    return [PricedLine.model_validate(line) for line in record.lines]


def get_item_ids(record: PricedRecord) -> list[UUID]:
    """Return the distinct inventory items of the record's lines, in order."""
    return list(dict.fromkeys(line.item_id for line in parse_lines(record) if line.item_id))


def is_same_line(first: PricedLine, second: PricedLine) -> bool:
    """A null item_id matches any, because price_record clears that of a deleted item."""
    if first.item_id and second.item_id and first.item_id != second.item_id:
        return False
    return first.model_dump(exclude={"item_id"}) == second.model_dump(exclude={"item_id"})


def has_lines(record: PricedRecord, lines: list[PricedLine]) -> bool:
    return len(record.lines) == len(lines) and all(map(is_same_line, parse_lines(record), lines))


def check_base_lines(record: PricedRecord, request: PricedRecordUpdate) -> None:
    """Refuse an edit that would replace lines which its author has not seen."""
    if request.base_lines is None or "lines" not in request.model_fields_set:
        return
    if not has_lines(record, request.base_lines) and not has_lines(record, request.lines):
        message = f"the lines of {record.id} differ from baseLines"
        raise ConflictError("lines_changed", message, field="lines")


async def price_record(transaction: Transaction, record: PricedRecord) -> None:
    """Check the record's references, put its lines in their stored form, and set its total.

    A line whose item does not exist becomes a custom line, with its label and price.
    """
    # A flush would store the request's lines before they are serializable.
    with transaction.session.no_autoflush:
        await transaction.get_record_or_raise(Customer, record.customer_id, field="customerId")
        existing_ids = await get_existing_ids(
            transaction.session, Item, record.workspace_id, get_item_ids(record)
        )

    lines = parse_lines(record)
    for line in lines:
        if line.item_id not in existing_ids:
            line.item_id = None
    record.lines = [line.model_dump(mode="json") for line in lines]
    record.total = compute_totals(lines, record.discount_pct, record.shipping).total

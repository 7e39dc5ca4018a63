"""Changes to a checkout's lines, and the checkout state that follows from them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, literal
from sqlmodel import insert, select, update

from kitcall.checkouts.models import (
    OPEN_LINE_STATUSES,
    Checkout,
    CheckoutLine,
    CheckoutState,
    LineStatus,
)
from kitcall.checkouts.queries import LineStatuses, load_line_statuses
from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.rows import get_table
from kitcall.items.bulk import IS_LISTED_ITEM, ITEMS
from kitcall.shoots.kit_state import refresh_kit_state
from kitcall.writes.transaction import WORKSPACE_ID, Transaction

LINES = get_table(CheckoutLine)
INSERT_LINES = insert(LINES).from_select(
    ["workspace_id", "item_id", "item_name", "asset_tag", "checkout_id", "status"],
    select(ITEMS.c.workspace_id, ITEMS.c.id, ITEMS.c.name, ITEMS.c.asset_tag)
    .add_columns(
        bindparam("new_checkout_id", type_=Uuid), literal(LineStatus.OUT, LINES.c.status.type)
    )
    .where(IS_LISTED_ITEM),
)
UPDATE_LINES = update(LINES).where(
    LINES.c.workspace_id == WORKSPACE_ID,
    LINES.c.checkout_id == bindparam("open_checkout_id"),
    IsAnyOf(LINES.c.item_id, bind_ids("item_ids")),
)


async def insert_lines(
    transaction: Transaction, checkout: Checkout, item_ids: Sequence[UUID]
) -> None:
    await transaction.execute(INSERT_LINES, new_checkout_id=checkout.id, item_ids=item_ids)


async def get_line_statuses(transaction: Transaction, checkout: Checkout) -> LineStatuses:
    statuses = await load_line_statuses(transaction.session, checkout.workspace_id, [checkout.id])
    return statuses[checkout.id]


async def set_line_status(
    transaction: Transaction, checkout: Checkout, item_ids: Sequence[UUID], status: LineStatus
) -> None:
    """Set the status of open lines. Call refresh_checkout_state afterwards."""
    closed_at = None if status in OPEN_LINE_STATUSES else transaction.occurred_at
    await transaction.execute(
        UPDATE_LINES,
        open_checkout_id=checkout.id,
        item_ids=item_ids,
        status=status,
        closed_at=closed_at,
    )


async def refresh_checkout_state(
    transaction: Transaction, checkout: Checkout, line_statuses: LineStatuses
) -> None:
    open_count = sum(status in OPEN_LINE_STATUSES for status in line_statuses.values())
    if open_count > 0:
        is_complete = open_count == len(line_statuses)
        checkout.state = CheckoutState.OPEN if is_complete else CheckoutState.PARTIAL
        transaction.save_record(checkout)
        return

    checkout.state = CheckoutState.CLOSED
    checkout.closed_at = transaction.occurred_at
    # Replicas hold only open checkouts; clients page through closed ones on demand.
    transaction.mark_deleted(Checkout, [checkout.id])
    await refresh_kit_state(transaction, checkout.shoot_id, checkout.kit_id)


async def close_lines(
    transaction: Transaction, checkout: Checkout, item_ids: Sequence[UUID], status: LineStatus
) -> None:
    """Close open lines without a return. The caller updates the items."""
    await set_line_status(transaction, checkout, item_ids, status)
    line_statuses = await get_line_statuses(transaction, checkout)
    await refresh_checkout_state(transaction, checkout, line_statuses)

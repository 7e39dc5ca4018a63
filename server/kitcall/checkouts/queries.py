from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checkouts.models import (
    OPEN_LINE_STATUSES,
    Checkout,
    CheckoutLine,
    CheckoutState,
    LineStatus,
)
from kitcall.checkouts.schemas import CheckoutLinePublic, CheckoutPublic, CheckoutWithLines
from kitcall.core.pagination import Page, PageRequest, fetch_rows
from kitcall.core.records import get_record_or_raise

LineStatuses = dict[UUID, LineStatus]


def build_public_checkout(checkout: Checkout, line_statuses: LineStatuses) -> CheckoutPublic:
    lines = line_statuses.items()
    return CheckoutPublic(
        **checkout.model_dump(),
        item_ids=list(line_statuses),
        returned_item_ids=[id_ for id_, status in lines if status not in OPEN_LINE_STATUSES],
        missing_item_ids=[id_ for id_, status in lines if status is LineStatus.MISSING],
    )


async def load_line_statuses(
    session: AsyncSession, workspace_id: UUID, checkout_ids: Iterable[UUID]
) -> dict[UUID, LineStatuses]:
    """Return the status of each line, by checkout id and item id."""
    statement = (
        select(CheckoutLine.checkout_id, CheckoutLine.item_id, col(CheckoutLine.status))
        .where(
            CheckoutLine.workspace_id == workspace_id,
            col(CheckoutLine.checkout_id).in_(checkout_ids),
        )
        .order_by(col(CheckoutLine.checkout_id), col(CheckoutLine.item_id))
    )
    line_statuses: dict[UUID, LineStatuses] = defaultdict(dict)
    for checkout_id, item_id, status in await session.exec(statement):
        line_statuses[checkout_id][item_id] = status
    return line_statuses


async def load_public_checkouts(
    session: AsyncSession, workspace_id: UUID, checkouts: Sequence[Checkout]
) -> list[CheckoutPublic]:
    checkout_ids = [checkout.id for checkout in checkouts]
    line_statuses = await load_line_statuses(session, workspace_id, checkout_ids)
    return [build_public_checkout(checkout, line_statuses[checkout.id]) for checkout in checkouts]


async def list_checkouts(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    state: CheckoutState | None,
    shoot_id: UUID | None,
) -> Page[CheckoutPublic]:
    statement = select(Checkout).where(Checkout.workspace_id == workspace_id)
    if state:
        statement = statement.where(Checkout.state == state)
    if shoot_id:
        statement = statement.where(Checkout.shoot_id == shoot_id)
    checkouts, next_cursor = await fetch_rows(
        session, statement, page_request, sort_fields=("created_at", "id"), descending=True
    )
    results = await load_public_checkouts(session, workspace_id, checkouts)
    return Page(results=results, next_cursor=next_cursor)


async def get_checkout_with_lines(
    session: AsyncSession, workspace_id: UUID, checkout_id: UUID
) -> CheckoutWithLines:
    checkout = await get_record_or_raise(session, Checkout, workspace_id, checkout_id)
    statement = (
        select(CheckoutLine)
        .where(CheckoutLine.workspace_id == workspace_id, CheckoutLine.checkout_id == checkout_id)
        .order_by(CheckoutLine.item_name, CheckoutLine.asset_tag)
    )
    lines = [CheckoutLinePublic.model_validate(line) for line in await session.exec(statement)]
    public_checkout = build_public_checkout(checkout, {line.item_id: line.status for line in lines})
    return CheckoutWithLines(**dict(public_checkout), lines=lines)

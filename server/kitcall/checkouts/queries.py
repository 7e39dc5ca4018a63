from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Text, and_, bindparam, cast, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checkouts.models import (
    OPEN_LINE_STATUSES,
    Checkout,
    CheckoutLine,
    CheckoutState,
    LineStatus,
)
from kitcall.checkouts.schemas import CheckoutLinePublic, CheckoutPublic, CheckoutWithLines
from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.pagination import Page, PageRequest, fetch_rows
from kitcall.core.records import get_record_or_raise
from kitcall.core.rows import (
    RowValues,
    convert_rows,
    fetch_row_values,
    get_table,
)

LineStatuses = dict[UUID, LineStatus]

LINE = get_table(CheckoutLine).c
IS_REQUESTED_LINE = and_(
    LINE.workspace_id == bindparam("workspace_id"),
    IsAnyOf(LINE.checkout_id, bind_ids("checkout_ids")),
)
SELECT_LINE_STATUSES = (
    select(LINE.checkout_id, LINE.item_id, LINE.status)
    .where(IS_REQUESTED_LINE)
    .order_by(LINE.checkout_id, LINE.item_id)
)
JOINED_ITEM_IDS = func.aggregate_strings(cast(LINE.item_id, Text), ",")
SELECT_ID_LISTS = (
    select(
        LINE.checkout_id,
        JOINED_ITEM_IDS.label("item_ids"),
        JOINED_ITEM_IDS.filter(LINE.closed_at.is_not(None)).label("returned_item_ids"),
        JOINED_ITEM_IDS.filter(LINE.status == LineStatus.MISSING).label("missing_item_ids"),
    )
    .where(IS_REQUESTED_LINE)
    .group_by(LINE.checkout_id)
)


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
    parameters = {"workspace_id": workspace_id, "checkout_ids": checkout_ids}
    rows = await (await session.connection()).execute(SELECT_LINE_STATUSES, parameters)
    line_statuses: dict[UUID, LineStatuses] = defaultdict(dict)
    for checkout_id, item_id, status in rows.all():
        line_statuses[checkout_id][item_id] = status
    return line_statuses


async def add_line_ids(
    session: AsyncSession, workspace_id: UUID, checkouts: list[RowValues]
) -> list[RowValues]:
    """Add the item id lists of CheckoutPublic to each checkout."""
    parameters = {"workspace_id": workspace_id, "checkout_ids": [row["id"] for row in checkouts]}
    id_lists = {
        row.pop("checkout_id"): {
            name: sorted(ids.split(",")) if ids else [] for name, ids in row.items()
        }
        for row in await fetch_row_values(session, SELECT_ID_LISTS, parameters)
    }
    return [{**checkout, **id_lists[checkout["id"]]} for checkout in checkouts]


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
    results = convert_rows(CheckoutPublic, await add_line_ids(session, workspace_id, checkouts))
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

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_, bindparam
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
from kitcall.core.id_arrays import IsAnyOf, bind_ids, select_id_list
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.records import get_record_or_raise
from kitcall.core.rows import get_table, omit_none, select_by_columns

LineStatuses = dict[UUID, LineStatus]

LINE = get_table(CheckoutLine).c
STATE = get_table(Checkout).c.state
SELECT_LINE_STATUSES = (
    select(LINE.checkout_id, LINE.item_id, LINE.status)
    .where(
        LINE.workspace_id == bindparam("workspace_id"),
        IsAnyOf(LINE.checkout_id, bind_ids("checkout_ids")),
    )
    .order_by(LINE.checkout_id, LINE.item_id)
)


def select_item_ids(*conditions: ColumnElement[bool]) -> ScalarSelect[list[str]]:
    is_own_line = and_(LINE.workspace_id == Checkout.workspace_id, LINE.checkout_id == Checkout.id)
    return select_id_list(LINE.item_id, is_own_line, *conditions)


# The fields of CheckoutPublic that come from the lines. The state rules out one of the scans.
ITEM_ID_COLUMNS = (
    select_item_ids().label("item_ids"),
    select_item_ids(LINE.closed_at.is_not(None), STATE != CheckoutState.OPEN).label(
        "returned_item_ids"
    ),
    select_item_ids(LINE.status == LineStatus.MISSING, STATE != CheckoutState.CLOSED).label(
        "missing_item_ids"
    ),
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


async def list_checkouts(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    state: CheckoutState | None,
    shoot_id: UUID | None,
) -> Page[CheckoutPublic]:
    parameters = omit_none(workspace_id=workspace_id, state=state, shoot_id=shoot_id)
    return await fetch_page(
        session,
        select_by_columns(Checkout, tuple(parameters), *ITEM_ID_COLUMNS),
        CheckoutPublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
        parameters=parameters,
    )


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

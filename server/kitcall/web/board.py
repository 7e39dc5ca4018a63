"""The queries of the gear board, which reads one page at a time and keeps no replica."""

from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.checkouts.models import Checkout, CheckoutLine, LineStatus
from kitcall.checkouts.open_lines import IS_OPEN_LINE, IS_OVERDUE_LINE
from kitcall.core.clock import get_now
from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.pagination import AnySelect, Keyset, Page, PageRequest
from kitcall.core.rows import RowValues, convert_rows, fetch_row_values, get_table
from kitcall.crew.models import OutsideCrew
from kitcall.items.counts import count_items_by_status
from kitcall.items.filters import ItemFilter, build_conditions, build_item_filter
from kitcall.items.models import Item, ItemStatus
from kitcall.items.search import search_items, select_matches
from kitcall.web.schemas import BoardCounts, BoardFilter, BoardItem, BoardRow

CHECKOUT = get_table(Checkout).c
CREW = get_table(OutsideCrew).c
ITEM = get_table(Item).c
LINE = get_table(CheckoutLine).c
MEMBER = get_table(Member).c

IS_IN_WORKSPACE = LINE.workspace_id == bindparam("workspace_id")
HOLDER_NAME = func.coalesce(
    select(MEMBER.name)
    .where(MEMBER.workspace_id == CHECKOUT.workspace_id, MEMBER.id == CHECKOUT.assignee_id)
    .scalar_subquery(),
    select(CREW.name)
    .where(CREW.workspace_id == CHECKOUT.workspace_id, CREW.id == CHECKOUT.assignee_id)
    .scalar_subquery(),
)
SELECT_LINES = select(
    *LINE["checkout_id", "item_id", "item_name"],
    LINE.status.label("line_status"),
    CHECKOUT.due_at,
    HOLDER_NAME.label("holder_name"),
).where(IS_IN_WORKSPACE)
SELECT_OPEN_LINES = SELECT_LINES.where(IS_OPEN_LINE, IsAnyOf(LINE.item_id, bind_ids("item_ids")))
COUNT_OVERDUE_LINES = select(func.count()).where(IS_OVERDUE_LINE, IS_IN_WORKSPACE)
BY_DUE_TIME = Keyset([CHECKOUT.due_at, *LINE["checkout_id", "item_name", "item_id"]])


async def list_board_rows(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    query: str,
    status: BoardFilter | None,
    holder_id: UUID | None,
) -> Page[BoardRow]:
    if status is BoardFilter.OVERDUE:
        item_filter = build_item_filter(workspace_id, query, holder_id=holder_id)
        rows, next_cursor = await fetch_overdue_rows(session, item_filter, page_request)
    else:
        item_status = ItemStatus(status) if status else None
        item_filter = build_item_filter(
            workspace_id, query, status=item_status, holder_id=holder_id
        )
        items, next_cursor = await search_items(
            session, BoardItem, item_filter, page_request, query=query
        )
        rows = await add_open_lines(session, workspace_id, items)

    now = get_now()
    results = convert_rows(BoardRow, [build_row(row, now) for row in rows])
    return Page(results=results, next_cursor=next_cursor)


@lru_cache
def select_overdue_page(filter_names: tuple[str, ...], has_last_key: bool) -> AnySelect:
    """Page the lines before the join, so that without a filter only the page's items are read."""
    select_lines = SELECT_LINES.where(IS_OVERDUE_LINE)
    if filter_names != ("workspace_id",):
        select_lines = select_lines.where(ITEM.id == LINE.item_id, *build_conditions(filter_names))
    lines = BY_DUE_TIME.select_page(select_lines, has_last_key).subquery()
    return (
        select_matches(BoardItem, ("workspace_id",))
        .add_columns(lines)
        .where(ITEM.id == lines.c.item_id)
        .order_by(*lines.c["due_at", "checkout_id", "item_name", "item_id"])
    )


async def fetch_overdue_rows(
    session: AsyncSession, item_filter: ItemFilter, page_request: PageRequest
) -> tuple[list[RowValues], str | None]:
    last_key = BY_DUE_TIME.decode_last_key(page_request)
    rows = await fetch_row_values(
        session,
        select_overdue_page(tuple(item_filter), bool(last_key)),
        item_filter | BY_DUE_TIME.bind_page(last_key, page_request.limit + 1),
    )
    return BY_DUE_TIME.split_page(rows, page_request.limit)


async def add_open_lines(
    session: AsyncSession, workspace_id: UUID, items: list[RowValues]
) -> list[RowValues]:
    """Add its open line's values to each item that is checked out."""
    held_ids = [item["id"] for item in items if item["status"] is ItemStatus.CHECKED_OUT]
    parameters = {"workspace_id": workspace_id, "item_ids": held_ids}
    lines = await fetch_row_values(session, SELECT_OPEN_LINES, parameters) if held_ids else []
    lines_by_item_id = {line["item_id"]: line for line in lines}
    return [lines_by_item_id.get(item["id"], {}) | item for item in items]


def build_row(row: RowValues, now: datetime) -> RowValues:
    due_at = row.get("due_at")
    return {
        "item": row,
        "holder_name": row.get("holder_name"),
        "due_at": due_at,
        "is_overdue": due_at is not None and due_at < now,
        "is_missing": row.get("line_status") is LineStatus.MISSING,
    }


async def count_board_items(session: AsyncSession, workspace_id: UUID) -> BoardCounts:
    counts = await count_items_by_status(session, workspace_id)
    return BoardCounts(
        **{status.value: count for status, count in counts.items()},
        overdue=await session.scalar(COUNT_OVERDUE_LINES, {"workspace_id": workspace_id}) or 0,
    )

"""The queries of the gear board, which reads one page at a time and keeps no replica."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.checkouts.models import Checkout, CheckoutLine, LineStatus
from kitcall.checkouts.open_lines import IS_OPEN_LINE, build_overdue_condition
from kitcall.core.clock import get_now
from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.pagination import AnySelect, Keyset, Page, PageRequest
from kitcall.core.rows import RowValues, convert_rows, fetch_row_values, get_table
from kitcall.core.text import split_search_terms
from kitcall.crew.models import OutsideCrew
from kitcall.items.counts import count_items_by_status
from kitcall.items.filters import build_item_conditions
from kitcall.items.models import Item, ItemStatus
from kitcall.items.search import match_terms, search_items
from kitcall.web.schemas import BoardCounts, BoardFilter, BoardRow

CHECKOUT = get_table(Checkout).c
CREW = get_table(OutsideCrew).c
ITEM = get_table(Item).c
LINE = get_table(CheckoutLine).c
MEMBER = get_table(Member).c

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
)
SELECT_OPEN_LINES = SELECT_LINES.where(
    IS_OPEN_LINE,
    LINE.workspace_id == bindparam("workspace_id"),
    IsAnyOf(LINE.item_id, bind_ids("item_ids")),
)
SELECT_ITEMS = select(Item).where(
    ITEM.workspace_id == bindparam("workspace_id"), IsAnyOf(ITEM.id, bind_ids("item_ids"))
)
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
        lines, next_cursor = await BY_DUE_TIME.fetch_page_rows(
            session, select_overdue_lines(workspace_id, query, holder_id), page_request
        )
        rows = await add_items(session, workspace_id, lines)
    else:
        conditions = build_item_conditions(status=ItemStatus(status) if status else None)
        if holder_id:
            conditions.append(has_holder(workspace_id, holder_id))
        items, next_cursor = await search_items(
            session, workspace_id, page_request, query=query, conditions=conditions
        )
        rows = await add_open_lines(session, workspace_id, items)

    now = get_now()
    results = convert_rows(BoardRow, [build_row(row, now) for row in rows])
    return Page(results=results, next_cursor=next_cursor)


def has_holder(workspace_id: UUID, holder_id: UUID) -> ColumnElement[bool]:
    """Go through the open lines, because no index holds an item's holder."""
    item_ids = select(LINE.item_id).where(
        IS_OPEN_LINE, LINE.workspace_id == workspace_id, CHECKOUT.assignee_id == holder_id
    )
    return ITEM.id.in_(item_ids)


def select_overdue_lines(workspace_id: UUID, query: str, holder_id: UUID | None) -> AnySelect:
    statement = SELECT_LINES.where(LINE.workspace_id == workspace_id, build_overdue_condition())
    if holder_id:
        statement = statement.where(CHECKOUT.assignee_id == holder_id)
    if terms := split_search_terms(query):
        statement = statement.where(
            ITEM.workspace_id == workspace_id, ITEM.id == LINE.item_id, *match_terms(terms)
        )
    return statement


async def add_items(
    session: AsyncSession, workspace_id: UUID, lines: list[RowValues]
) -> list[RowValues]:
    """Add its item's values to each line. An item that was deleted meanwhile is left out."""
    parameters = {"workspace_id": workspace_id, "item_ids": [line["item_id"] for line in lines]}
    items = {item["id"]: item for item in await fetch_row_values(session, SELECT_ITEMS, parameters)}
    return [line | items[line["item_id"]] for line in lines if line["item_id"] in items]


async def add_open_lines(
    session: AsyncSession, workspace_id: UUID, items: list[RowValues]
) -> list[RowValues]:
    """Add its open line's values to each item that is checked out."""
    held_ids = [item["id"] for item in items if item["holder_id"]]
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
    overdue_statement = select(func.count()).where(
        build_overdue_condition(), LINE.workspace_id == workspace_id
    )
    counts = await count_items_by_status(session, workspace_id)
    return BoardCounts(
        **{status.value: count for status, count in counts.items()},
        overdue=await session.scalar(overdue_statement) or 0,
    )

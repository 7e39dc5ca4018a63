"""The queries of the gear board, which reads one page at a time and keeps no replica."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.checkouts.models import Checkout, CheckoutLine, LineStatus
from kitcall.checkouts.open_lines import IS_OPEN_LINE, build_overdue_condition
from kitcall.core.clock import get_now
from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.pagination import Page, PageRequest
from kitcall.core.rows import RowValues, fetch_row_values
from kitcall.crew.models import OutsideCrew
from kitcall.items.counts import count_items_by_status
from kitcall.items.filters import build_item_conditions
from kitcall.items.models import Item, ItemStatus
from kitcall.items.schemas import ItemPublic
from kitcall.items.search import search_items
from kitcall.web.schemas import BoardCounts, BoardFilter, BoardRow

SELECT_OPEN_LINES = (
    select(
        CheckoutLine.item_id,
        col(CheckoutLine.status),
        Checkout.due_at,
        func.coalesce(
            select(Member.name)
            .where(Member.workspace_id == Checkout.workspace_id)
            .where(Member.id == Checkout.assignee_id)
            .scalar_subquery(),
            select(OutsideCrew.name)
            .where(OutsideCrew.workspace_id == Checkout.workspace_id)
            .where(OutsideCrew.id == Checkout.assignee_id)
            .scalar_subquery(),
        ).label("holder_name"),
    )
    .where(IS_OPEN_LINE, CheckoutLine.workspace_id == bindparam("workspace_id"))
    .where(IsAnyOf(col(CheckoutLine.item_id), bind_ids("item_ids")))
)


async def list_board_rows(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    query: str,
    status: BoardFilter | None,
    holder_id: UUID | None,
) -> Page[BoardRow]:
    conditions = []
    if status is BoardFilter.OVERDUE:
        conditions.append(has_open_line(workspace_id, build_overdue_condition()))
    elif status:
        conditions += build_item_conditions(status=ItemStatus(status))
    if holder_id:
        is_held_line = IS_OPEN_LINE & (col(Checkout.assignee_id) == holder_id)
        conditions.append(has_open_line(workspace_id, is_held_line))

    page = await search_items(
        session, workspace_id, page_request, query=query, conditions=conditions
    )
    rows = await build_rows(session, workspace_id, page.results)
    return Page(results=rows, next_cursor=page.next_cursor)


def has_open_line(workspace_id: UUID, line_condition: ColumnElement[bool]) -> ColumnElement[bool]:
    item_ids = select(CheckoutLine.item_id).where(
        CheckoutLine.workspace_id == workspace_id, line_condition
    )
    return col(Item.id).in_(item_ids)


async def build_rows(
    session: AsyncSession, workspace_id: UUID, items: list[ItemPublic]
) -> list[BoardRow]:
    held_ids = [item.id for item in items if item.holder_id]
    parameters = {"workspace_id": workspace_id, "item_ids": held_ids}
    lines = await fetch_row_values(session, SELECT_OPEN_LINES, parameters) if held_ids else []
    lines_by_item_id = {line["item_id"]: line for line in lines}
    now = get_now()
    return [build_row(item, lines_by_item_id.get(item.id, {}), now) for item in items]


def build_row(item: ItemPublic, open_line: RowValues, now: datetime) -> BoardRow:
    due_at = open_line.get("due_at")
    return BoardRow(
        item=item,
        holder_name=open_line.get("holder_name"),
        due_at=due_at,
        is_overdue=due_at is not None and due_at < now,
        is_missing=open_line.get("status") is LineStatus.MISSING,
    )


async def count_board_items(session: AsyncSession, workspace_id: UUID) -> BoardCounts:
    overdue_statement = select(func.count()).where(
        build_overdue_condition(), CheckoutLine.workspace_id == workspace_id
    )
    counts = await count_items_by_status(session, workspace_id)
    return BoardCounts(
        **{status.value: count for status, count in counts.items()},
        overdue=(await session.exec(overdue_statement)).one(),
    )

"""The queries of the gear board, which reads one page at a time and keeps no replica."""

from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checkouts.models import Checkout, CheckoutLine, LineStatus
from kitcall.checkouts.open_lines import IS_OPEN_LINE, build_overdue_condition
from kitcall.core.clock import get_now
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.text import split_search_terms
from kitcall.crew.people import get_person_names
from kitcall.items.models import Item, ItemStatus
from kitcall.items.schemas import ItemPublic
from kitcall.web.schemas import BoardCounts, BoardFilter, BoardRow


async def list_board_rows(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    query: str,
    status: BoardFilter | None,
    holder_id: UUID | None,
) -> Page[BoardRow]:
    statement = select(Item).where(Item.workspace_id == workspace_id)
    for term in split_search_terms(query):
        statement = statement.where(col(Item.search_text).contains(term, autoescape=True))
    if status is BoardFilter.OVERDUE:
        statement = statement.where(has_open_line(workspace_id, build_overdue_condition()))
    elif status:
        statement = statement.where(Item.status == ItemStatus(status))
    if holder_id:
        is_held_line = IS_OPEN_LINE & (col(Checkout.assignee_id) == holder_id)
        statement = statement.where(has_open_line(workspace_id, is_held_line))

    page = await fetch_page(
        session, statement, ItemPublic, page_request, sort_fields=("sort_name", "id")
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
    holder_ids = {item.id: item.holder_id for item in items if item.holder_id}
    holder_names = await get_person_names(session, workspace_id, set(holder_ids.values()))
    statement = select(CheckoutLine.item_id, Checkout.due_at, col(CheckoutLine.status)).where(
        IS_OPEN_LINE,
        CheckoutLine.workspace_id == workspace_id,
        col(CheckoutLine.item_id).in_(holder_ids),
    )
    lines = (await session.exec(statement)).all()
    due_times = {item_id: due_at for item_id, due_at, _ in lines}
    overdue_ids = {item_id for item_id, due_at, _ in lines if due_at and due_at < get_now()}
    missing_ids = {item_id for item_id, _, status in lines if status is LineStatus.MISSING}
    return [
        BoardRow(
            item=item,
            holder_name=holder_names.get(item.holder_id) if item.holder_id else None,
            due_at=due_times.get(item.id),
            is_overdue=item.id in overdue_ids,
            is_missing=item.id in missing_ids,
        )
        for item in items
    ]


async def count_board_items(session: AsyncSession, workspace_id: UUID) -> BoardCounts:
    status_statement = (
        select(col(Item.status), func.count())
        .where(Item.workspace_id == workspace_id)
        .group_by(col(Item.status))
    )
    overdue_statement = select(func.count()).where(
        build_overdue_condition(), CheckoutLine.workspace_id == workspace_id
    )
    counts = dict((await session.exec(status_statement)).all())
    return BoardCounts(
        **{status.value: counts.get(status, 0) for status in ItemStatus},
        overdue=(await session.exec(overdue_statement)).one(),
    )

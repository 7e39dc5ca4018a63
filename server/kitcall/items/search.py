from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kitcall.core.pagination import Keyset, Page, PageRequest, SortKey
from kitcall.core.rows import RowValues, convert_rows
from kitcall.core.text import fold_text, split_search_terms
from kitcall.items.models import Item
from kitcall.items.schemas import ItemPublic

# Folding can expand a character, and a B-tree index entry is limited to about 2,700 bytes.
MAX_SORT_NAME_LENGTH = 200
BY_NAME = Keyset(Item, ("sort_name", "id"))


def build_search_fields(name: str, asset_tag: str, serial: str | None) -> dict[str, Any]:
    return {
        "sort_name": fold_text(name)[:MAX_SORT_NAME_LENGTH],
        "search_text": fold_text(f"{name}\n{asset_tag}\n{serial or ''}"),
    }


async def search_items(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    query: str,
    conditions: Sequence[ColumnElement[bool]],
) -> Page[ItemPublic]:
    """Return the items that meet `conditions`, and whose name, tag or serial contain every term."""
    terms = split_search_terms(query)
    statement = select(Item).where(
        Item.workspace_id == workspace_id,
        *conditions,
        *(col(Item.search_text).contains(term, autoescape=True) for term in terms),
    )
    last_key = BY_NAME.decode_last_key(page_request)
    row_count = page_request.limit + 1
    if terms:
        rows = await fetch_prefix_matches_first(session, statement, terms[0], last_key, row_count)
    else:
        rows = await BY_NAME.fetch_rows_after(session, statement, last_key, row_count)
    rows, next_cursor = BY_NAME.split_page(rows, page_request.limit)
    return Page(results=convert_rows(ItemPublic, rows), next_cursor=next_cursor)


async def fetch_prefix_matches_first(
    session: AsyncSession,
    statement: SelectOfScalar[Item],
    prefix: str,
    last_key: SortKey | None,
    row_count: int,
) -> list[RowValues]:
    """Return the names that start with `prefix`, then the others, each in name order.

    The first group is one range of the name index. In plain name order, a search for a brand
    would read every item that sorts before it.
    """
    has_prefix = col(Item.sort_name).startswith(prefix, autoescape=True)
    others = statement.where(~has_prefix)
    if last_key and not last_key[0].startswith(prefix):
        return await BY_NAME.fetch_rows_after(session, others, last_key, row_count)

    rows = await BY_NAME.fetch_rows_after(session, statement.where(has_prefix), last_key, row_count)
    if len(rows) < row_count:
        rows += await BY_NAME.fetch_rows_after(session, others, None, row_count - len(rows))
    return rows

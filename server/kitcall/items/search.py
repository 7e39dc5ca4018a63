from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, tuple_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kitcall.core.pagination import Keyset, PageRequest, SortKey
from kitcall.core.rows import RowValues, fetch_row_values, get_table
from kitcall.core.text import fold_text, split_search_terms
from kitcall.items.models import Item

# Folding can expand a character, and both must fit in a B-tree index entry of about 2,700 bytes.
MAX_SORT_NAME_LENGTH = 200
MAX_SEARCH_TEXT_BYTES = 1800
BY_NAME = Keyset(get_table(Item).c["sort_name", "id"])
ITEM_KEY = tuple_(col(Item.id), col(Item.workspace_id))

Conditions = Sequence[ColumnElement[bool]]


def build_search_fields(name: str, asset_tag: str, serial: str | None) -> dict[str, Any]:
    search_bytes = fold_text(f"{asset_tag}\n{serial or ''}\n{name}").encode()
    return {
        "sort_name": fold_text(name)[:MAX_SORT_NAME_LENGTH],
        "search_text": search_bytes[:MAX_SEARCH_TEXT_BYTES].decode(errors="ignore"),
    }


def match_terms(terms: Sequence[str]) -> Conditions:
    """Return the conditions that an item's name, tag or serial contain every term."""
    return [col(Item.search_text).contains(term, autoescape=True) for term in terms]


async def search_items(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    query: str,
    conditions: Conditions,
) -> tuple[list[RowValues], str | None]:
    """Return a page of the items that meet `conditions` and match `query`, and the next cursor."""
    terms = split_search_terms(query)
    conditions = [col(Item.workspace_id) == workspace_id, *conditions, *match_terms(terms)]
    last_key = BY_NAME.decode_last_key(page_request)
    row_count = page_request.limit + 1
    if terms:
        rows = await fetch_prefix_matches_first(session, conditions, terms[0], last_key, row_count)
    else:
        rows = await fetch_row_values(session, select_items(conditions, last_key, row_count))
    return BY_NAME.split_page(rows, page_request.limit)


async def fetch_prefix_matches_first(
    session: AsyncSession,
    conditions: Conditions,
    prefix: str,
    last_key: SortKey | None,
    row_count: int,
) -> list[RowValues]:
    """Return the names that start with `prefix`, then the others, each in name order.

    The first group is one range of the name index. In plain name order, a search for a brand
    would read every item that sorts before it.
    """
    has_prefix = col(Item.sort_name).startswith(prefix, autoescape=True)
    rows = []
    if last_key is None or last_key[0].startswith(prefix):
        statement = select_items([*conditions, has_prefix], last_key, row_count)
        rows = await fetch_row_values(session, statement)
        last_key = None
    if len(rows) < row_count:
        others = [*conditions, ~has_prefix]
        statement = select_items_by_key(others, last_key, row_count - len(rows))
        rows += await fetch_row_values(session, statement)
    return rows


def select_items(
    conditions: Conditions, last_key: SortKey | None, row_count: int
) -> SelectOfScalar[Item]:
    return BY_NAME.select_rows_after(select(Item).where(*conditions), last_key, row_count)


def select_items_by_key(
    conditions: Conditions, last_key: SortKey | None, row_count: int
) -> SelectOfScalar[Item]:
    """Select the page's keys first, so that the name index alone rejects the other items."""
    keys = select(Item.id).where(*conditions).add_columns(col(Item.workspace_id))
    page_keys = BY_NAME.select_rows_after(keys, last_key, row_count)
    return select_items([ITEM_KEY.in_(page_keys)], None, row_count)

from functools import lru_cache
from typing import Any

from sqlalchemy import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.pagination import AnySelect, Keyset, PageRequest
from kitcall.core.rows import RowValues, fetch_row_values
from kitcall.core.schemas import ApiModel
from kitcall.core.text import fold_text, split_search_terms
from kitcall.items.filters import ITEM, LIKE_ESCAPE, ItemFilter, build_conditions, escape_wildcards

# Folding can expand a character, and both must fit in a B-tree index entry of about 2,700 bytes.
MAX_SORT_NAME_LENGTH = 200
MAX_SEARCH_TEXT_BYTES = 1800

BY_NAME = Keyset(ITEM["sort_name", "id"])
HAS_PREFIX = ITEM.sort_name.like(bindparam("prefix_pattern"), escape=LIKE_ESCAPE)


def build_search_fields(name: str, asset_tag: str, serial: str | None) -> dict[str, Any]:
    search_bytes = fold_text(f"{asset_tag}\n{serial or ''}\n{name}").encode()
    return {
        "sort_name": fold_text(name)[:MAX_SORT_NAME_LENGTH],
        "search_text": search_bytes[:MAX_SEARCH_TEXT_BYTES].decode(errors="ignore"),
    }


@lru_cache
def select_matches(schema: type[ApiModel], filter_names: tuple[str, ...]) -> AnySelect:
    return select(*ITEM[*schema.model_fields], ITEM.sort_name).where(
        *build_conditions(filter_names)
    )


@lru_cache
def select_prefix_matches(schema: type[ApiModel], filter_names: tuple[str, ...]) -> AnySelect:
    return select_matches(schema, filter_names).where(HAS_PREFIX)


@lru_cache
def select_page_of_other_matches(
    schema: type[ApiModel], filter_names: tuple[str, ...], has_last_key: bool
) -> AnySelect:
    """Select the page's ids first, so that the name index alone rejects the other items."""
    ids = select(ITEM.id).where(*build_conditions(filter_names), ~HAS_PREFIX)
    return (
        select_matches(schema, ("workspace_id",))
        .where(ITEM.id.in_(BY_NAME.select_page(ids, has_last_key)))
        .order_by(ITEM.sort_name, ITEM.id)
    )


async def search_items(
    session: AsyncSession,
    schema: type[ApiModel],
    item_filter: ItemFilter,
    page_request: PageRequest,
    *,
    query: str,
) -> tuple[list[RowValues], str | None]:
    """Return a page of rows with the fields of `schema`, and the next cursor.

    The names that start with the first term of `query` come first. They are one range of the name
    index, whereas in plain name order a search for a brand would read every item before it.
    """
    filter_names = tuple(item_filter)
    terms = split_search_terms(query)
    if not terms:
        statement = select_matches(schema, filter_names)
        return await BY_NAME.fetch_page_rows(session, statement, page_request, item_filter)

    parameters = {**item_filter, "prefix_pattern": f"{escape_wildcards(terms[0])}%"}
    last_key = BY_NAME.decode_last_key(page_request)
    row_count = page_request.limit + 1
    rows = []
    if not last_key or last_key[0].startswith(terms[0]):
        statement = BY_NAME.select_page(select_prefix_matches(schema, filter_names), bool(last_key))
        page_parameters = BY_NAME.bind_page(last_key, row_count)
        rows = await fetch_row_values(session, statement, parameters | page_parameters)
        last_key = ()
    if len(rows) < row_count:
        statement = select_page_of_other_matches(schema, filter_names, bool(last_key))
        page_parameters = BY_NAME.bind_page(last_key, row_count - len(rows))
        rows += await fetch_row_values(session, statement, parameters | page_parameters)
    return BY_NAME.split_page(rows, page_request.limit)

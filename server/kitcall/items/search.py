from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.text import fold_text, split_search_terms
from kitcall.items.models import Item, ItemStatus
from kitcall.items.schemas import ItemPublic

# Folding can expand a character, and a B-tree index entry is limited to about 2,700 bytes.
MAX_SORT_NAME_LENGTH = 200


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
    status: ItemStatus | None,
    category: str | None,
) -> Page[ItemPublic]:
    """Return the items whose name, tag or serial contain every term of `query`, by name."""
    statement = select(Item).where(Item.workspace_id == workspace_id)
    for term in split_search_terms(query):
        statement = statement.where(col(Item.search_text).contains(term, autoescape=True))
    if status:
        statement = statement.where(Item.status == status)
    if category:
        statement = statement.where(Item.category == category)
    return await fetch_page(
        session, statement, ItemPublic, page_request, sort_fields=("sort_name", "id")
    )

"""Item filters. A filter is a set of parameters, whose names alone decide the SQL."""

import re
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, select

from kitcall.checkouts.models import Checkout, CheckoutLine
from kitcall.checkouts.open_lines import IS_OPEN_LINE
from kitcall.core.rows import get_table
from kitcall.core.text import split_search_terms
from kitcall.items.models import Item, ItemStatus

ItemFilter = dict[str, Any]

CHECKOUT = get_table(Checkout).c
ITEM = get_table(Item).c
LINE = get_table(CheckoutLine).c

LIKE_ESCAPE = "/"
INACTIVE_STATUSES = (ItemStatus.IN_REPAIR, ItemStatus.RETIRED)
WORKSPACE_ID = bindparam("workspace_id", type_=Uuid)

# No index holds an item's holder, so this goes through the open lines.
SELECT_HELD_ITEM_IDS = (
    select(LINE.item_id)
    .where(IS_OPEN_LINE, LINE.workspace_id == WORKSPACE_ID)
    .where(CHECKOUT.assignee_id == bindparam("holder_id"))
    .correlate(None)
)
CONDITIONS_BY_PARAMETER = {
    "workspace_id": ITEM.workspace_id == WORKSPACE_ID,
    "status": ITEM.status == bindparam("status"),
    "inactive_status": ITEM.inactive_status == bindparam("inactive_status"),
    "category": ITEM.category == bindparam("category"),
    "holder_id": ITEM.id.in_(SELECT_HELD_ITEM_IDS),
}


def escape_wildcards(text: str) -> str:
    return re.sub(rf"[%_{LIKE_ESCAPE}]", rf"{LIKE_ESCAPE}\g<0>", text)


def build_item_filter(
    workspace_id: UUID,
    query: str,
    *,
    status: ItemStatus | None = None,
    category: str = "",
    holder_id: UUID | None = None,
) -> ItemFilter:
    """An item matches `query` if its name, tag or serial contain every term."""
    terms = split_search_terms(query)
    parameters = {
        "workspace_id": workspace_id,
        "inactive_status" if status in INACTIVE_STATUSES else "status": status,
        "category": category,
        "holder_id": holder_id,
        **{f"term_{index}": f"%{escape_wildcards(term)}%" for index, term in enumerate(terms)},
    }
    return {name: value for name, value in parameters.items() if value}


def build_conditions(parameter_names: Iterable[str]) -> list[ColumnElement[bool]]:
    return [
        ITEM.search_text.like(bindparam(name), escape=LIKE_ESCAPE)
        if name.startswith("term_")
        else CONDITIONS_BY_PARAMETER[name]
        for name in parameter_names
    ]

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.errors import NotFoundError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.rows import bind_columns, get_table
from kitcall.items.bulk import IS_LISTED_ITEM, ITEMS
from kitcall.items.models import ItemEvent, ItemEventKind
from kitcall.items.schemas import ItemEventPublic
from kitcall.writes.transaction import Transaction

EVENTS = get_table(ItemEvent)
SHARED_COLUMN_NAMES = [
    name for name in ItemEvent.model_fields if name not in ("workspace_id", "item_id")
]
INSERT_EVENTS = insert(EVENTS).from_select(
    ["workspace_id", "item_id", *SHARED_COLUMN_NAMES],
    select(ITEMS.c.workspace_id, ITEMS.c.id)
    .add_columns(*bind_columns(EVENTS, SHARED_COLUMN_NAMES))
    .where(IS_LISTED_ITEM),
)


async def record_item_events(
    transaction: Transaction,
    item_ids: Sequence[UUID],
    kind: ItemEventKind,
    *,
    person_id: UUID | None = None,
    person_name: str | None = None,
    checkout_id: UUID | None = None,
    detail: str | None = None,
) -> None:
    """Add the same history entry to each existing item of `item_ids`."""
    if not item_ids:
        return
    await transaction.execute(
        INSERT_EVENTS,
        item_ids=item_ids,
        version=transaction.version,
        position=transaction.get_next_position(),
        kind=kind,
        occurred_at=transaction.occurred_at,
        actor_id=transaction.actor.id if transaction.actor else None,
        person_id=person_id,
        person_name=person_name,
        checkout_id=checkout_id,
        detail=detail,
    )


async def list_item_events(
    session: AsyncSession, workspace_id: UUID, item_id: UUID, page_request: PageRequest
) -> Page[ItemEventPublic]:
    """Return the item's history, newest first. A deleted item keeps its history."""
    statement = select(ItemEvent).where(
        ItemEvent.workspace_id == workspace_id, ItemEvent.item_id == item_id
    )
    page = await fetch_page(
        session,
        statement,
        ItemEventPublic,
        page_request,
        sort_fields=("version", "position"),
        descending=True,
    )
    # Every item has at least the entry of its creation.
    if not page.results and not page_request.cursor:
        raise NotFoundError("Item", item_id)
    return page

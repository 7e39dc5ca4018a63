from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import inspect, literal
from sqlmodel import col, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.errors import NotFoundError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.records import split_into_batches
from kitcall.items.models import Item, ItemEvent, ItemEventKind
from kitcall.items.schemas import ItemEventPublic
from kitcall.writes.transaction import Transaction

EVENT_COLUMNS = inspect(ItemEvent, raiseerr=True).columns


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
    shared_values = {
        "version": transaction.version,
        "position": transaction.get_next_position(),
        "kind": kind,
        "occurred_at": transaction.occurred_at,
        "actor_id": transaction.actor.id if transaction.actor else None,
        "person_id": person_id,
        "person_name": person_name,
        "checkout_id": checkout_id,
        "detail": detail,
    }
    literals = [literal(value, EVENT_COLUMNS[name].type) for name, value in shared_values.items()]
    for batch in split_into_batches(item_ids):
        rows = (
            select(Item.workspace_id, Item.id)
            .add_columns(*literals)
            .where(col(Item.workspace_id) == transaction.workspace.id, col(Item.id).in_(batch))
        )
        statement = insert(ItemEvent).from_select(["workspace_id", "item_id", *shared_values], rows)
        await transaction.session.exec(statement)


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

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.records import get_existing_ids
from kitcall.items.bulk import update_items
from kitcall.items.cases import check_case_accepts
from kitcall.items.contents import expand_cases
from kitcall.items.history import record_item_events
from kitcall.items.models import Item, ItemEventKind
from kitcall.kits.id_lists import parse_ids
from kitcall.stocktakes.models import Stocktake
from kitcall.stocktakes.schemas import StocktakeCreate, StocktakeMove, StocktakePublic
from kitcall.writes.transaction import Transaction


async def list_stocktakes(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[StocktakePublic]:
    statement = select(Stocktake).where(Stocktake.workspace_id == workspace_id)
    sort_fields = ("finished_at", "id")
    return await fetch_page(
        session, statement, StocktakePublic, page_request, sort_fields=sort_fields, descending=True
    )


async def create_stocktake(transaction: Transaction, request: StocktakeCreate) -> StocktakePublic:
    """Save a result, without the items that were deleted while the request was queued."""
    workspace_id = transaction.workspace.id
    existing_ids = await get_existing_ids(
        transaction.session, Item, workspace_id, request.get_item_ids()
    )

    def filter_ids(item_ids: list[UUID]) -> list[str]:
        return [str(item_id) for item_id in item_ids if item_id in existing_ids]

    stocktake = Stocktake(
        workspace_id=workspace_id,
        id=request.id,
        name=request.name,
        case_id=request.case_id,
        found_item_ids=filter_ids(request.found_item_ids),
        missing_item_ids=filter_ids(request.missing_item_ids),
        checked_out_item_ids=filter_ids(request.checked_out_item_ids),
        unexpected_item_ids=filter_ids(request.unexpected_item_ids),
        created_by=transaction.member.id,
        finished_at=transaction.occurred_at,
    )
    await transaction.insert_record(stocktake)
    return StocktakePublic.model_validate(stocktake)


async def move_items(
    transaction: Transaction, stocktake_id: UUID, request: StocktakeMove
) -> StocktakePublic:
    """Move unexpected items, with their contents, to where they were counted."""
    stocktake = await transaction.get_record_or_raise(Stocktake, stocktake_id)
    unmoved_ids = set(parse_ids({*stocktake.unexpected_item_ids} - {*stocktake.moved_item_ids}))
    session, workspace_id = transaction.session, transaction.workspace.id
    item_ids = await get_existing_ids(
        session, Item, workspace_id, unmoved_ids.intersection(request.item_ids)
    )

    location = stocktake.name
    if stocktake.case_id:
        case = await transaction.get_record_or_raise(Item, stocktake.case_id, field="caseId")
        await check_case_accepts(transaction, case, item_ids, field="itemIds")
        location = case.location

    moved_ids = await expand_cases(session, workspace_id, item_ids)
    outermost_ids = await find_outermost_ids(transaction, item_ids, moved_ids)
    await update_items(transaction, outermost_ids, parent_case_id=stocktake.case_id)
    await update_items(transaction, list(moved_ids), location=location)
    await record_item_events(
        transaction, list(moved_ids), ItemEventKind.MOVED, detail=stocktake.name
    )

    stocktake.moved_item_ids = [*stocktake.moved_item_ids, *sorted(map(str, item_ids))]
    transaction.save_record(stocktake)
    return StocktakePublic.model_validate(stocktake)


async def find_outermost_ids(
    transaction: Transaction, item_ids: Collection[UUID], moved_ids: Collection[UUID]
) -> list[UUID]:
    """Return those of `item_ids` whose case, if they have one, does not move with them."""
    statement = select(Item.id, Item.parent_case_id).where(
        Item.workspace_id == transaction.workspace.id, col(Item.id).in_(item_ids)
    )
    rows = await transaction.session.exec(statement)
    return [item_id for item_id, case_id in rows if case_id not in moved_ids]


async def delete_stocktake(transaction: Transaction, stocktake_id: UUID) -> None:
    await transaction.delete_record(await transaction.get_record_or_raise(Stocktake, stocktake_id))

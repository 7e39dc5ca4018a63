from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checkouts.models import Checkout
from kitcall.checkouts.open_lines import IS_OPEN_CHECKOUT
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.records import get_existing_ids
from kitcall.items.models import Item
from kitcall.kits.id_lists import (
    IdListChange,
    build_replacement,
    match_stored_id,
    merge_ids,
    parse_ids,
)
from kitcall.kits.models import Kit
from kitcall.kits.schemas import MAX_KIT_ITEM_COUNT, KitCreate, KitPublic, KitUpdate
from kitcall.shoots.assignments import delete_assignments
from kitcall.shoots.models import ShootKit
from kitcall.writes.transaction import Transaction


async def list_kits(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[KitPublic]:
    statement = select(Kit).where(Kit.workspace_id == workspace_id)
    return await fetch_page(session, statement, KitPublic, page_request, sort_fields=("name", "id"))


async def create_kit(transaction: Transaction, request: KitCreate) -> KitPublic:
    kit = Kit(workspace_id=transaction.workspace.id, id=request.id, name=request.name)
    await apply_item_change(transaction, kit, IdListChange(add=request.item_ids))
    await transaction.insert_record(kit)
    return KitPublic.model_validate(kit)


async def update_kit(transaction: Transaction, kit_id: UUID, request: KitUpdate) -> KitPublic:
    kit = await transaction.get_record_or_raise(Kit, kit_id)
    changes = request.get_changes()
    if (item_ids := changes.pop("item_ids", None)) is not None:
        change = build_replacement(parse_ids(kit.item_ids), item_ids)
        await apply_item_change(transaction, kit, change)
    kit.sqlmodel_update(changes)
    transaction.save_record(kit)
    return KitPublic.model_validate(kit)


async def change_kit_items(
    transaction: Transaction, kit_id: UUID, change: IdListChange
) -> KitPublic:
    """Change the kit's list. A pickup that is out keeps its own lines."""
    kit = await transaction.get_record_or_raise(Kit, kit_id)
    await apply_item_change(transaction, kit, change)
    transaction.save_record(kit)
    return KitPublic.model_validate(kit)


async def apply_item_change(transaction: Transaction, kit: Kit, change: IdListChange) -> None:
    existing_ids = await get_existing_ids(transaction.session, Item, kit.workspace_id, change.add)
    item_ids = merge_ids(
        parse_ids(kit.item_ids), change, existing_ids, max_count=MAX_KIT_ITEM_COUNT, field="itemIds"
    )
    kit.item_ids = [str(item_id) for item_id in item_ids]


async def delete_kit(transaction: Transaction, kit_id: UUID) -> None:
    """Delete the kit. What is out in its pickups stays out, as extra gear of those shoots."""
    kit = await transaction.get_record_or_raise(Kit, kit_id)
    select_pickups = select(Checkout).where(
        Checkout.workspace_id == kit.workspace_id, IS_OPEN_CHECKOUT, Checkout.kit_id == kit.id
    )
    for pickup in await transaction.session.exec(select_pickups):
        pickup.kit_id = None
        transaction.save_record(pickup)
    await delete_assignments(transaction, col(ShootKit.kit_id) == kit.id)
    await transaction.delete_record(kit)


async def remove_item_from_kits(transaction: Transaction, item_id: UUID) -> None:
    statement = select(Kit).where(
        Kit.workspace_id == transaction.workspace.id, match_stored_id(Kit.item_ids, item_id)
    )
    for kit in await transaction.session.exec(statement):
        kit.item_ids = [stored_id for stored_id in kit.item_ids if stored_id != str(item_id)]
        transaction.save_record(kit)

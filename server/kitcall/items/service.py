from uuid import UUID

from kitcall.core.clock import get_now
from kitcall.core.errors import ConflictError
from kitcall.items.cases import resolve_parent_case, unpack_case
from kitcall.items.code_index import index_item_codes, release_item_codes
from kitcall.items.history import record_item_events
from kitcall.items.models import Item, ItemEventKind, ItemStatus
from kitcall.items.schemas import ItemCreate, ItemPublic, ItemUpdate
from kitcall.items.search import build_search_fields
from kitcall.kits.service import remove_item_from_kits
from kitcall.notes.service import delete_item_notes
from kitcall.repairs.service import delete_item_tickets
from kitcall.writes.transaction import Transaction


async def create_item(transaction: Transaction, request: ItemCreate) -> ItemPublic:
    item = Item(
        workspace_id=transaction.workspace.id,
        updated_at=get_now(),
        **request.get_values(),
        **build_search_fields(request.name, request.asset_tag, request.serial),
    )
    await resolve_parent_case(transaction, item)
    await transaction.insert_record(item)
    await index_item_codes(transaction, item)
    await record_item_events(transaction, [item.id], ItemEventKind.CREATED)
    return ItemPublic.model_validate(item)


async def update_item(transaction: Transaction, item_id: UUID, request: ItemUpdate) -> ItemPublic:
    item = await transaction.get_record_or_raise(Item, item_id)
    previous = ItemPublic.model_validate(item)
    item.sqlmodel_update({**request.get_changes(), "updated_at": get_now()})
    item.sqlmodel_update(build_search_fields(item.name, item.asset_tag, item.serial))
    transaction.save_record(item)

    if item.asset_tag != previous.asset_tag:
        await index_item_codes(transaction, item)
    if item.parent_case_id != previous.parent_case_id:
        await resolve_parent_case(transaction, item)
    if previous.is_case and not item.is_case:
        await unpack_case(transaction, item)
    if item.location != previous.location:
        await record_item_events(transaction, [item.id], ItemEventKind.MOVED, detail=item.location)
    return ItemPublic.model_validate(item)


async def delete_item(transaction: Transaction, item_id: UUID) -> None:
    item = await transaction.get_record_or_raise(Item, item_id)
    if item.status is ItemStatus.CHECKED_OUT:
        raise ConflictError("item_checked_out", f"item {item_id} is checked out")
    await unpack_case(transaction, item)
    await record_item_events(transaction, [item.id], ItemEventKind.DELETED, detail=item.name)
    await remove_item_from_kits(transaction, item.id)
    await delete_item_notes(transaction, item.id)
    await delete_item_tickets(transaction, item.id)
    await release_item_codes(transaction, item)
    await transaction.delete_record(item)

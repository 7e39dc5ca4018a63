from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, insert, select

from kitcall.core.clock import get_now
from kitcall.core.errors import ConflictError
from kitcall.core.records import get_existing_ids
from kitcall.items.code_keys import normalize_code
from kitcall.items.history import record_item_events
from kitcall.items.models import Item, ItemCode, ItemEventKind
from kitcall.items.schemas import ItemCopiesCreate, ItemCopiesPublic, ItemCopy, ItemPublic
from kitcall.items.search import build_search_fields
from kitcall.writes.transaction import Transaction

# The fields that describe the product. The others identify or locate one unit.
COPIED_FIELDS = {
    "name",
    "category",
    "location",
    "photo_url",
    "is_case",
    "day_rate",
    "replacement_value",
    "weight_grams",
    "origin_country",
}


async def create_copies(
    transaction: Transaction, item_id: UUID, request: ItemCopiesCreate
) -> ItemCopiesPublic:
    """Create every copy or none."""
    source = await transaction.get_record_or_raise(Item, item_id)
    await check_ids_unused(transaction, request.copies)
    await claim_asset_tags(transaction, request.copies)
    items = [
        Item(
            workspace_id=source.workspace_id,
            updated_at=get_now(),
            **source.model_dump(include=COPIED_FIELDS),
            **copy.get_values(),
            **build_search_fields(source.name, copy.asset_tag, serial=None),
        )
        for copy in request.copies
    ]
    for item in items:
        transaction.save_record(item)
    await transaction.session.flush()
    await record_item_events(transaction, [item.id for item in items], ItemEventKind.CREATED)
    return ItemCopiesPublic(items=[ItemPublic.model_validate(item) for item in items])


async def check_ids_unused(transaction: Transaction, copies: Sequence[ItemCopy]) -> None:
    copy_ids = {copy.id for copy in copies}
    used_ids = await get_existing_ids(transaction.session, Item, transaction.workspace.id, copy_ids)
    if used_ids or len(copy_ids) < len(copies):
        raise ConflictError("id_already_used", "an id in copies is already used", field="copies")


async def claim_asset_tags(transaction: Transaction, copies: Sequence[ItemCopy]) -> None:
    workspace_id = transaction.workspace.id
    ids_by_key = {normalize_code(copy.asset_tag): copy.id for copy in copies}
    statement = select(ItemCode.key).where(
        ItemCode.workspace_id == workspace_id, col(ItemCode.key).in_(ids_by_key)
    )
    if len(ids_by_key) < len(copies) or (await transaction.session.exec(statement)).first():
        raise ConflictError("asset_tag_used", "asset tag already used", field="copies")
    rows = [
        {"workspace_id": workspace_id, "key": key, "item_id": copy_id}
        for key, copy_id in ids_by_key.items()
    ]
    await transaction.session.exec(insert(ItemCode), params=rows)

"""An item's extra codes and its NFC tag."""

from uuid import UUID

from sqlmodel import select

from kitcall.core.errors import ConflictError
from kitcall.items.bulk import save_item, update_items
from kitcall.items.code_index import index_item_codes
from kitcall.items.code_keys import normalize_code
from kitcall.items.models import Item
from kitcall.items.schemas import MAX_CODE_COUNT, ItemPublic
from kitcall.writes.transaction import Transaction


async def add_code(transaction: Transaction, item_id: UUID, code: str) -> ItemPublic:
    """Add `code`, unless it already identifies the item."""
    item = await transaction.get_record_or_raise(Item, item_id)
    if normalize_code(code) in map(normalize_code, [item.asset_tag, *item.codes]):
        return ItemPublic.model_validate(item)
    if len(item.codes) >= MAX_CODE_COUNT:
        message = f"item {item_id} already has {MAX_CODE_COUNT} codes"
        raise ConflictError("too_many_codes", message, field="code")
    return await set_codes(transaction, item, [*item.codes, code])


async def remove_code(transaction: Transaction, item_id: UUID, code: str) -> ItemPublic:
    item = await transaction.get_record_or_raise(Item, item_id)
    removed_key = normalize_code(code)
    codes = [item_code for item_code in item.codes if normalize_code(item_code) != removed_key]
    return await set_codes(transaction, item, codes)


async def set_codes(transaction: Transaction, item: Item, codes: list[str]) -> ItemPublic:
    public_item = save_item(transaction, item, codes=codes)
    await index_item_codes(transaction, item)
    return public_item


async def link_nfc_tag(transaction: Transaction, item_id: UUID, uid: str) -> ItemPublic:
    """Link the normalized `uid` to the item, in place of any earlier link of either."""
    item = await transaction.get_record_or_raise(Item, item_id)
    statement = select(Item.id).where(
        Item.workspace_id == item.workspace_id, Item.nfc_uid == uid, Item.id != item.id
    )
    previous_ids = (await transaction.session.exec(statement)).all()
    await update_items(transaction, previous_ids, nfc_uid=None)
    return save_item(transaction, item, nfc_uid=uid)


async def unlink_nfc_tag(transaction: Transaction, item_id: UUID) -> ItemPublic:
    item = await transaction.get_record_or_raise(Item, item_id)
    return save_item(transaction, item, nfc_uid=None)

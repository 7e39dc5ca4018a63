from sqlmodel import col, delete, insert, select

from kitcall.core.errors import ConflictError
from kitcall.items.code_keys import normalize_code
from kitcall.items.models import Item, ItemCode
from kitcall.writes.transaction import Transaction


async def index_item_codes(transaction: Transaction, item: Item) -> None:
    """Claim the item's tag and codes, and free those that it no longer has."""
    session, workspace_id = transaction.session, transaction.workspace.id
    tag_key = normalize_code(item.asset_tag)
    keys = {tag_key, *map(normalize_code, item.codes)}

    statement = select(ItemCode.key).where(
        ItemCode.workspace_id == workspace_id,
        col(ItemCode.key).in_(keys),
        ItemCode.item_id != item.id,
    )
    used_keys = set(await session.exec(statement))
    if tag_key in used_keys:
        raise ConflictError("asset_tag_used", "asset tag already used", field="assetTag")
    if used_keys:
        raise ConflictError("code_used", f"code {min(used_keys)} already used", field="codes")

    await release_item_codes(transaction, item)
    rows = [{"workspace_id": workspace_id, "key": key, "item_id": item.id} for key in keys]
    await session.exec(insert(ItemCode), params=rows)


async def release_item_codes(transaction: Transaction, item: Item) -> None:
    await transaction.session.exec(
        delete(ItemCode).where(
            col(ItemCode.workspace_id) == item.workspace_id, col(ItemCode.item_id) == item.id
        )
    )

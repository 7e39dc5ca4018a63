from uuid import UUID

from sqlmodel import col, select

from kitcall.core.errors import ConflictError
from kitcall.core.records import get_existing_ids
from kitcall.items.bulk import update_items
from kitcall.items.models import Item
from kitcall.items.schemas import CaseContentsChange
from kitcall.writes.transaction import Transaction


async def resolve_parent_case(transaction: Transaction, item: Item) -> None:
    """Check the item's new `parent_case_id`, and drop it if that case was deleted meanwhile."""
    case = await transaction.get_record(Item, item.parent_case_id)
    if case is None:
        item.parent_case_id = None
    else:
        await check_case_accepts(transaction, case, {item.id}, field="parentCaseId")


async def check_case_accepts(
    transaction: Transaction, case: Item, item_ids: set[UUID], *, field: str
) -> None:
    """Refuse a `case` that is not a case, or that is one of `item_ids` or inside one."""
    if not case.is_case:
        raise ConflictError("parent_not_case", f"item {case.id} is not a case", field=field)
    ancestor: Item | None = case
    while ancestor is not None:
        if ancestor.id in item_ids:
            message = f"{field} would put item {ancestor.id} inside itself"
            raise ConflictError("case_cycle", message, field=field)
        ancestor = await transaction.get_record(Item, ancestor.parent_case_id)


async def change_contents(
    transaction: Transaction, case_id: UUID, request: CaseContentsChange
) -> None:
    """Pack and unpack items. Deleted items, and removals that moved elsewhere, are skipped."""
    case = await transaction.get_record_or_raise(Item, case_id)
    if request.remove_item_ids:
        statement = select(Item.id).where(
            Item.workspace_id == case.workspace_id,
            Item.parent_case_id == case.id,
            col(Item.id).in_(request.remove_item_ids),
        )
        removed_ids = (await transaction.session.exec(statement)).all()
        await update_items(transaction, removed_ids, parent_case_id=None)
    if request.add_item_ids:
        added_ids = await get_existing_ids(
            transaction.session, Item, case.workspace_id, request.add_item_ids
        )
        await check_case_accepts(transaction, case, added_ids, field="addItemIds")
        await update_items(transaction, list(added_ids), parent_case_id=case.id)


async def unpack_case(transaction: Transaction, case: Item) -> None:
    """Move the contents of `case` to the case that holds it, or out of any case."""
    statement = select(Item.id).where(
        Item.workspace_id == case.workspace_id, Item.parent_case_id == case.id
    )
    child_ids = (await transaction.session.exec(statement)).all()
    await update_items(transaction, child_ids, parent_case_id=case.parent_case_id)

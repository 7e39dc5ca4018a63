from sqlmodel import select

from kitcall.core.errors import ConflictError
from kitcall.items.bulk import update_items
from kitcall.items.models import Item
from kitcall.writes.transaction import Transaction


async def check_parent_case(transaction: Transaction, item: Item) -> None:
    """Refuse a `parent_case_id` that is not a case, or that is inside `item`."""
    ancestor_id = item.parent_case_id
    while ancestor_id is not None:
        if ancestor_id == item.id:
            message = f"parentCaseId {item.parent_case_id} would put item {item.id} inside itself"
            raise ConflictError("case_cycle", message, field="parentCaseId")
        ancestor = await transaction.get_record_or_raise(Item, ancestor_id, field="parentCaseId")
        if not ancestor.is_case:
            message = f"parentCaseId {ancestor_id} is not a case"
            raise ConflictError("parent_not_case", message, field="parentCaseId")
        ancestor_id = ancestor.parent_case_id


async def unpack_case(transaction: Transaction, case: Item) -> None:
    """Move the contents of `case` to the case that holds it, or out of any case."""
    statement = select(Item.id).where(
        Item.workspace_id == case.workspace_id, Item.parent_case_id == case.id
    )
    child_ids = (await transaction.session.exec(statement)).all()
    await update_items(transaction, child_ids, parent_case_id=case.parent_case_id)

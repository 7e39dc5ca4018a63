"""Writes a plan's checkouts and kits, after its items."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import select

from kitcall.checkouts.schemas import MAX_LINE_COUNT, CheckoutCreate
from kitcall.checkouts.service import open_checkout
from kitcall.core.errors import InvalidInputError
from kitcall.core.text import fold_text
from kitcall.crew.models import OutsideCrew
from kitcall.imports.planned import Assignee, Plan
from kitcall.items.models import ItemEventKind
from kitcall.kits.id_lists import IdListChange
from kitcall.kits.models import Kit
from kitcall.kits.schemas import MAX_KIT_ITEM_COUNT
from kitcall.kits.service import apply_item_change
from kitcall.writes.transaction import Transaction


async def save_checkouts(transaction: Transaction, plan: Plan) -> None:
    """Open one checkout for each person and due date."""
    for crew, email in plan.new_crew.items():
        transaction.save_record(
            OutsideCrew(
                workspace_id=transaction.workspace.id, id=crew.id, name=crew.name, email=email
            )
        )

    item_ids_by_checkout: dict[tuple[Assignee, datetime | None], list[UUID]] = defaultdict(list)
    for item in plan.items.values():
        if item.assignee:
            item_ids_by_checkout[item.assignee, item.due_at].append(item.id)

    for (assignee, due_at), item_ids in item_ids_by_checkout.items():
        for start_index in range(0, len(item_ids), MAX_LINE_COUNT):
            request = CheckoutCreate(
                item_ids=item_ids[start_index : start_index + MAX_LINE_COUNT],
                assignee_id=assignee.id,
                assignee_type=assignee.type,
                due_at=due_at,
            )
            await open_checkout(transaction, request, request.item_ids, ItemEventKind.CHECKED_OUT)


async def save_kits(transaction: Transaction, plan: Plan) -> None:
    """Add each item to the kit that its row names, and create the kits that are missing."""
    kit_items = [item for item in plan.items.values() if item.new_kit_name]
    if not kit_items:
        return
    workspace_id = transaction.workspace.id
    stored_kits = await transaction.session.exec(
        select(Kit).where(Kit.workspace_id == workspace_id)
    )
    kits_by_name = {fold_text(kit.name): kit for kit in stored_kits}

    item_ids_by_name: dict[str, list[UUID]] = defaultdict(list)
    for item in kit_items:
        name = fold_text(item.new_kit_name)
        if name not in kits_by_name:
            kits_by_name[name] = Kit(workspace_id=workspace_id, id=uuid4(), name=item.new_kit_name)
        item_ids_by_name[name].append(item.id)

    for name, item_ids in item_ids_by_name.items():
        kit = kits_by_name[name]
        if len(kit.item_ids) + len(item_ids) > MAX_KIT_ITEM_COUNT:
            message = f"the kit “{kit.name}” would have more than {MAX_KIT_ITEM_COUNT:,} items"
            raise InvalidInputError("list_too_long", message)
        await apply_item_change(transaction, kit, IdListChange(add=item_ids))
        transaction.save_record(kit)

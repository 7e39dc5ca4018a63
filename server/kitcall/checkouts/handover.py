from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from kitcall.checkouts.lines import close_lines
from kitcall.checkouts.models import Checkout, LineStatus
from kitcall.checkouts.rejections import build_rejected_lines, load_item_states
from kitcall.checkouts.schemas import CheckoutResult, HandoverCreate
from kitcall.checkouts.service import open_checkout
from kitcall.crew.models import PersonType
from kitcall.items.models import Item, ItemEventKind, ItemStatus
from kitcall.notifications.models import NotificationKind, NotificationTarget
from kitcall.notifications.service import notify_member
from kitcall.writes.transaction import Transaction


async def hand_over_items(transaction: Transaction, request: HandoverCreate) -> CheckoutResult:
    """Move items from the expected holder to the assignee. An available item goes out too."""
    states = await load_item_states(transaction, request.item_ids)
    accepted_ids = {
        item_id
        for item_id, state in states.items()
        if state.status is ItemStatus.AVAILABLE or state.holder_id == request.expected_holder_id
    }
    item_ids_by_checkout_id: dict[UUID, list[UUID]] = defaultdict(list)
    for item_id in accepted_ids:
        if checkout_id := states[item_id].checkout_id:
            item_ids_by_checkout_id[checkout_id].append(item_id)

    member_item_ids = []
    for checkout_id, item_ids in item_ids_by_checkout_id.items():
        previous_checkout = await transaction.get_record_or_raise(Checkout, checkout_id)
        await close_lines(transaction, previous_checkout, item_ids, LineStatus.HANDED_OVER)
        if previous_checkout.assignee_type is PersonType.MEMBER:
            member_item_ids += item_ids
    if member_item_ids:
        await notify_previous_holder(transaction, request, member_item_ids)

    rejected_ids = [item_id for item_id in request.item_ids if item_id not in accepted_ids]
    return CheckoutResult(
        checkout=await open_checkout(
            transaction, request, sorted(accepted_ids), ItemEventKind.HANDED_OVER
        ),
        rejected_lines=await build_rejected_lines(transaction, rejected_ids, states),
    )


async def notify_previous_holder(
    transaction: Transaction, request: HandoverCreate, item_ids: Sequence[UUID]
) -> None:
    statement = (
        select(Item.name)
        .where(Item.workspace_id == transaction.workspace.id, col(Item.id).in_(item_ids))
        .order_by(Item.sort_name)
    )
    notify_member(
        transaction,
        request.expected_holder_id,
        NotificationKind.HANDOVER,
        target_type=NotificationTarget.CHECKOUT,
        target_id=request.id,
        text=", ".join(await transaction.session.exec(statement)),
    )

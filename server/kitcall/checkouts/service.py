from collections.abc import Sequence
from uuid import UUID

from kitcall.checkouts.lines import get_line_statuses, insert_lines
from kitcall.checkouts.models import Checkout, CheckoutState, LineStatus
from kitcall.checkouts.queries import build_public_checkout
from kitcall.checkouts.rejections import build_rejected_lines, load_item_states
from kitcall.checkouts.schemas import CheckoutCreate, CheckoutPublic, CheckoutResult, CheckoutUpdate
from kitcall.core.errors import ConflictError
from kitcall.crew.people import get_person_or_raise
from kitcall.items.bulk import update_items
from kitcall.items.history import record_item_events
from kitcall.items.models import ItemEventKind, ItemStatus
from kitcall.kits.models import Kit
from kitcall.shoots.kit_state import refresh_kit_state
from kitcall.shoots.models import Shoot
from kitcall.writes.transaction import Transaction


async def create_checkout(transaction: Transaction, request: CheckoutCreate) -> CheckoutResult:
    """Check out the available items. Each other item rejects only its own line."""
    states = await load_item_states(transaction, request.item_ids)
    available_ids = {id_ for id_, state in states.items() if state.status is ItemStatus.AVAILABLE}
    rejected_ids = [id_ for id_ in request.item_ids if id_ not in available_ids]
    return CheckoutResult(
        checkout=await open_checkout(
            transaction, request, sorted(available_ids), ItemEventKind.CHECKED_OUT
        ),
        rejected_lines=await build_rejected_lines(transaction, rejected_ids, states),
    )


async def open_checkout(
    transaction: Transaction,
    request: CheckoutCreate,
    item_ids: Sequence[UUID],
    event_kind: ItemEventKind,
) -> CheckoutPublic | None:
    """Give `item_ids`, which are on no open checkout, to the assignee. None if there are none."""
    assignee = await get_person_or_raise(
        transaction, request.assignee_type, request.assignee_id, field="assigneeId"
    )
    if not item_ids:
        return None

    # A shoot or kit that was deleted while the request was queued is dropped.
    shoot = await transaction.get_record(Shoot, request.shoot_id)
    kit = await transaction.get_record(Kit, request.kit_id) if shoot else None
    checkout = Checkout(
        workspace_id=transaction.workspace.id,
        id=request.id,
        assignee_id=request.assignee_id,
        assignee_type=request.assignee_type,
        shoot_id=shoot.id if shoot else None,
        kit_id=kit.id if kit else None,
        due_at=request.due_at,
        created_by=transaction.member.id,
        created_at=transaction.occurred_at,
        client_op_id=transaction.client_op_id,
    )
    await transaction.insert_record(checkout)
    await insert_lines(transaction, checkout, item_ids)
    await update_items(
        transaction,
        item_ids,
        status=ItemStatus.CHECKED_OUT,
        holder_id=checkout.assignee_id,
        holder_type=checkout.assignee_type,
        checkout_id=checkout.id,
    )
    await record_item_events(
        transaction,
        item_ids,
        event_kind,
        person_id=assignee.id,
        person_name=assignee.name,
        checkout_id=checkout.id,
        detail=shoot.name if shoot else None,
    )
    await refresh_kit_state(transaction, checkout.shoot_id, checkout.kit_id)
    return build_public_checkout(checkout, dict.fromkeys(item_ids, LineStatus.OUT))


async def update_checkout(
    transaction: Transaction, checkout_id: UUID, request: CheckoutUpdate
) -> CheckoutPublic:
    checkout = await transaction.get_record_or_raise(Checkout, checkout_id)
    if checkout.state is CheckoutState.CLOSED:
        raise ConflictError("checkout_closed", f"checkout {checkout_id} is closed")
    checkout.sqlmodel_update(request.get_changes())
    transaction.save_record(checkout)
    return build_public_checkout(checkout, await get_line_statuses(transaction, checkout))

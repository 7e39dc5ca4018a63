from uuid import UUID

from sqlmodel import col, update

from kitcall.checklists.runs import delete_shoot_runs
from kitcall.checkouts.models import Checkout, CheckoutState
from kitcall.comments.models import CommentParentType
from kitcall.comments.service import delete_thread
from kitcall.shoots.assignments import delete_assignments
from kitcall.shoots.models import Shoot, ShootKit
from kitcall.tasks.service import detach_shoot_tasks
from kitcall.writes.transaction import Transaction


async def delete_shoot(transaction: Transaction, shoot_id: UUID) -> None:
    """Delete the shoot with its comments and checklists. Its tasks and checkouts stay."""
    shoot = await transaction.get_record_or_raise(Shoot, shoot_id)
    await detach_checkouts(transaction, shoot)
    await detach_shoot_tasks(transaction, shoot.id)
    await delete_thread(transaction, CommentParentType.SHOOT, shoot.id)
    await delete_shoot_runs(transaction, shoot.id)
    await delete_assignments(transaction, col(ShootKit.shoot_id) == shoot.id)
    await transaction.delete_record(shoot)


async def detach_checkouts(transaction: Transaction, shoot: Shoot) -> None:
    result = await transaction.session.exec(
        update(Checkout)
        .where(col(Checkout.workspace_id) == shoot.workspace_id, col(Checkout.shoot_id) == shoot.id)
        .values(shoot_id=None)
        .returning(col(Checkout.id), col(Checkout.state))
    )
    # Replicas hold only open checkouts.
    open_ids = [checkout_id for checkout_id, state in result if state is not CheckoutState.CLOSED]
    transaction.mark_changed(Checkout, open_ids)

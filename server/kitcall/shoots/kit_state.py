from uuid import UUID

from sqlmodel import col, select

from kitcall.checkouts.models import Checkout, CheckoutState
from kitcall.shoots.models import KitState, ShootKit
from kitcall.writes.transaction import Transaction


async def refresh_kit_state(
    transaction: Transaction, shoot_id: UUID | None, kit_id: UUID | None
) -> None:
    """Derive the kit's state on the shoot from its pickups, if it is assigned to the shoot."""
    if shoot_id is None or kit_id is None:
        return
    session, workspace_id = transaction.session, transaction.workspace.id
    select_assignment = select(ShootKit).where(
        ShootKit.workspace_id == workspace_id,
        ShootKit.shoot_id == shoot_id,
        ShootKit.kit_id == kit_id,
    )
    assignment = (await session.exec(select_assignment)).first()
    if assignment is None:
        return

    select_states = select(col(Checkout.state)).where(
        Checkout.workspace_id == workspace_id,
        Checkout.shoot_id == shoot_id,
        Checkout.kit_id == kit_id,
    )
    assignment.state = derive_kit_state(set(await session.exec(select_states)))
    transaction.save_record(assignment)


def derive_kit_state(pickup_states: set[CheckoutState]) -> KitState:
    if not pickup_states:
        return KitState.READY
    return KitState.RETURNED if pickup_states == {CheckoutState.CLOSED} else KitState.PICKED_UP

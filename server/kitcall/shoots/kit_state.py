"""Kit states follow the pickups: the checkouts that name a kit."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select

from kitcall.checkouts.models import Checkout, CheckoutState
from kitcall.checkouts.open_lines import IS_OPEN_CHECKOUT
from kitcall.kits.models import Kit, KitState
from kitcall.shoots.models import ShootKit, derive_shoot_kit_id
from kitcall.writes.transaction import Transaction


async def refresh_kit_state(
    transaction: Transaction, shoot_id: UUID | None, kit_id: UUID | None
) -> None:
    """Update the kit and its assignment to the shoot, after one of its pickups opened or closed."""
    kit = await transaction.get_record(Kit, kit_id)
    if kit is None:
        return
    select_shoot_ids = select(Checkout.shoot_id).where(
        Checkout.workspace_id == kit.workspace_id, IS_OPEN_CHECKOUT, Checkout.kit_id == kit.id
    )
    open_shoot_ids = set(await transaction.session.exec(select_shoot_ids))
    kit.state = KitState.PICKED_UP if open_shoot_ids else KitState.RETURNED
    transaction.save_record(kit)

    if shoot_id is None:
        return
    if assignment := await transaction.get_record(ShootKit, derive_shoot_kit_id(shoot_id, kit.id)):
        assignment.state = KitState.PICKED_UP if shoot_id in open_shoot_ids else KitState.RETURNED
        transaction.save_record(assignment)


async def load_kit_states(
    transaction: Transaction, shoot_id: UUID, kit_ids: Collection[UUID]
) -> dict[UUID, KitState]:
    """Return each kit's state on the shoot. A kit can be picked up before it is assigned."""
    statement = select(Checkout.kit_id, col(Checkout.state)).where(
        Checkout.workspace_id == transaction.workspace.id,
        Checkout.shoot_id == shoot_id,
        col(Checkout.kit_id).in_(kit_ids),
    )
    pickup_states: dict[UUID | None, set[CheckoutState]] = defaultdict(set)
    for kit_id, state in await transaction.session.exec(statement):
        pickup_states[kit_id].add(state)
    return {kit_id: derive_kit_state(pickup_states[kit_id]) for kit_id in kit_ids}


def derive_kit_state(pickup_states: set[CheckoutState]) -> KitState:
    if not pickup_states:
        return KitState.READY
    return KitState.RETURNED if pickup_states == {CheckoutState.CLOSED} else KitState.PICKED_UP

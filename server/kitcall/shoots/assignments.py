"""The assignment of kits to shoots. No change here touches a checkout."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, update

from kitcall.core.records import get_existing_ids
from kitcall.kits.id_lists import IdListChange, merge_ids
from kitcall.kits.models import Kit, KitState
from kitcall.shoots.kit_state import load_kit_states
from kitcall.shoots.models import Shoot, ShootKit, derive_shoot_kit_id
from kitcall.shoots.queries import load_kit_ids
from kitcall.shoots.schemas import MAX_KIT_COUNT
from kitcall.writes.transaction import Transaction


async def apply_kit_change(transaction: Transaction, shoot: Shoot, change: IdListChange) -> None:
    current_ids = await load_kit_ids(transaction.session, shoot)
    existing_ids = await get_existing_ids(transaction.session, Kit, shoot.workspace_id, change.add)
    kit_ids = merge_ids(current_ids, change, existing_ids, max_count=MAX_KIT_COUNT, field="kitIds")
    if change.remove:
        await delete_assignments(
            transaction, col(ShootKit.shoot_id) == shoot.id, col(ShootKit.kit_id).in_(change.remove)
        )
    if added_ids := set(kit_ids).difference(current_ids):
        await insert_assignments(transaction, shoot, added_ids)


async def insert_assignments(
    transaction: Transaction, shoot: Shoot, kit_ids: Collection[UUID]
) -> None:
    states = await load_kit_states(transaction, shoot.id, kit_ids)
    for kit_id, state in states.items():
        transaction.save_record(
            ShootKit(
                workspace_id=shoot.workspace_id,
                id=derive_shoot_kit_id(shoot.id, kit_id),
                shoot_id=shoot.id,
                kit_id=kit_id,
                state=state,
            )
        )

    # A returned kit is ready for its next shoot.
    ready_ids = [kit_id for kit_id, state in states.items() if state is KitState.READY]
    result = await transaction.session.exec(
        update(Kit)
        .where(
            col(Kit.workspace_id) == shoot.workspace_id,
            col(Kit.id).in_(ready_ids),
            col(Kit.state) == KitState.RETURNED,
        )
        .values(state=KitState.READY)
        .returning(col(Kit.id))
    )
    transaction.mark_changed(Kit, result.scalars())


async def delete_assignments(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    result = await transaction.session.exec(
        delete(ShootKit)
        .where(col(ShootKit.workspace_id) == transaction.workspace.id, *conditions)
        .returning(col(ShootKit.id), col(ShootKit.shoot_id))
    )
    for assignment_id, shoot_id in result:
        transaction.mark_deleted(ShootKit, [assignment_id])
        transaction.mark_changed(Shoot, [shoot_id])

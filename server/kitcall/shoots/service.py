from uuid import UUID

from sqlmodel import select

from kitcall.core.errors import InvalidInputError
from kitcall.crew.people import get_active_person_ids
from kitcall.kits.id_lists import (
    IdListChange,
    build_replacement,
    match_stored_id,
    merge_ids,
    parse_ids,
)
from kitcall.shoots.assignments import apply_kit_change
from kitcall.shoots.models import Shoot
from kitcall.shoots.queries import load_kit_ids, load_public_shoot
from kitcall.shoots.schemas import MAX_CREW_COUNT, ShootCreate, ShootPublic, ShootUpdate
from kitcall.writes.transaction import Transaction


async def create_shoot(transaction: Transaction, request: ShootCreate) -> ShootPublic:
    shoot = Shoot(
        workspace_id=transaction.workspace.id,
        currency=request.currency or transaction.workspace.currency,
        **request.model_dump(by_alias=False, exclude={"currency", "crew_ids", "kit_ids"}),
    )
    check_date_order(shoot)
    await apply_crew_change(transaction, shoot, IdListChange(add=request.crew_ids))
    await transaction.insert_record(shoot)
    await apply_kit_change(transaction, shoot, IdListChange(add=request.kit_ids))
    return await load_public_shoot(transaction.session, shoot)


async def update_shoot(
    transaction: Transaction, shoot_id: UUID, request: ShootUpdate
) -> ShootPublic:
    shoot = await transaction.get_record_or_raise(Shoot, shoot_id)
    changes = request.get_changes()
    if (crew_ids := changes.pop("crew_ids", None)) is not None:
        change = build_replacement(parse_ids(shoot.crew_ids), crew_ids)
        await apply_crew_change(transaction, shoot, change)
    if (kit_ids := changes.pop("kit_ids", None)) is not None:
        change = build_replacement(await load_kit_ids(transaction.session, shoot), kit_ids)
        await apply_kit_change(transaction, shoot, change)
    shoot.sqlmodel_update(changes)
    check_date_order(shoot)
    transaction.save_record(shoot)
    return await load_public_shoot(transaction.session, shoot)


def check_date_order(shoot: Shoot) -> None:
    if shoot.end < shoot.start:
        message = f"end {shoot.end} is before start {shoot.start}"
        raise InvalidInputError("end_before_start", message, field="end")


async def change_shoot_kits(
    transaction: Transaction, shoot_id: UUID, change: IdListChange
) -> ShootPublic:
    shoot = await transaction.get_record_or_raise(Shoot, shoot_id)
    await apply_kit_change(transaction, shoot, change)
    transaction.save_record(shoot)
    return await load_public_shoot(transaction.session, shoot)


async def change_shoot_crew(
    transaction: Transaction, shoot_id: UUID, change: IdListChange
) -> ShootPublic:
    shoot = await transaction.get_record_or_raise(Shoot, shoot_id)
    await apply_crew_change(transaction, shoot, change)
    transaction.save_record(shoot)
    return await load_public_shoot(transaction.session, shoot)


async def apply_crew_change(transaction: Transaction, shoot: Shoot, change: IdListChange) -> None:
    existing_ids = await get_active_person_ids(transaction.session, shoot.workspace_id, change.add)
    crew_ids = merge_ids(
        parse_ids(shoot.crew_ids), change, existing_ids, max_count=MAX_CREW_COUNT, field="crewIds"
    )
    shoot.crew_ids = [str(person_id) for person_id in crew_ids]


async def remove_person_from_shoots(transaction: Transaction, person_id: UUID) -> None:
    statement = select(Shoot).where(
        Shoot.workspace_id == transaction.workspace.id, match_stored_id(Shoot.crew_ids, person_id)
    )
    for shoot in await transaction.session.exec(statement):
        shoot.crew_ids = [stored_id for stored_id in shoot.crew_ids if stored_id != str(person_id)]
        transaction.save_record(shoot)

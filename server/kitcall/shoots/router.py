from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.fields import CalendarDate
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.kits.id_lists import IdListChange
from kitcall.shoots import deletion, extra_gear, queries, service
from kitcall.shoots.models import Shoot
from kitcall.shoots.schemas import (
    ExtraGear,
    ExtraGearReturn,
    ExtraGearReturnResult,
    ShootCreate,
    ShootPublic,
    ShootUpdate,
)
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["shoots"])


@router.get("/shoots")
async def list_shoots(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    first_day: Annotated[CalendarDate | None, Query(alias="from")] = None,
    last_day: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> Page[ShootPublic]:
    """List the shoots that have a day between `from` and `to`, inclusive, by start."""
    return await queries.list_shoots(
        session, caller.workspace.id, page_request, first_day=first_day, last_day=last_day
    )


@router.post("/shoots", status_code=201, response_model=ShootPublic)
async def create_shoot(body: ShootCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_shoot(transaction, body))


@router.get("/shoots/{shoot_id}")
async def get_shoot(shoot_id: UUID, caller: CallerDep, session: SessionDep) -> ShootPublic:
    shoot = await get_record_or_raise(session, Shoot, caller.workspace.id, shoot_id)
    return await queries.load_public_shoot(session, shoot)


@router.put("/shoots/{shoot_id}", response_model=ShootPublic)
async def update_shoot(shoot_id: UUID, body: ShootUpdate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.update_shoot(transaction, shoot_id, body))


@router.delete("/shoots/{shoot_id}", status_code=204)
async def delete_shoot(shoot_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: deletion.delete_shoot(transaction, shoot_id))


@router.post("/shoots/{shoot_id}/crew", response_model=ShootPublic)
async def change_shoot_crew(shoot_id: UUID, body: IdListChange, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: service.change_shoot_crew(transaction, shoot_id, body)
    )


@router.post("/shoots/{shoot_id}/kits", response_model=ShootPublic)
async def change_shoot_kits(shoot_id: UUID, body: IdListChange, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: service.change_shoot_kits(transaction, shoot_id, body)
    )


@router.get("/shoots/{shoot_id}/extra-gear")
async def get_extra_gear(shoot_id: UUID, caller: CallerDep, session: SessionDep) -> ExtraGear:
    shoot = await get_record_or_raise(session, Shoot, caller.workspace.id, shoot_id)
    return await extra_gear.load_extra_gear(session, shoot)


@router.post("/shoots/{shoot_id}/extra-gear/return", response_model=ExtraGearReturnResult)
async def return_extra_gear(shoot_id: UUID, body: ExtraGearReturn, writer: WriterDep) -> Response:
    """The body has the form of the response of GET /shoots/{id}/extra-gear."""
    return await writer.run(
        lambda transaction: extra_gear.return_extra_gear(transaction, shoot_id, body)
    )

from uuid import UUID

from fastapi import APIRouter, Response

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.parcels import service
from kitcall.parcels.models import Parcel
from kitcall.parcels.schemas import ParcelCreate, ParcelPublic, ParcelUpdate
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["parcels"], dependencies=ADMIN_ONLY)


@router.get("/parcels")
async def list_parcels(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[ParcelPublic]:
    """Newest first."""
    return await service.list_parcels(session, caller.workspace.id, page_request)


@router.post("/parcels", status_code=201, response_model=ParcelPublic)
async def create_parcel(body: ParcelCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_parcel(transaction, body))


@router.get("/parcels/{parcel_id}")
async def get_parcel(parcel_id: UUID, caller: CallerDep, session: SessionDep) -> ParcelPublic:
    parcel = await get_record_or_raise(session, Parcel, caller.workspace.id, parcel_id)
    return ParcelPublic.model_validate(parcel)


@router.put("/parcels/{parcel_id}", response_model=ParcelPublic)
async def update_parcel(parcel_id: UUID, body: ParcelUpdate, writer: WriterDep) -> Response:
    """A change of `status` sends one mail to `notifyEmail`."""
    return await writer.run(lambda transaction: service.update_parcel(transaction, parcel_id, body))


@router.delete("/parcels/{parcel_id}", status_code=204)
async def delete_parcel(parcel_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_parcel(transaction, parcel_id))

from uuid import UUID

from fastapi import APIRouter, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.kits import service
from kitcall.kits.id_lists import IdListChange
from kitcall.kits.models import Kit
from kitcall.kits.schemas import KitCreate, KitPublic, KitUpdate
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["kits"])


@router.get("/kits")
async def list_kits(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[KitPublic]:
    return await service.list_kits(session, caller.workspace.id, page_request)


@router.post("/kits", status_code=201, response_model=KitPublic)
async def create_kit(body: KitCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_kit(transaction, body))


@router.get("/kits/{kit_id}")
async def get_kit(kit_id: UUID, caller: CallerDep, session: SessionDep) -> KitPublic:
    kit = await get_record_or_raise(session, Kit, caller.workspace.id, kit_id)
    return KitPublic.model_validate(kit)


@router.put("/kits/{kit_id}", response_model=KitPublic)
async def update_kit(kit_id: UUID, body: KitUpdate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.update_kit(transaction, kit_id, body))


@router.delete("/kits/{kit_id}", status_code=204)
async def delete_kit(kit_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_kit(transaction, kit_id))


@router.post("/kits/{kit_id}/items", response_model=KitPublic)
async def change_kit_items(kit_id: UUID, body: IdListChange, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.change_kit_items(transaction, kit_id, body))

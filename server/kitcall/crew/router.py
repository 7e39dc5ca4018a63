from uuid import UUID

from fastapi import APIRouter, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.crew import service
from kitcall.crew.schemas import OutsideCrewCreate, OutsideCrewPublic, OutsideCrewUpdate
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["crew"])


@router.get("/outside-crew")
async def list_outside_crew(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[OutsideCrewPublic]:
    return await service.list_outside_crew(session, caller.workspace.id, page_request)


@router.post("/outside-crew", status_code=201, response_model=OutsideCrewPublic)
async def create_outside_crew(body: OutsideCrewCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_outside_crew(transaction, body))


@router.put("/outside-crew/{crew_id}", response_model=OutsideCrewPublic)
async def update_outside_crew(
    crew_id: UUID, body: OutsideCrewUpdate, writer: WriterDep
) -> Response:
    return await writer.run(
        lambda transaction: service.update_outside_crew(transaction, crew_id, body)
    )

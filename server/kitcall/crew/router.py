from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.fields import SearchQuery
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.crew import search, service
from kitcall.crew.models import OutsideCrew
from kitcall.crew.schemas import (
    OutsideCrewCreate,
    OutsideCrewPublic,
    OutsideCrewUpdate,
    PersonPublic,
)
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["crew"])


@router.get("/crew")
async def search_crew(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    query: Annotated[SearchQuery, Query()] = "",
) -> Page[PersonPublic]:
    """Search members and outside crew by name, role, job title or company."""
    return await search.search_people(session, caller.workspace.id, page_request, query=query)


@router.get("/outside-crew")
async def list_outside_crew(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[OutsideCrewPublic]:
    return await service.list_outside_crew(session, caller.workspace.id, page_request)


@router.post("/outside-crew", status_code=201, response_model=OutsideCrewPublic)
async def create_outside_crew(body: OutsideCrewCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_outside_crew(transaction, body))


@router.get("/outside-crew/{crew_id}")
async def get_outside_crew(
    crew_id: UUID, caller: CallerDep, session: SessionDep
) -> OutsideCrewPublic:
    person = await get_record_or_raise(session, OutsideCrew, caller.workspace.id, crew_id)
    return OutsideCrewPublic.model_validate(person)


@router.put("/outside-crew/{crew_id}", response_model=OutsideCrewPublic)
async def update_outside_crew(
    crew_id: UUID, body: OutsideCrewUpdate, writer: WriterDep
) -> Response:
    return await writer.run(
        lambda transaction: service.update_outside_crew(transaction, crew_id, body)
    )


@router.delete("/outside-crew/{crew_id}", status_code=204)
async def delete_outside_crew(crew_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_outside_crew(transaction, crew_id))

from uuid import UUID

from fastapi import APIRouter, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.notes import service
from kitcall.notes.schemas import GearNoteCreate, GearNotePublic
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["notes"])


@router.get("/items/{item_id}/notes")
async def list_notes(
    item_id: UUID, caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[GearNotePublic]:
    return await service.list_notes(session, caller.workspace.id, item_id, page_request)


@router.post("/items/{item_id}/notes", status_code=201, response_model=GearNotePublic)
async def create_note(item_id: UUID, body: GearNoteCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_note(transaction, item_id, body))


@router.delete("/notes/{note_id}", status_code=204)
async def delete_note(note_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_note(transaction, note_id))

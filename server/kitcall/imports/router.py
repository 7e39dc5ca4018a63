from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.core.records import get_record_or_raise
from kitcall.imports import service
from kitcall.imports.models import InventoryImport
from kitcall.imports.schemas import ImportOptions, ImportPreview, ImportPublic, TextEncoding
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["imports"], dependencies=ADMIN_ONLY)


@router.post("/imports", status_code=201)
async def upload_import(
    file: UploadFile,
    caller: CallerDep,
    session: SessionDep,
    context: ContextDep,
    encoding: Annotated[TextEncoding | None, Form()] = None,
    sheet_name: Annotated[str | None, Form(alias="sheetName", max_length=200)] = None,
) -> ImportPreview:
    """Upload a CSV or XLSX file of at most 20 MB and 50,000 rows. No item changes yet."""
    return await service.upload_file(
        context.settings, session, caller, file, encoding=encoding, sheet_name=sheet_name
    )


@router.post("/imports/{import_id}/preview")
async def preview_import(
    import_id: UUID,
    body: ImportOptions,
    caller: CallerDep,
    session: SessionDep,
    context: ContextDep,
) -> ImportPreview:
    record = await get_record_or_raise(session, InventoryImport, caller.workspace.id, import_id)
    return await service.preview_import(context.settings, session, caller.workspace, record, body)


@router.post("/imports/{import_id}/commit", status_code=202, response_model=ImportPublic)
async def commit_import(import_id: UUID, body: ImportOptions, writer: WriterDep) -> Response:
    """Start the import, which saves all rows or none. It fails if a question is unanswered."""
    return await writer.run(lambda transaction: service.start_import(transaction, import_id, body))


@router.get("/imports/{import_id}")
async def get_import(
    import_id: UUID, caller: CallerDep, session: SessionDep, context: ContextDep
) -> ImportPublic:
    record = await get_record_or_raise(session, InventoryImport, caller.workspace.id, import_id)
    return await service.describe_import(context.settings, record)

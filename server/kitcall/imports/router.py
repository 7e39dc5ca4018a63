from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.core.fields import NO_NUL_PATTERN
from kitcall.core.records import get_record_or_raise
from kitcall.imports import service
from kitcall.imports.models import InventoryImport, TextEncoding
from kitcall.imports.schemas import ImportOptions, ImportPublic, PreviewRequestPublic
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["imports"], dependencies=ADMIN_ONLY)


@router.post("/imports", status_code=201)
async def upload_import(
    file: UploadFile,
    caller: CallerDep,
    session: SessionDep,
    context: ContextDep,
    encoding: Annotated[TextEncoding | None, Form()] = None,
    sheet_name: Annotated[
        str | None, Form(alias="sheetName", max_length=200, pattern=NO_NUL_PATTERN)
    ] = None,
) -> ImportPublic:
    """Store a CSV or XLSX file of at most 20 MB and 50,000 rows. A preview checks its content."""
    return await service.upload_file(
        context.settings, session, caller, file, encoding=encoding, sheet_name=sheet_name
    )


@router.post("/imports/{import_id}/previews", status_code=202)
async def request_import_preview(
    import_id: UUID,
    body: ImportOptions,
    caller: CallerDep,
    session: SessionDep,
    context: ContextDep,
) -> PreviewRequestPublic:
    """Ask the worker what the import would change. This discards the import's earlier previews."""
    record = await get_record_or_raise(session, InventoryImport, caller.workspace.id, import_id)
    return await service.request_preview(context, session, record, body)


@router.get("/imports/{import_id}/previews/{preview_id}")
async def get_import_preview(
    import_id: UUID, preview_id: UUID, caller: CallerDep, session: SessionDep
) -> PreviewRequestPublic:
    """Poll while the state is `pending`, which it is for at most 3 minutes."""
    return await service.get_preview_request(session, caller.workspace.id, import_id, preview_id)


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

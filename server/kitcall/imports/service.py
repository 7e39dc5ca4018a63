"""The API's part of an import. It never reads the file: that takes too much memory."""

from asyncio import to_thread
from datetime import timedelta
from uuid import UUID

from fastapi import UploadFile
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.callers import Caller
from kitcall.core.body_limit import MEBIBYTE
from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.core.error_handlers import ErrorResponse
from kitcall.core.errors import ConflictError, NotFoundError, TooLargeError
from kitcall.core.records import get_record_or_raise
from kitcall.core.settings import Settings
from kitcall.imports import storage
from kitcall.imports.models import (
    ImportState,
    InventoryImport,
    PreviewRequest,
    PreviewState,
    TextEncoding,
)
from kitcall.imports.schemas import ImportCounts, ImportOptions, ImportPublic, PreviewRequestPublic
from kitcall.writes.transaction import Transaction

MAX_FILE_BYTES = 20 * MEBIBYTE
MAX_FILE_NAME_LENGTH = 200
# It also ends the retries of a file whose preview kills the worker.
PREVIEW_TIMEOUT = timedelta(minutes=3)
PREVIEW_JOB_NAME = "build_import_previews"
RUN_JOB_NAME = "run_imports"


async def upload_file(
    settings: Settings,
    session: AsyncSession,
    caller: Caller,
    file: UploadFile,
    *,
    encoding: TextEncoding | None,
    sheet_name: str | None,
) -> ImportPublic:
    """Store the file as a draft. It is not synced, so it needs no workspace write."""
    if (file.size or 0) > MAX_FILE_BYTES:
        message = f"the file exceeds {MAX_FILE_BYTES} bytes"
        raise TooLargeError("file_too_large", message, field="file")
    record = InventoryImport(
        workspace_id=caller.workspace.id,
        file_name=(file.filename or "").replace("\x00", "")[:MAX_FILE_NAME_LENGTH],
        encoding=encoding,
        sheet_name=sheet_name,
        created_by=caller.member.id,
        created_at=get_now(),
    )
    await to_thread(storage.write_upload, storage.get_import_directory(settings, record), file.file)
    session.add(record)
    await session.commit()
    return build_public_import(record, progress_percent=0)


async def request_preview(
    context: AppContext, session: AsyncSession, record: InventoryImport, options: ImportOptions
) -> PreviewRequestPublic:
    await delete_preview_requests(session, record)
    request = PreviewRequest(
        workspace_id=record.workspace_id,
        import_id=record.id,
        options=options.model_dump(mode="json"),
        created_at=get_now(),
    )
    session.add(request)
    await session.commit()
    context.jobs.enqueue_job(PREVIEW_JOB_NAME)
    return build_public_request(request)


async def delete_preview_requests(session: AsyncSession, record: InventoryImport) -> None:
    """Delete the import's requests, except for one that a worker has locked."""
    is_in_workspace = col(PreviewRequest.workspace_id) == record.workspace_id
    unlocked_ids = (
        select(PreviewRequest.id)
        .where(is_in_workspace, PreviewRequest.import_id == record.id)
        .with_for_update(skip_locked=True)
    )
    await session.exec(
        delete(PreviewRequest).where(is_in_workspace, col(PreviewRequest.id).in_(unlocked_ids))
    )


async def get_preview_request(
    session: AsyncSession, workspace_id: UUID, import_id: UUID, preview_id: UUID
) -> PreviewRequestPublic:
    request = await get_record_or_raise(session, PreviewRequest, workspace_id, preview_id)
    if request.import_id != import_id:
        raise NotFoundError(PreviewRequest.__name__, preview_id)
    return build_public_request(request)


def build_public_request(request: PreviewRequest) -> PreviewRequestPublic:
    if request.state is PreviewState.PENDING and request.created_at < get_now() - PREVIEW_TIMEOUT:
        message = f"no worker built the preview in {PREVIEW_TIMEOUT.total_seconds():.0f} seconds"
        error = ErrorResponse(code="preview_timeout", message=message)
        return PreviewRequestPublic(
            id=request.id, state=PreviewState.FAILED, preview=None, error=error
        )
    return PreviewRequestPublic.model_validate(request)


async def start_import(
    transaction: Transaction, import_id: UUID, options: ImportOptions
) -> ImportPublic:
    record = await transaction.get_record_or_raise(InventoryImport, import_id)
    if record.state in (ImportState.RUNNING, ImportState.SUCCEEDED):
        raise ConflictError("import_already_started", f"import {import_id} is {record.state}")
    record.state = ImportState.RUNNING
    record.options = options.model_dump(mode="json")
    record.error_message = None
    transaction.job_names.add(RUN_JOB_NAME)
    return build_public_import(record, progress_percent=0)


async def describe_import(settings: Settings, record: InventoryImport) -> ImportPublic:
    percent = 100 if record.state is ImportState.SUCCEEDED else 0
    if record.state is ImportState.RUNNING:
        directory = storage.get_import_directory(settings, record)
        percent = await to_thread(storage.read_progress, directory)
    return build_public_import(record, progress_percent=percent)


def build_public_import(record: InventoryImport, *, progress_percent: int) -> ImportPublic:
    return ImportPublic(
        id=record.id,
        file_name=record.file_name,
        state=record.state,
        progress_percent=progress_percent,
        counts=ImportCounts.model_validate(record.counts) if record.counts else None,
        error_message=record.error_message,
    )

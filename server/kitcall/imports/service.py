"""The API's part of an import. Reading and planning run in threads, outside the workspace lock."""

from asyncio import to_thread
from uuid import UUID

from fastapi import UploadFile
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.callers import Caller
from kitcall.accounts.models import Workspace
from kitcall.core.body_limit import MEBIBYTE
from kitcall.core.clock import get_now
from kitcall.core.errors import ConflictError, InvalidInputError, TooLargeError
from kitcall.core.settings import Settings
from kitcall.imports import storage
from kitcall.imports.inventory import load_inventory
from kitcall.imports.models import ImportState, InventoryImport
from kitcall.imports.preview import build_preview
from kitcall.imports.readers import read_table
from kitcall.imports.rows import ParsedSheet, parse_sheet
from kitcall.imports.schemas import (
    ImportCounts,
    ImportOptions,
    ImportPreview,
    ImportPublic,
    TextEncoding,
)
from kitcall.imports.table import Table, build_sheet
from kitcall.writes.transaction import Transaction

MAX_FILE_BYTES = 20 * MEBIBYTE
MAX_FILE_NAME_LENGTH = 200
RUN_JOB_NAME = "run_imports"


async def upload_file(
    settings: Settings,
    session: AsyncSession,
    caller: Caller,
    file: UploadFile,
    *,
    encoding: TextEncoding | None,
    sheet_name: str | None,
) -> ImportPreview:
    """Store the file's cells as a draft. It is not synced, so it needs no workspace write."""
    if (file.size or 0) > MAX_FILE_BYTES:
        message = f"the file exceeds {MAX_FILE_BYTES} bytes"
        raise TooLargeError("file_too_large", message, field="file")
    await release_connection(session)
    table = await to_thread(read_table, await file.read(), encoding=encoding, sheet_name=sheet_name)

    record = InventoryImport(
        workspace_id=caller.workspace.id,
        file_name=(file.filename or "").replace("\x00", "")[:MAX_FILE_NAME_LENGTH],
        created_by=caller.member.id,
        created_at=get_now(),
    )
    preview = await preview_table(session, caller.workspace, record, table, ImportOptions())
    await to_thread(storage.write_table, storage.get_import_directory(settings, record), table)
    session.add(record)
    await session.commit()
    return preview


async def release_connection(session: AsyncSession) -> None:
    """End the read transaction, so that slow work in a thread holds no pooled connection."""
    await session.commit()


async def preview_import(
    settings: Settings,
    session: AsyncSession,
    workspace: Workspace,
    record: InventoryImport,
    options: ImportOptions,
) -> ImportPreview:
    await release_connection(session)
    table = await to_thread(storage.load_table, storage.get_import_directory(settings, record))
    return await preview_table(session, workspace, record, table, options)


async def preview_table(
    session: AsyncSession,
    workspace: Workspace,
    record: InventoryImport,
    table: Table,
    options: ImportOptions,
) -> ImportPreview:
    sheet = await to_thread(build_sheet, table, options.header_row_number)
    parsed = await to_thread(parse_sheet, sheet, options, workspace)
    inventory = await load_inventory(session, workspace.id, parsed.rows)
    await release_connection(session)
    return await to_thread(build_preview, record, table, sheet, parsed, inventory)


def load_answered_sheet(
    settings: Settings, workspace: Workspace, record: InventoryImport, options: ImportOptions
) -> ParsedSheet:
    """Parse the stored file, and refuse it while a question is open. This blocks."""
    table = storage.load_table(storage.get_import_directory(settings, record))
    parsed = parse_sheet(build_sheet(table, options.header_row_number), options, workspace)
    for question in parsed.questions:
        if not question.is_answered:
            message = (
                f"row {question.row_number}: {question.value!r} needs {question.kind} to be set"
            )
            raise InvalidInputError("question_unanswered", message)
    return parsed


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

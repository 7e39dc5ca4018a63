"""An import's files, which the API processes and the worker share. Every function blocks."""

import json
import os
import shutil
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from kitcall.core.errors import GoneError
from kitcall.core.settings import Settings
from kitcall.imports.models import InventoryImport
from kitcall.imports.table import Table

UPLOAD_FILE_NAME = "upload"
# The upload's cells, which load many times faster than a workbook.
TABLE_FILE_NAME = "table.json"
# The import's own transaction is invisible until it commits, so progress is not a column.
PROGRESS_FILE_NAME = "progress"


def get_import_directory(settings: Settings, record: InventoryImport) -> Path:
    return settings.storage_directory / str(record.workspace_id) / "imports" / str(record.id)


def write_upload(directory: Path, upload: BinaryIO) -> None:
    directory.mkdir(parents=True)
    with (directory / UPLOAD_FILE_NAME).open("wb") as file:
        shutil.copyfileobj(upload, file)
        # A CSV file that a crash cut short would still import, without its last rows.
        file.flush()
        os.fsync(file.fileno())


def read_upload(directory: Path) -> bytes:
    try:
        return (directory / UPLOAD_FILE_NAME).read_bytes()
    except FileNotFoundError as error:
        raise GoneError("import_expired", "the uploaded file is no longer stored") from error


def write_table(directory: Path, table: Table) -> None:
    replace_text(directory / TABLE_FILE_NAME, json.dumps(vars(table)))


def load_table(directory: Path) -> Table | None:
    try:
        return Table(**json.loads((directory / TABLE_FILE_NAME).read_text()))
    except FileNotFoundError:
        return None


def write_progress(directory: Path, percent: int) -> None:
    replace_text(directory / PROGRESS_FILE_NAME, str(percent))


def read_progress(directory: Path) -> int:
    try:
        return int((directory / PROGRESS_FILE_NAME).read_text())
    except FileNotFoundError:
        return 0


def replace_text(path: Path, text: str) -> None:
    """Write `path` atomically, because other processes read it."""
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    temporary_path.write_text(text)
    temporary_path.replace(path)


def remove_import_directory(directory: Path) -> None:
    shutil.rmtree(directory, ignore_errors=True)

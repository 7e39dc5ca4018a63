"""An import's files, which the API processes and the worker share. Every function blocks."""

import json
import shutil
from pathlib import Path

from kitcall.core.errors import GoneError
from kitcall.core.settings import Settings
from kitcall.imports.models import InventoryImport
from kitcall.imports.table import Table

TABLE_FILE_NAME = "table.json"
# The import's own transaction is invisible until it commits, so progress is not a column.
PROGRESS_FILE_NAME = "progress"


def get_import_directory(settings: Settings, record: InventoryImport) -> Path:
    return settings.storage_directory / str(record.workspace_id) / "imports" / str(record.id)


def write_table(directory: Path, table: Table) -> None:
    directory.mkdir(parents=True)
    (directory / TABLE_FILE_NAME).write_text(json.dumps(vars(table)))


def load_table(directory: Path) -> Table:
    try:
        return Table(**json.loads((directory / TABLE_FILE_NAME).read_text()))
    except FileNotFoundError as error:
        raise GoneError("import_expired", "the uploaded file is no longer stored") from error


def write_progress(directory: Path, percent: int) -> None:
    temporary_path = directory / f"{PROGRESS_FILE_NAME}.tmp"
    temporary_path.write_text(str(percent))
    temporary_path.replace(directory / PROGRESS_FILE_NAME)


def read_progress(directory: Path) -> int:
    try:
        return int((directory / PROGRESS_FILE_NAME).read_text())
    except FileNotFoundError:
        return 0


def remove_import_directory(directory: Path) -> None:
    shutil.rmtree(directory, ignore_errors=True)

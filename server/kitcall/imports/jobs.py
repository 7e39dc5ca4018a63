from asyncio import to_thread
from datetime import timedelta

from sqlmodel import select

from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.imports import storage
from kitcall.imports.commit_job import run_imports
from kitcall.imports.models import ImportState, InventoryImport
from kitcall.imports.preview_job import build_import_previews
from kitcall.imports.service import PREVIEW_JOB_NAME, RUN_JOB_NAME
from kitcall.jobs.definition import Job

RETENTION = timedelta(days=1)


async def delete_expired_imports(context: AppContext) -> None:
    statement = select(InventoryImport).where(
        InventoryImport.state != ImportState.RUNNING,
        InventoryImport.created_at < get_now() - RETENTION,
    )
    async with context.open_session() as session:
        for record in await session.exec(statement.with_for_update(skip_locked=True)):
            directory = storage.get_import_directory(context.settings, record)
            await to_thread(storage.remove_import_directory, directory)
            await session.delete(record)
        await session.commit()


JOBS = [
    Job(PREVIEW_JOB_NAME, build_import_previews, timedelta(seconds=30)),
    Job(RUN_JOB_NAME, run_imports, timedelta(seconds=30)),
    Job("delete_expired_imports", delete_expired_imports, timedelta(hours=1)),
]

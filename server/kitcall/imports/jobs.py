import logging
from asyncio import to_thread
from datetime import timedelta

from sqlalchemy.exc import OperationalError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.core.errors import ApiError
from kitcall.imports import storage
from kitcall.imports.inventory import load_inventory
from kitcall.imports.models import ImportState, InventoryImport
from kitcall.imports.planner import Planner
from kitcall.imports.saving import save_plan
from kitcall.imports.schemas import ImportOptions
from kitcall.imports.service import RUN_JOB_NAME, load_answered_sheet
from kitcall.jobs.definition import Job
from kitcall.writes.lifecycle import begin_write, commit_write

logger = logging.getLogger(__name__)

RETENTION = timedelta(days=1)
PARSED_PERCENT = 10
PLANNED_PERCENT = 20
SAVED_PERCENT = 90

CLAIM_IMPORT = (
    select(InventoryImport)
    .where(InventoryImport.state == ImportState.RUNNING)
    .order_by(col(InventoryImport.created_at))
    .limit(1)
    .with_for_update(skip_locked=True)
)


async def run_imports(context: AppContext) -> None:
    """Run each started import in one transaction. A crash or an outage leaves it to a later run."""
    while True:
        async with context.open_session() as session:
            record = (await session.exec(CLAIM_IMPORT)).first()
            if record is None:
                return
            try:
                await run_import(context, session, record)
            except OperationalError:
                raise
            except ApiError as error:
                await mark_failed(session, record, error.message)
            # Any other failure would repeat on every run, and block the imports behind it.
            except Exception:
                logger.exception("An import failed")
                await mark_failed(session, record, "the server could not save the rows")


async def run_import(context: AppContext, session: AsyncSession, record: InventoryImport) -> None:
    directory = storage.get_import_directory(context.settings, record)

    async def report_saved_fraction(fraction: float) -> None:
        percent = PLANNED_PERCENT + round(fraction * (SAVED_PERCENT - PLANNED_PERCENT))
        await to_thread(storage.write_progress, directory, percent)

    workspace = await session.get_one(Workspace, record.workspace_id)
    actor = await session.get_one(Member, record.created_by)
    options = ImportOptions.model_validate(record.options)
    parsed = await to_thread(load_answered_sheet, context.settings, workspace, record, options)
    await to_thread(storage.write_progress, directory, PARSED_PERCENT)

    # The plan is made again under the lock, because items can have changed since the preview.
    transaction = await begin_write(session, workspace, actor=actor)
    inventory = await load_inventory(session, workspace.id, parsed.rows)
    plan = await to_thread(Planner(parsed, inventory).build_plan)
    await report_saved_fraction(0)
    await save_plan(transaction, plan, report_saved_fraction)
    record.state = ImportState.SUCCEEDED
    record.counts = plan.count_actions().model_dump()
    await commit_write(context, transaction)


async def mark_failed(session: AsyncSession, record: InventoryImport, message: str) -> None:
    await session.rollback()
    await session.refresh(record, with_for_update=True)
    if record.state is ImportState.RUNNING:
        record.state = ImportState.FAILED
        record.error_message = message
    await session.commit()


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
    Job(RUN_JOB_NAME, run_imports, timedelta(seconds=30)),
    Job("delete_expired_imports", delete_expired_imports, timedelta(hours=1)),
]

import logging
from asyncio import to_thread

from sqlalchemy.exc import OperationalError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.core.context import AppContext
from kitcall.core.errors import ApiError, InvalidInputError
from kitcall.imports import storage
from kitcall.imports.inventory import load_inventory
from kitcall.imports.loading import load_file
from kitcall.imports.models import ImportState, InventoryImport
from kitcall.imports.planner import Planner
from kitcall.imports.saving import save_plan
from kitcall.imports.schemas import ImportOptions, ImportQuestion
from kitcall.writes.lifecycle import begin_write, commit_write

logger = logging.getLogger(__name__)

PARSED_PERCENT = 10
PLANNED_PERCENT = 20
SAVED_PERCENT = 90

CLAIM_IMPORT = (
    select(InventoryImport)
    .where(InventoryImport.state == ImportState.RUNNING)
    .order_by(col(InventoryImport.created_at))
    .limit(1)
    # FOR NO KEY UPDATE, which does not block the insert of a PreviewRequest.
    .with_for_update(skip_locked=True, key_share=True)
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
    parsed = (await to_thread(load_file, context.settings, workspace, record, options)).parsed
    check_questions_answered(parsed.questions)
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


def check_questions_answered(questions: list[ImportQuestion]) -> None:
    for question in questions:
        if not question.is_answered:
            message = (
                f"row {question.row_number}: {question.value!r} needs {question.kind} to be set"
            )
            raise InvalidInputError("question_unanswered", message)


async def mark_failed(session: AsyncSession, record: InventoryImport, message: str) -> None:
    await session.rollback()
    await session.refresh(record, with_for_update=True)
    if record.state is ImportState.RUNNING:
        record.state = ImportState.FAILED
        record.error_message = message
    await session.commit()

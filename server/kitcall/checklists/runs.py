from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checklists.models import ChecklistRun, ChecklistTargetType, ChecklistTemplate
from kitcall.checklists.schemas import ChecklistRunCreate, ChecklistRunPublic
from kitcall.checkouts.models import Checkout
from kitcall.core.errors import InvalidInputError
from kitcall.core.models import WorkspaceRecord
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.shoots.models import Shoot
from kitcall.writes.transaction import Transaction

TARGET_MODELS: dict[ChecklistTargetType, type[WorkspaceRecord]] = {
    ChecklistTargetType.SHOOT: Shoot,
    ChecklistTargetType.CHECKOUT: Checkout,
}


async def list_runs(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest, *, target_id: UUID | None
) -> Page[ChecklistRunPublic]:
    statement = select(ChecklistRun).where(ChecklistRun.workspace_id == workspace_id)
    if target_id:
        statement = statement.where(ChecklistRun.target_id == target_id)
    return await fetch_page(
        session,
        statement,
        ChecklistRunPublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
    )


async def create_run(transaction: Transaction, request: ChecklistRunCreate) -> ChecklistRunPublic:
    target_model = TARGET_MODELS[request.target_type]
    await transaction.get_record_or_raise(target_model, request.target_id, field="targetId")
    source = request.snapshot or await transaction.get_record_or_raise(
        ChecklistTemplate, request.template_id, field="templateId"
    )
    run = ChecklistRun(
        workspace_id=transaction.workspace.id,
        id=request.id,
        template_id=request.template_id,
        target_type=request.target_type,
        target_id=request.target_id,
        name=source.name,
        steps=source.steps,
        checked=[False] * len(source.steps),
        checked_by=[None] * len(source.steps),
        created_by=transaction.member.id,
        created_at=transaction.occurred_at,
    )
    await transaction.insert_record(run)
    return ChecklistRunPublic.model_validate(run)


async def set_step_checked(
    transaction: Transaction, run_id: UUID, step_index: int, *, is_checked: bool
) -> ChecklistRunPublic:
    """Change one step. A step that is already checked keeps the member who checked it."""
    run = await transaction.get_record_or_raise(ChecklistRun, run_id)
    if step_index >= len(run.steps):
        message = f"step_index {step_index} is outside the run's {len(run.steps)} steps"
        raise InvalidInputError("unknown_step", message, field="stepIndex")

    if run.checked[step_index] != is_checked:
        checked_by = list(run.checked_by)
        checked_by[step_index] = str(transaction.member.id) if is_checked else None
        run.checked_by = checked_by
        run.checked = [member_id is not None for member_id in checked_by]
        transaction.save_record(run)
    return ChecklistRunPublic.model_validate(run)


async def delete_run(transaction: Transaction, run_id: UUID) -> None:
    await transaction.delete_record(await transaction.get_record_or_raise(ChecklistRun, run_id))


async def delete_shoot_runs(transaction: Transaction, shoot_id: UUID) -> None:
    """Delete the runs of a shoot that is being deleted."""
    statement = (
        delete(ChecklistRun)
        .where(
            col(ChecklistRun.workspace_id) == transaction.workspace.id,
            col(ChecklistRun.target_type) == ChecklistTargetType.SHOOT,
            col(ChecklistRun.target_id) == shoot_id,
        )
        .returning(col(ChecklistRun.id))
    )
    transaction.mark_deleted(ChecklistRun, (await transaction.session.exec(statement)).scalars())

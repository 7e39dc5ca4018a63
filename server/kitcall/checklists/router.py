from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.checklists import runs, templates
from kitcall.checklists.schemas import (
    MAX_STEP_COUNT,
    ChecklistRunCreate,
    ChecklistRunPublic,
    ChecklistStepUpdate,
    ChecklistTemplateCreate,
    ChecklistTemplatePublic,
    ChecklistTemplateUpdate,
)
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["checklists"])


@router.get("/checklist-templates")
async def list_checklist_templates(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[ChecklistTemplatePublic]:
    return await templates.list_templates(session, caller.workspace.id, page_request)


@router.post("/checklist-templates", status_code=201, response_model=ChecklistTemplatePublic)
async def create_checklist_template(body: ChecklistTemplateCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: templates.create_template(transaction, body))


@router.put("/checklist-templates/{template_id}", response_model=ChecklistTemplatePublic)
async def update_checklist_template(
    template_id: UUID, body: ChecklistTemplateUpdate, writer: WriterDep
) -> Response:
    """Edit a template. Its runs keep their steps."""
    return await writer.run(
        lambda transaction: templates.update_template(transaction, template_id, body)
    )


@router.delete("/checklist-templates/{template_id}", status_code=204)
async def delete_checklist_template(template_id: UUID, writer: WriterDep) -> Response:
    """Delete a template. Its runs stay."""
    return await writer.run(lambda transaction: templates.delete_template(transaction, template_id))


@router.get("/checklist-runs")
async def list_checklist_runs(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    target_id: Annotated[UUID | None, Query(alias="targetId")] = None,
) -> Page[ChecklistRunPublic]:
    """Return runs, newest first."""
    return await runs.list_runs(session, caller.workspace.id, page_request, target_id=target_id)


@router.post("/checklist-runs", status_code=201, response_model=ChecklistRunPublic)
async def create_checklist_run(body: ChecklistRunCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: runs.create_run(transaction, body))


@router.put("/checklist-runs/{run_id}/steps/{step_index}", response_model=ChecklistRunPublic)
async def update_checklist_step(
    run_id: UUID,
    step_index: Annotated[int, Path(ge=0, lt=MAX_STEP_COUNT)],
    body: ChecklistStepUpdate,
    writer: WriterDep,
) -> Response:
    """Check or uncheck one step, and leave the others as they are."""
    return await writer.run(
        lambda transaction: runs.set_step_checked(
            transaction, run_id, step_index, is_checked=body.checked
        )
    )


@router.delete("/checklist-runs/{run_id}", status_code=204)
async def delete_checklist_run(run_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: runs.delete_run(transaction, run_id))

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checklists.models import ChecklistTemplate
from kitcall.checklists.schemas import (
    MAX_STEP_COUNT,
    ChecklistTemplateCreate,
    ChecklistTemplatePublic,
    ChecklistTemplateUpdate,
)
from kitcall.checklists.steps import merge_steps
from kitcall.core.errors import ConflictError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.writes.transaction import Transaction


async def list_templates(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[ChecklistTemplatePublic]:
    statement = select(ChecklistTemplate).where(ChecklistTemplate.workspace_id == workspace_id)
    return await fetch_page(
        session, statement, ChecklistTemplatePublic, page_request, sort_fields=("name", "id")
    )


async def create_template(
    transaction: Transaction, request: ChecklistTemplateCreate
) -> ChecklistTemplatePublic:
    template = ChecklistTemplate(workspace_id=transaction.workspace.id, **request.get_values())
    await transaction.insert_record(template)
    return ChecklistTemplatePublic.model_validate(template)


async def update_template(
    transaction: Transaction, template_id: UUID, request: ChecklistTemplateUpdate
) -> ChecklistTemplatePublic:
    template = await transaction.get_record_or_raise(ChecklistTemplate, template_id)
    if "name" in request.model_fields_set:
        template.name = request.name
    if "steps" in request.model_fields_set:
        steps = merge_steps(request.base_steps or template.steps, request.steps, template.steps)
        if len(steps) > MAX_STEP_COUNT:
            message = f"the merged template has {len(steps)} steps; the limit is {MAX_STEP_COUNT}"
            raise ConflictError("too_many_steps", message, field="steps")
        template.steps = steps
    transaction.save_record(template)
    return ChecklistTemplatePublic.model_validate(template)


async def delete_template(transaction: Transaction, template_id: UUID) -> None:
    template = await transaction.get_record_or_raise(ChecklistTemplate, template_id)
    await transaction.delete_record(template)

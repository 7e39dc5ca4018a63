from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kitcall.checklists.models import ChecklistTargetType
from kitcall.core.fields import Name
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel

MAX_STEP_COUNT = 100

Steps = Annotated[list[Name], Field(min_length=1, max_length=MAX_STEP_COUNT)]


class ChecklistTemplateCreate(CreateModel):
    name: Name
    steps: Steps


class ChecklistTemplateUpdate(UpdateModel):
    name: Name = OMITTED
    steps: Steps = OMITTED
    base_steps: Steps | None = Field(
        default=None,
        description="The steps that the edit started from. With them, `steps` is merged with "
        "what others added and removed since. Without them, it replaces the stored steps.",
    )


class ChecklistTemplatePublic(ApiModel):
    id: UUID
    name: str
    steps: list[str]


class ChecklistSnapshot(ApiModel):
    name: Name
    steps: Steps


class ChecklistRunCreate(CreateModel):
    template_id: UUID
    target_type: ChecklistTargetType
    target_id: UUID
    snapshot: ChecklistSnapshot | None = Field(
        default=None,
        description="The template as the client saw it, to which its queued step indexes refer. "
        "Without it, the stored template is copied.",
    )


class ChecklistStepUpdate(ApiModel):
    checked: bool


class ChecklistRunPublic(ApiModel):
    id: UUID
    template_id: UUID
    target_type: ChecklistTargetType
    target_id: UUID
    name: str
    steps: list[str]
    checked: list[bool]
    checked_by: list[UUID | None]
    created_by: UUID
    created_at: datetime

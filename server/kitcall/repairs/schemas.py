from datetime import datetime
from uuid import UUID

from kitcall.core.fields import RequiredText
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.repairs.models import TicketStatus


class TicketCreate(CreateModel):
    item_id: UUID
    issue: RequiredText


class TicketUpdate(UpdateModel):
    issue: RequiredText = OMITTED
    status: TicketStatus = OMITTED


class TicketPublic(ApiModel):
    id: UUID
    item_id: UUID
    issue: str
    status: TicketStatus
    photo_url: str | None
    created_by: UUID
    created_at: datetime

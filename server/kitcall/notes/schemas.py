from datetime import datetime
from uuid import UUID

from kitcall.core.fields import RequiredText
from kitcall.core.schemas import ApiModel, CreateModel


class GearNoteCreate(CreateModel):
    text: RequiredText


class GearNotePublic(ApiModel):
    id: UUID
    item_id: UUID
    author_id: UUID
    text: str
    created_at: datetime

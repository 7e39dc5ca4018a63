from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kitcall.comments.models import CommentParentType
from kitcall.core.fields import RequiredText
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel

MentionIds = Annotated[
    list[UUID],
    Field(
        max_length=200,
        description="The author, and any id that is not an active member, is ignored.",
    ),
]


class CommentCreate(CreateModel):
    parent_type: CommentParentType
    parent_id: UUID
    text: RequiredText
    mention_ids: MentionIds = Field(default_factory=list)


class CommentUpdate(UpdateModel):
    text: RequiredText = OMITTED
    mention_ids: MentionIds = OMITTED


class CommentPublic(ApiModel):
    id: UUID
    parent_type: CommentParentType
    parent_id: UUID
    author_id: UUID
    text: str
    mention_ids: list[UUID]
    created_at: datetime
    edited_at: datetime | None

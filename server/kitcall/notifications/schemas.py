from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kitcall.core.fields import limit_line
from kitcall.core.schemas import ApiModel
from kitcall.notifications.models import NotificationKind, NotificationTarget


class NotificationPublic(ApiModel):
    id: UUID
    actor_id: UUID
    kind: NotificationKind
    target_type: NotificationTarget
    target_id: UUID
    comment_id: UUID | None
    text: str
    created_at: datetime
    read_at: datetime | None


class NotificationReadRequest(ApiModel):
    notification_ids: list[UUID] = Field(max_length=1000)


class PushTokenUpdate(ApiModel):
    token: Annotated[str, limit_line(4096, min_length=1)] | None

from datetime import datetime
from uuid import UUID

from kitcall.core.schemas import ApiModel
from kitcall.notifications.models import NotificationKind, NotificationTarget


class NotificationPublic(ApiModel):
    id: UUID
    actor_id: UUID
    kind: NotificationKind
    target_type: NotificationTarget
    target_id: UUID
    text: str
    created_at: datetime
    read_at: datetime | None

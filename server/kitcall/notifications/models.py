from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import WorkspaceRecord, build_enum_type


class NotificationKind(StrEnum):
    MENTION = auto()
    HANDOVER = auto()


class NotificationTarget(StrEnum):
    SHOOT = auto()
    TASK = auto()
    TICKET = auto()
    CHECKOUT = auto()


class Notification(WorkspaceRecord, table=True):
    __table_args__ = (
        Index(None, "workspace_id", "recipient_id", "created_at", "id"),
        Index(None, "workspace_id", "target_id"),
    )

    recipient_id: UUID
    actor_id: UUID
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    target_type: NotificationTarget = Field(sa_type=build_enum_type(NotificationTarget))
    target_id: UUID
    # Set for a mention.
    comment_id: UUID | None = None
    # The comment, or the names of the items that were handed over.
    text: str
    created_at: datetime
    read_at: datetime | None = None

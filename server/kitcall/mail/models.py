from datetime import datetime

from sqlmodel import Field

from kitcall.core.models import WorkspaceRecord


class OutboxMail(WorkspaceRecord, table=True):
    """A message that awaits delivery. It can hold a secret link, so delivery deletes the row."""

    __tablename__ = "outbox_mail"

    recipient: str
    subject: str
    text_body: str
    html_body: str
    created_at: datetime
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)

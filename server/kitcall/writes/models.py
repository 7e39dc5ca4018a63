from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from kitcall.core.clock import get_now
from kitcall.core.models import WorkspaceTable


class AppliedOperation(WorkspaceTable, table=True):
    """A committed write, kept so that a replay of its clientOpId changes nothing."""

    __tablename__ = "applied_operation"

    client_op_id: str = Field(primary_key=True)
    member_id: UUID
    request_hash: bytes
    status_code: int
    # None if the response held a secret.
    response_body: bytes | None
    created_at: datetime = Field(default_factory=get_now)

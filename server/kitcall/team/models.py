from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.accounts.models import Role
from kitcall.core.models import WorkspaceRecord, build_enum_type


class Invitation(WorkspaceRecord, table=True):
    """A pending invitation. Accepting or revoking it deletes the row."""

    __table_args__ = (Index(None, "workspace_id", "email", unique=True),)

    email: str
    role: Role = Field(sa_type=build_enum_type(Role))
    token_hash: str = Field(unique=True)
    invited_by: UUID
    created_at: datetime
    expires_at: datetime

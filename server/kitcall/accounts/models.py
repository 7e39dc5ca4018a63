from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel

from kitcall.core.clock import get_now
from kitcall.core.models import build_enum_type


class Role(StrEnum):
    ADMIN = auto()
    MEMBER = auto()


class Workspace(SQLModel, table=True):
    id: UUID = Field(primary_key=True, default_factory=uuid4)
    name: str
    time_zone: str
    currency: str
    # Incremented by every write. Its row lock serializes the workspace's writes.
    version: int = Field(default=0, sa_type=BigInteger)
    # Replaced after a database restore, which makes every client pull again from the start.
    sync_epoch: UUID = Field(default_factory=uuid4)
    created_at: datetime = Field(default_factory=get_now)


class Member(SQLModel, table=True):
    """An account. It belongs to one workspace and is the user model of fastapi-users."""

    __table_args__ = (Index(None, "workspace_id", "name", "id"),)

    id: UUID = Field(primary_key=True, default_factory=uuid4)
    workspace_id: UUID = Field(foreign_key="workspace.id", ondelete="CASCADE")
    name: str
    email: str = Field(unique=True)
    role: Role = Field(sa_type=build_enum_type(Role))
    job_title: str | None = None
    push_token: str | None = None
    hashed_password: str
    # A token is valid only while it carries this value.
    token_version: int = 0
    # False once the member is removed. The row stays, so that history keeps its names.
    is_active: bool = True
    # True once the account is deleted. Only the name remains, and it cannot be restored.
    is_deleted: bool = False
    # Required by the user protocol of fastapi-users; access depends on `role` alone.
    is_superuser: bool = False
    is_verified: bool = False
    created_at: datetime = Field(default_factory=get_now)

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN


class DeletedWorkspace(SQLModel, table=True):
    """A deleted workspace whose files are still in the storage directory."""

    __tablename__ = "deleted_workspace"

    id: UUID = Field(primary_key=True)

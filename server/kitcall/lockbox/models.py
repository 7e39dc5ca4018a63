from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint
from sqlmodel import Field

from kitcall.core.models import WorkspaceRecord, build_enum_type


class LockboxDocKind(StrEnum):
    DOCUMENT = auto()
    POLICY = auto()


class LockboxKey(WorkspaceRecord, table=True):
    """The workspace key, wrapped by the recovery code. A workspace has at most one."""

    __tablename__ = "lockbox_key"
    __table_args__ = (UniqueConstraint("workspace_id"),)

    wrapped_key: str
    updated_at: datetime


class LockboxDoc(WorkspaceRecord, table=True):
    __tablename__ = "lockbox_doc"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)

    title: str
    kind: LockboxDocKind = Field(sa_type=build_enum_type(LockboxDocKind))
    file_name: str
    mime_type: str
    # The size of the plaintext.
    byte_count: int
    # Relative to the storage directory.
    encrypted_blob_path: str
    iv: str
    # The document key, wrapped by the workspace key.
    wrapped_key: str
    uploaded_by: UUID
    created_at: datetime


class ShareLink(WorkspaceRecord, table=True):
    __tablename__ = "share_link"
    __table_args__ = (
        ForeignKeyConstraint(
            ["workspace_id", "doc_id"],
            ["lockbox_doc.workspace_id", "lockbox_doc.id"],
            ondelete="CASCADE",
        ),
        Index(None, "workspace_id", "doc_id", "created_at", "id"),
    )

    doc_id: UUID
    token_hash: str = Field(unique=True)
    expires_at: datetime
    revoked: bool = False
    created_by: UUID
    created_at: datetime

from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field

from kitcall.core.models import WorkspaceTable


class Change(WorkspaceTable, table=True):
    """The latest change to one synced record. It is also that record's tombstone."""

    __table_args__ = (Index(None, "workspace_id", "version", "collection", "record_id"),)

    collection: str = Field(primary_key=True)
    record_id: UUID = Field(primary_key=True)
    version: int = Field(sa_type=BigInteger)
    is_deleted: bool
    # If set, only this member receives the record.
    recipient_id: UUID | None = None

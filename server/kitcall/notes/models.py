from datetime import datetime
from uuid import UUID

from sqlalchemy import Index

from kitcall.core.models import WorkspaceRecord


class GearNote(WorkspaceRecord, table=True):
    __tablename__ = "gear_note"
    __table_args__ = (Index(None, "workspace_id", "item_id", "created_at", "id"),)

    item_id: UUID
    author_id: UUID
    text: str
    created_at: datetime

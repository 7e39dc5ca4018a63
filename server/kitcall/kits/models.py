from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord


class Kit(WorkspaceRecord, table=True):
    name: str
    item_ids: list[str] = Field(default_factory=list, sa_type=JSON_TYPE)

from enum import StrEnum, auto

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord, build_enum_type


class KitState(StrEnum):
    READY = auto()
    PICKED_UP = auto()
    RETURNED = auto()


class Kit(WorkspaceRecord, table=True):
    """A reusable list of items. A case in the list stands for its contents too."""

    __table_args__ = (Index(None, "workspace_id", "name", "id"),)

    name: str
    item_ids: list[str] = Field(default_factory=list, sa_type=JSON_TYPE)
    # The state over all shoots. ShootKit holds the state on one shoot.
    state: KitState = Field(default=KitState.READY, sa_type=build_enum_type(KitState))

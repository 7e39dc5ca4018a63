from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord, build_enum_type


class Shoot(WorkspaceRecord, table=True):
    name: str
    start: date
    end: date
    location: str = ""
    crew_ids: list[str] = Field(default_factory=list, sa_type=JSON_TYPE)
    travel_rate_per_day: Decimal = Field(default=Decimal("0.00"), max_digits=11, decimal_places=2)
    currency: str


class KitState(StrEnum):
    READY = auto()
    PICKED_UP = auto()
    RETURNED = auto()


class ShootKit(WorkspaceRecord, table=True):
    """A kit's assignment to a shoot, and its state on that shoot."""

    __tablename__ = "shoot_kit"
    __table_args__ = (UniqueConstraint("workspace_id", "shoot_id", "kit_id"),)

    shoot_id: UUID
    kit_id: UUID
    state: KitState = Field(default=KitState.READY, sa_type=build_enum_type(KitState))

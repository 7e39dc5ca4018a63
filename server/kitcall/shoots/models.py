from datetime import date
from decimal import Decimal
from uuid import UUID, uuid5

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord, build_enum_type
from kitcall.kits.models import KitState


class Shoot(WorkspaceRecord, table=True):
    __table_args__ = (Index(None, "workspace_id", "start", "id"),)

    name: str
    start: date
    # The last day of the shoot, inclusive.
    end: date
    location: str = ""
    # Members and outside crew.
    crew_ids: list[str] = Field(default_factory=list, sa_type=JSON_TYPE)
    travel_rate_per_day: Decimal = Field(default=Decimal("0.00"), max_digits=11, decimal_places=2)
    currency: str


class ShootKit(WorkspaceRecord, table=True):
    """A kit's assignment to a shoot, and its state on that shoot."""

    __tablename__ = "shoot_kit"
    __table_args__ = (
        UniqueConstraint("workspace_id", "shoot_id", "kit_id"),
        Index(None, "workspace_id", "kit_id"),
    )

    shoot_id: UUID
    kit_id: UUID
    state: KitState = Field(default=KitState.READY, sa_type=build_enum_type(KitState))


def derive_shoot_kit_id(shoot_id: UUID, kit_id: UUID) -> UUID:
    """Return the id of the ShootKit. Clients derive the same id, so they can assign offline."""
    return uuid5(shoot_id, str(kit_id))

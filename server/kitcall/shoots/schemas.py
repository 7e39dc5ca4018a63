from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kitcall.checkouts.schemas import ItemIds, RejectedLine
from kitcall.core.fields import CalendarDate, Currency, Line, Money, Name
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.kits.models import KitState

MAX_CREW_COUNT = 500
MAX_KIT_COUNT = 200
MAX_EXTRA_CHECKOUT_COUNT = 500

CrewIds = Annotated[list[UUID], Field(max_length=MAX_CREW_COUNT)]
KitIds = Annotated[list[UUID], Field(max_length=MAX_KIT_COUNT)]


class ShootCreate(CreateModel):
    name: Name
    start: CalendarDate
    end: CalendarDate
    location: Line = ""
    crew_ids: CrewIds = Field(default=[])
    kit_ids: KitIds = Field(default=[])
    travel_rate_per_day: Money = Decimal("0.00")
    currency: Currency | None = Field(default=None, description="Defaults to the workspace's.")


class ShootUpdate(UpdateModel):
    name: Name = OMITTED
    start: CalendarDate = OMITTED
    end: CalendarDate = OMITTED
    location: Line = OMITTED
    crew_ids: CrewIds = Field(
        default=OMITTED, description="Replaces the list. POST /shoots/{id}/crew merges instead."
    )
    kit_ids: KitIds = Field(
        default=OMITTED, description="Replaces the list. POST /shoots/{id}/kits merges instead."
    )
    travel_rate_per_day: Money = OMITTED
    currency: Currency = OMITTED


class ShootPublic(ApiModel):
    id: UUID
    name: str
    start: date
    end: date
    location: str
    crew_ids: list[UUID]
    kit_ids: list[UUID]
    travel_rate_per_day: Decimal
    currency: str


class ShootKitPublic(ApiModel):
    id: UUID = Field(description="The version 5 UUID of kitId, in the namespace shootId.")
    shoot_id: UUID
    kit_id: UUID
    state: KitState


class CheckoutItems(ApiModel):
    checkout_id: UUID
    item_ids: ItemIds = Field(min_length=1)


class ExtraGear(ApiModel):
    """What is out for a shoot, did not go out in a kit pickup, and is in none of its kits."""

    checkouts: list[CheckoutItems]


class ExtraGearReturn(ApiModel):
    checkouts: list[CheckoutItems] = Field(
        max_length=MAX_EXTRA_CHECKOUT_COUNT,
        description="The extra gear that the user saw. Gear that went out since then stays out.",
    )


class ExtraGearReturnResult(ApiModel):
    returned_item_ids: list[UUID]
    rejected_lines: list[RejectedLine]

from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kitcall.core.fields import Line, Money, Name, limit_line
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.crew.models import PersonType
from kitcall.items.models import ItemEventKind, ItemStatus

MAX_CODE_COUNT = 50

AssetTag = Annotated[str, limit_line(100, min_length=1)]
Code = Annotated[str, limit_line(500, min_length=1)]
WeightGrams = Annotated[int, Field(ge=0, le=100_000_000)]


class ItemDetails(ApiModel):
    serial: Line | None = None
    category: Line = ""
    location: Line = ""
    is_case: bool = False
    parent_case_id: UUID | None = None
    day_rate: Money | None = None
    replacement_value: Money | None = None
    weight_grams: WeightGrams | None = None
    origin_country: Line | None = None


class ItemCreate(CreateModel, ItemDetails):
    name: Name
    asset_tag: AssetTag
    codes: list[Code] = Field(default=[], max_length=MAX_CODE_COUNT)


class ItemUpdate(UpdateModel, ItemDetails):
    name: Name = OMITTED
    asset_tag: AssetTag = OMITTED


class ItemPublic(ApiModel):
    id: UUID
    name: str
    asset_tag: str
    serial: str | None
    category: str
    location: str
    codes: list[str]
    nfc_uid: str | None
    photo_url: str | None
    is_case: bool
    parent_case_id: UUID | None
    day_rate: Decimal | None
    replacement_value: Decimal | None
    weight_grams: int | None
    origin_country: str | None
    status: ItemStatus
    holder_id: UUID | None
    holder_type: PersonType | None
    checkout_id: UUID | None
    updated_at: datetime


class ItemEventPublic(ApiModel):
    version: int
    position: int
    kind: ItemEventKind
    occurred_at: datetime
    actor_id: UUID | None
    person_id: UUID | None
    person_name: str | None
    checkout_id: UUID | None
    detail: str | None

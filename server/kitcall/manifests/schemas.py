from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from kitcall.core.schemas import ApiModel


class ManifestField(StrEnum):
    WEIGHT = auto()
    VALUE = auto()
    ORIGIN = auto()


class ManifestLine(ApiModel):
    """One item, or several identical items that have no serial. Weight and value are totals."""

    item_ids: list[UUID]
    description: str
    asset_tags: list[str]
    serial: str | None
    piece_count: int
    weight_grams: int | None
    value: Decimal | None
    origin_country: str | None
    missing_fields: list[ManifestField]


class Manifest(ApiModel):
    title: str
    details: str = Field(description="The dates and the place, or the checkout's date.")
    currency: str
    lines: list[ManifestLine]
    piece_count: int
    weight_grams: int
    value: Decimal
    incomplete_line_count: int

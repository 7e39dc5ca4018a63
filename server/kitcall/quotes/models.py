from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord, WorkspaceTable, build_enum_type


class PricedRecord(WorkspaceRecord):
    """The columns that quotes and sales share."""

    customer_id: UUID
    # Each element is a PricedLine.
    lines: list[dict[str, Any]] = Field(sa_type=JSON_TYPE)
    discount_pct: Decimal = Field(max_digits=5, decimal_places=2)
    shipping: Decimal = Field(max_digits=11, decimal_places=2)
    # The digits hold the largest total that the limits on lines allow.
    total: Decimal = Field(default=Decimal(0), max_digits=22, decimal_places=2)
    # Fixed when the record is created.
    currency: str


class QuoteKind(StrEnum):
    QUOTE = auto()
    RENTAL = auto()


class QuoteStatus(StrEnum):
    DRAFT = auto()
    SENT = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class Quote(PricedRecord, table=True):
    __table_args__ = (
        Index(None, "workspace_id", "number", unique=True),
        Index(None, "workspace_id", "customer_id", "number"),
    )

    number: int
    kind: QuoteKind = Field(sa_type=build_enum_type(QuoteKind))
    status: QuoteStatus = Field(sa_type=build_enum_type(QuoteStatus))
    start: date | None = None
    end: date | None = None
    # Printed below the totals.
    terms: str | None = None
    created_at: datetime


class QuoteCounter(WorkspaceTable, table=True):
    """The last quote number, so that the number of a deleted quote is never used again."""

    __tablename__ = "quote_counter"

    last_number: int = 0


class Booking(WorkspaceRecord, table=True):
    """The part of an accepted rental that every member may see. It has the rental's id."""

    item_ids: list[str] = Field(sa_type=JSON_TYPE)
    start: date
    end: date

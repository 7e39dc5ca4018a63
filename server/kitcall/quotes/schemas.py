from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, WithJsonSchema

from kitcall.core.fields import CalendarDate, Currency, Money, Name, Text, pad_to_cents
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.quotes.models import QuoteKind, QuoteStatus

MAX_LINE_COUNT = 500
ZERO = Decimal("0.00")

Percentage = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=2),
    AfterValidator(pad_to_cents),
    WithJsonSchema(
        {"type": "string", "pattern": r"^(\d{1,2}(\.\d{1,2})?|100(\.00?)?)$", "maxLength": 6}
    ),
]


class PricedLine(ApiModel):
    item_id: UUID | None = Field(default=None, description="Null for a custom line.")
    label: Name
    qty: int = Field(ge=1, le=9999, strict=True)
    unit_price: Money
    days: int = Field(default=1, ge=0, le=3650, strict=True, description="0 counts as 1.")


PricedLines = Annotated[list[PricedLine], Field(max_length=MAX_LINE_COUNT)]


class PricingInput(ApiModel):
    lines: PricedLines = Field(default=[])
    discount_pct: Percentage = ZERO
    shipping: Money = ZERO


class PricedRecordCreate(CreateModel):
    customer_id: UUID
    # The phone sends the currency that the user saw, which may change while the request is queued.
    currency: Currency | None = Field(default=None, description="Defaults to the workspace's.")


class PricedRecordUpdate(UpdateModel, PricingInput):
    customer_id: UUID = OMITTED
    base_lines: PricedLines | None = Field(
        default=None,
        exclude=True,
        description="The lines that the edit of `lines` started from. If the record has other"
        " lines by now, the request is refused with `lines_changed`.",
    )


class QuoteDetails(PricingInput):
    kind: QuoteKind = QuoteKind.QUOTE
    status: QuoteStatus = QuoteStatus.DRAFT
    start: CalendarDate | None = None
    end: CalendarDate | None = None
    terms: Text | None = None


class QuoteCreate(PricedRecordCreate, QuoteDetails):
    pass


class QuoteUpdate(PricedRecordUpdate, QuoteDetails):
    pass


class PricedLinePublic(ApiModel):
    item_id: UUID | None
    label: str
    qty: int
    unit_price: Decimal
    days: int


class PricedRecordPublic(ApiModel):
    id: UUID
    customer_id: UUID
    lines: list[PricedLinePublic]
    discount_pct: Decimal
    shipping: Decimal
    total: Decimal
    currency: str


class QuotePublic(PricedRecordPublic):
    number: int
    kind: QuoteKind
    status: QuoteStatus
    start: date | None
    end: date | None
    terms: str | None
    created_at: datetime


class BookingPublic(ApiModel):
    id: UUID
    item_ids: list[UUID]
    start: date
    end: date

from datetime import datetime
from uuid import UUID

from pydantic import Field

from kitcall.core.fields import Timestamp
from kitcall.core.schemas import OMITTED
from kitcall.quotes.schemas import (
    PricedLines,
    PricedRecordCreate,
    PricedRecordPublic,
    PricedRecordUpdate,
    PricingInput,
)


class SaleCreate(PricedRecordCreate, PricingInput):
    lines: PricedLines = Field(min_length=1)
    quote_id: UUID | None = None
    sold_at: Timestamp | None = Field(default=None, description="Defaults to when the user acted.")


class SaleUpdate(PricedRecordUpdate):
    lines: PricedLines = Field(default=OMITTED, min_length=1)
    sold_at: Timestamp = OMITTED


class SalePublic(PricedRecordPublic):
    quote_id: UUID | None
    sold_at: datetime

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index

from kitcall.quotes.models import PricedRecord


class Sale(PricedRecord, table=True):
    __table_args__ = (
        Index(None, "workspace_id", "sold_at", "id"),
        Index(None, "workspace_id", "customer_id", "sold_at", "id"),
    )

    # The quote that the sale was created from. It may have been deleted since.
    quote_id: UUID | None = None
    sold_at: datetime

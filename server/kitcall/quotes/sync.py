from kitcall.quotes.models import Booking, Quote
from kitcall.quotes.schemas import BookingPublic, QuotePublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType("quotes", "quote.updated", Quote, QuotePublic, is_admin_only=True),
    SyncedType("bookings", "booking.updated", Booking, BookingPublic),
]

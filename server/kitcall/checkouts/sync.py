from kitcall.checkouts.models import Checkout
from kitcall.checkouts.queries import add_line_ids
from kitcall.checkouts.schemas import CheckoutPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType("checkouts", "checkout.updated", Checkout, CheckoutPublic, extend_rows=add_line_ids)
]

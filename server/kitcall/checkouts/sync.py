from kitcall.checkouts.models import Checkout
from kitcall.checkouts.queries import ITEM_ID_COLUMNS
from kitcall.checkouts.schemas import CheckoutPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType(
        "checkouts", "checkout.updated", Checkout, CheckoutPublic, extra_columns=ITEM_ID_COLUMNS
    )
]

from kitcall.sales.models import Sale
from kitcall.sales.schemas import SalePublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("sales", "sale.updated", Sale, SalePublic, is_admin_only=True)]

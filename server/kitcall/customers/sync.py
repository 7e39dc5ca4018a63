from kitcall.customers.models import Customer
from kitcall.customers.schemas import CustomerPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType("customers", "customer.updated", Customer, CustomerPublic, is_admin_only=True)
]

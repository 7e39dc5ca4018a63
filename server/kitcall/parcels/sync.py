from kitcall.parcels.models import Parcel
from kitcall.parcels.schemas import ParcelPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("parcels", "parcel.updated", Parcel, ParcelPublic, is_admin_only=True)]

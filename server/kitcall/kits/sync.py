from kitcall.kits.models import Kit
from kitcall.kits.schemas import KitPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("kits", "kit.updated", Kit, KitPublic)]

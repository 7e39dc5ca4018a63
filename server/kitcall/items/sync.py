from kitcall.items.models import Item
from kitcall.items.schemas import ItemPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("items", "item.updated", Item, ItemPublic)]

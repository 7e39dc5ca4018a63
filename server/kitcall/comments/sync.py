from kitcall.sync.types import SyncedType

SYNCED_TYPES: list[SyncedType] = []

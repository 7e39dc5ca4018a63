from kitcall.shoots.models import Shoot, ShootKit
from kitcall.shoots.queries import add_kit_ids
from kitcall.shoots.schemas import ShootKitPublic, ShootPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType("shoots", "shoot.updated", Shoot, ShootPublic, extend_rows=add_kit_ids),
    SyncedType("shoot_kits", "shoot_kit.updated", ShootKit, ShootKitPublic),
]

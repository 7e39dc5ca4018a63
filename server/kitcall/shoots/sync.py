from kitcall.shoots.models import Shoot, ShootKit
from kitcall.shoots.queries import KIT_IDS
from kitcall.shoots.schemas import ShootKitPublic, ShootPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType("shoots", "shoot.updated", Shoot, ShootPublic, extra_columns=(KIT_IDS,)),
    SyncedType("shoot_kits", "shoot_kit.updated", ShootKit, ShootKitPublic),
]

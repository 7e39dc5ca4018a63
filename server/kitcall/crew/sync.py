from kitcall.crew.models import OutsideCrew
from kitcall.crew.schemas import OutsideCrewPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("outside_crew", "crew.updated", OutsideCrew, OutsideCrewPublic)]

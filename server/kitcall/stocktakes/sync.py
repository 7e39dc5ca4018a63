from kitcall.stocktakes.models import Stocktake
from kitcall.stocktakes.schemas import StocktakePublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("stocktakes", "stocktake.updated", Stocktake, StocktakePublic)]

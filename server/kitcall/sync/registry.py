from kitcall.accounts import sync as accounts
from kitcall.checklists import sync as checklists
from kitcall.checkouts import sync as checkouts
from kitcall.comments import sync as comments
from kitcall.crew import sync as crew
from kitcall.customers import sync as customers
from kitcall.items import sync as items
from kitcall.kits import sync as kits
from kitcall.lockbox import sync as lockbox
from kitcall.notes import sync as notes
from kitcall.notifications import sync as notifications
from kitcall.parcels import sync as parcels
from kitcall.quotes import sync as quotes
from kitcall.repairs import sync as repairs
from kitcall.sales import sync as sales
from kitcall.shoots import sync as shoots
from kitcall.stocktakes import sync as stocktakes
from kitcall.sync.types import SyncedType
from kitcall.tasks import sync as tasks

SYNCED_TYPES: list[SyncedType] = [
    *accounts.SYNCED_TYPES,
    *checklists.SYNCED_TYPES,
    *checkouts.SYNCED_TYPES,
    *comments.SYNCED_TYPES,
    *crew.SYNCED_TYPES,
    *customers.SYNCED_TYPES,
    *items.SYNCED_TYPES,
    *kits.SYNCED_TYPES,
    *lockbox.SYNCED_TYPES,
    *notes.SYNCED_TYPES,
    *notifications.SYNCED_TYPES,
    *parcels.SYNCED_TYPES,
    *quotes.SYNCED_TYPES,
    *repairs.SYNCED_TYPES,
    *sales.SYNCED_TYPES,
    *shoots.SYNCED_TYPES,
    *stocktakes.SYNCED_TYPES,
    *tasks.SYNCED_TYPES,
]

SYNCED_TYPES_BY_MODEL = {synced_type.model: synced_type for synced_type in SYNCED_TYPES}
SYNCED_TYPES_BY_COLLECTION = {synced_type.collection: synced_type for synced_type in SYNCED_TYPES}

from fastapi import APIRouter

from kitcall.accounts import router as accounts
from kitcall.checklists import router as checklists
from kitcall.checkouts import router as checkouts
from kitcall.comments import router as comments
from kitcall.crew import router as crew
from kitcall.customers import router as customers
from kitcall.exports import router as exports
from kitcall.health import router as health
from kitcall.imports import router as imports
from kitcall.items import router as items
from kitcall.kits import router as kits
from kitcall.labels import router as labels
from kitcall.lockbox import router as lockbox
from kitcall.manifests import router as manifests
from kitcall.notes import router as notes
from kitcall.notifications import router as notifications
from kitcall.parcels import router as parcels
from kitcall.photos import router as photos
from kitcall.quotes import router as quotes
from kitcall.repairs import router as repairs
from kitcall.sales import router as sales
from kitcall.shoots import router as shoots
from kitcall.stocktakes import router as stocktakes
from kitcall.sync import router as sync
from kitcall.tasks import router as tasks
from kitcall.team import router as team
from kitcall.web import router as web

ROUTERS: list[APIRouter] = [
    # Routes are tried in order, and this is the most frequent request.
    sync.router,
    accounts.router,
    checklists.router,
    checkouts.router,
    comments.router,
    crew.router,
    customers.router,
    exports.router,
    health.router,
    imports.router,
    items.router,
    kits.router,
    labels.router,
    lockbox.router,
    manifests.router,
    notes.router,
    notifications.router,
    parcels.router,
    photos.router,
    quotes.router,
    repairs.router,
    sales.router,
    shoots.router,
    stocktakes.router,
    tasks.router,
    team.router,
    web.router,
]

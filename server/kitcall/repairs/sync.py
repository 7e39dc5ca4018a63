from kitcall.repairs.models import RepairTicket
from kitcall.repairs.schemas import TicketPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("tickets", "ticket.updated", RepairTicket, TicketPublic)]

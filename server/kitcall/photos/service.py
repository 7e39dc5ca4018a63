from uuid import UUID

from kitcall.items.bulk import save_item
from kitcall.items.models import Item
from kitcall.items.schemas import ItemPublic
from kitcall.repairs.models import RepairTicket
from kitcall.repairs.schemas import TicketPublic
from kitcall.writes.transaction import Transaction


async def set_item_photo(
    transaction: Transaction, item_id: UUID, photo_url: str | None
) -> ItemPublic:
    item = await transaction.get_record_or_raise(Item, item_id)
    return save_item(transaction, item, photo_url=photo_url)


async def set_ticket_photo(
    transaction: Transaction, ticket_id: UUID, photo_url: str | None
) -> TicketPublic:
    ticket = await transaction.get_record_or_raise(RepairTicket, ticket_id)
    ticket.photo_url = photo_url
    transaction.save_record(ticket)
    return TicketPublic.model_validate(ticket)

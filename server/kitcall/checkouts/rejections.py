from collections.abc import Collection, Mapping
from typing import NamedTuple
from uuid import UUID

from sqlmodel import select

from kitcall.checkouts.schemas import RejectedLine, RejectionReason
from kitcall.core.rows import get_table
from kitcall.crew.people import get_person_names
from kitcall.items.bulk import IS_LISTED_ITEM
from kitcall.items.models import Item, ItemStatus
from kitcall.writes.transaction import Transaction

REASONS_BY_STATUS = {
    ItemStatus.CHECKED_OUT: RejectionReason.HELD,
    ItemStatus.IN_REPAIR: RejectionReason.IN_REPAIR,
    ItemStatus.RETIRED: RejectionReason.RETIRED,
    # Only a return rejects an item that is available.
    ItemStatus.AVAILABLE: RejectionReason.NOT_ON_CHECKOUT,
}


ITEM = get_table(Item).c
SELECT_ITEM_STATES = select(ITEM.id, ITEM.status, ITEM.holder_id, ITEM.checkout_id).where(
    IS_LISTED_ITEM
)


class ItemState(NamedTuple):
    status: ItemStatus
    holder_id: UUID | None
    checkout_id: UUID | None


async def load_item_states(
    transaction: Transaction, item_ids: Collection[UUID]
) -> dict[UUID, ItemState]:
    rows = (await transaction.execute(SELECT_ITEM_STATES, item_ids=item_ids)).all()
    return {row[0]: ItemState(*row[1:]) for row in rows}


async def build_rejected_lines(
    transaction: Transaction, item_ids: Collection[UUID], states: Mapping[UUID, ItemState]
) -> list[RejectedLine]:
    """Explain, from `states`, why each item of `item_ids` was rejected."""
    item_states = {item_id: states.get(item_id) for item_id in item_ids}
    holder_ids = {state.holder_id for state in item_states.values() if state and state.holder_id}
    names = await get_person_names(transaction.session, transaction.workspace.id, holder_ids)
    return [build_rejected_line(id_, state, names) for id_, state in item_states.items()]


def build_rejected_line(
    item_id: UUID, state: ItemState | None, names: Mapping[UUID, str]
) -> RejectedLine:
    reason = REASONS_BY_STATUS[state.status] if state else RejectionReason.NOT_FOUND
    holder_id = state.holder_id if state else None
    holder_name = names.get(holder_id) if holder_id else None
    explanation = f"held by {holder_name}" if holder_id else reason.replace("_", " ")
    return RejectedLine(
        item_id=item_id,
        reason=reason,
        message=f"rejected: {explanation}",
        holder_id=holder_id,
        holder_name=holder_name,
    )

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checkouts.models import Checkout, LineStatus
from kitcall.checkouts.open_lines import IS_OPEN_CHECKOUT
from kitcall.checkouts.queries import load_line_statuses
from kitcall.checkouts.rejections import build_rejected_lines, load_item_states
from kitcall.checkouts.returns import return_items
from kitcall.checkouts.schemas import RejectedLine, ReturnRequest
from kitcall.core.errors import NotFoundError
from kitcall.shoots.models import Shoot
from kitcall.shoots.queries import load_kit_item_ids
from kitcall.shoots.schemas import CheckoutItems, ExtraGear, ExtraGearReturn, ExtraGearReturnResult
from kitcall.writes.transaction import Transaction


async def load_extra_gear(session: AsyncSession, shoot: Shoot) -> ExtraGear:
    """Return the shoot's extra gear. An item that is flagged as missing is left out."""
    statement = (
        select(Checkout.id)
        .where(
            Checkout.workspace_id == shoot.workspace_id,
            Checkout.shoot_id == shoot.id,
            col(Checkout.kit_id).is_(None),
            IS_OPEN_CHECKOUT,
        )
        .order_by(col(Checkout.created_at))
    )
    checkout_ids = (await session.exec(statement)).all()
    line_statuses = await load_line_statuses(session, shoot.workspace_id, checkout_ids)
    kit_item_ids = await load_kit_item_ids(session, shoot)

    checkouts = []
    for checkout_id in checkout_ids:
        item_ids = [
            item_id
            for item_id, status in line_statuses[checkout_id].items()
            if status is LineStatus.OUT and item_id not in kit_item_ids
        ]
        if item_ids:
            checkouts.append(CheckoutItems(checkout_id=checkout_id, item_ids=item_ids))
    return ExtraGear(checkouts=checkouts)


async def return_extra_gear(
    transaction: Transaction, shoot_id: UUID, request: ExtraGearReturn
) -> ExtraGearReturnResult:
    """Return the listed lines. One that is not extra gear of the shoot is rejected."""
    shoot = await transaction.get_record(Shoot, shoot_id)
    # A shoot that was deleted while the request was queued has left its checkouts without a shoot.
    statement = select(Checkout.id).where(
        Checkout.workspace_id == transaction.workspace.id,
        col(Checkout.id).in_([entry.checkout_id for entry in request.checkouts]),
        Checkout.shoot_id == (shoot.id if shoot else None),
        col(Checkout.kit_id).is_(None),
    )
    extra_checkout_ids = set(await transaction.session.exec(statement))
    if shoot is None and not extra_checkout_ids:
        raise NotFoundError("Shoot", shoot_id)
    kit_item_ids = await load_kit_item_ids(transaction.session, shoot) if shoot else set()

    rejected_lines: list[RejectedLine] = []
    returned_ids: list[UUID] = []
    for entry in request.checkouts:
        excluded_ids = (
            kit_item_ids if entry.checkout_id in extra_checkout_ids else set(entry.item_ids)
        )
        entry_rejections = await return_checkout_items(transaction, entry, excluded_ids)
        rejected_ids = {line.item_id for line in entry_rejections}
        rejected_lines += entry_rejections
        returned_ids += [item_id for item_id in entry.item_ids if item_id not in rejected_ids]
    return ExtraGearReturnResult(returned_item_ids=returned_ids, rejected_lines=rejected_lines)


async def return_checkout_items(
    transaction: Transaction, entry: CheckoutItems, excluded_ids: set[UUID]
) -> list[RejectedLine]:
    """Return the items of `entry` that are not in `excluded_ids`, and reject the others."""
    rejected_lines = []
    if rejected_ids := [item_id for item_id in entry.item_ids if item_id in excluded_ids]:
        states = await load_item_states(transaction, rejected_ids)
        rejected_lines += await build_rejected_lines(transaction, rejected_ids, states)
    if item_ids := [item_id for item_id in entry.item_ids if item_id not in excluded_ids]:
        request = ReturnRequest(item_ids=item_ids)
        result = await return_items(transaction, entry.checkout_id, request)
        rejected_lines += result.rejected_lines
    return rejected_lines

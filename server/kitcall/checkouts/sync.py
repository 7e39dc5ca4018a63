from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checkouts.models import Checkout
from kitcall.checkouts.queries import load_public_checkouts
from kitcall.checkouts.schemas import CheckoutPublic
from kitcall.sync.types import IdQuery, SyncedType


async def load_checkouts(
    session: AsyncSession, workspace_id: UUID, record_ids: IdQuery
) -> list[CheckoutPublic]:
    statement = select(Checkout).where(
        Checkout.workspace_id == workspace_id, col(Checkout.id).in_(record_ids)
    )
    return await load_public_checkouts(session, workspace_id, (await session.exec(statement)).all())


SYNCED_TYPES = [
    SyncedType("checkouts", "checkout.updated", Checkout, CheckoutPublic, load=load_checkouts)
]

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.shoots.models import Shoot, ShootKit
from kitcall.shoots.queries import load_public_shoots
from kitcall.shoots.schemas import ShootKitPublic, ShootPublic
from kitcall.sync.types import IdQuery, SyncedType


async def load_shoots(
    session: AsyncSession, workspace_id: UUID, record_ids: IdQuery
) -> list[ShootPublic]:
    statement = select(Shoot).where(
        Shoot.workspace_id == workspace_id, col(Shoot.id).in_(record_ids)
    )
    return await load_public_shoots(session, workspace_id, (await session.exec(statement)).all())


SYNCED_TYPES = [
    SyncedType("shoots", "shoot.updated", Shoot, ShootPublic, load=load_shoots),
    SyncedType("shoot_kits", "shoot_kit.updated", ShootKit, ShootKitPublic),
]

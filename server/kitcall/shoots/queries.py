from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.pagination import Page, PageRequest, fetch_rows
from kitcall.shoots.models import Shoot, ShootKit
from kitcall.shoots.schemas import ShootPublic


async def load_kit_ids(
    session: AsyncSession, workspace_id: UUID, shoot_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    """Return the ids of the assigned kits, by shoot id."""
    statement = (
        select(ShootKit.shoot_id, ShootKit.kit_id)
        .where(ShootKit.workspace_id == workspace_id, col(ShootKit.shoot_id).in_(shoot_ids))
        .order_by(col(ShootKit.shoot_id), col(ShootKit.kit_id))
    )
    kit_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for shoot_id, kit_id in await session.exec(statement):
        kit_ids[shoot_id].append(kit_id)
    return kit_ids


async def load_public_shoots(
    session: AsyncSession, workspace_id: UUID, shoots: Sequence[Shoot]
) -> list[ShootPublic]:
    kit_ids = await load_kit_ids(session, workspace_id, [shoot.id for shoot in shoots])
    return [ShootPublic(**shoot.model_dump(), kit_ids=kit_ids[shoot.id]) for shoot in shoots]


async def load_public_shoot(session: AsyncSession, shoot: Shoot) -> ShootPublic:
    return (await load_public_shoots(session, shoot.workspace_id, [shoot]))[0]


async def list_shoots(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    first_day: date | None,
    last_day: date | None,
) -> Page[ShootPublic]:
    """Return the shoots that overlap the days `first_day` to `last_day`, by start."""
    statement = select(Shoot).where(Shoot.workspace_id == workspace_id)
    if first_day:
        statement = statement.where(Shoot.end >= first_day)
    if last_day:
        statement = statement.where(Shoot.start <= last_day)
    shoots, next_cursor = await fetch_rows(
        session, statement, page_request, sort_fields=("start", "id")
    )
    results = await load_public_shoots(session, workspace_id, shoots)
    return Page(results=results, next_cursor=next_cursor)

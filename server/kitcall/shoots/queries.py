from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.id_arrays import select_id_list
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.rows import get_table
from kitcall.items.contents import expand_cases
from kitcall.kits.id_lists import parse_ids
from kitcall.kits.models import Kit
from kitcall.shoots.models import Shoot, ShootKit
from kitcall.shoots.schemas import ShootPublic

ASSIGNMENT = get_table(ShootKit).c
KIT_IDS = select_id_list(
    ASSIGNMENT.kit_id,
    ASSIGNMENT.workspace_id == Shoot.workspace_id,
    ASSIGNMENT.shoot_id == Shoot.id,
).label("kit_ids")


async def load_kit_ids(session: AsyncSession, shoot: Shoot) -> list[UUID]:
    statement = select(ShootKit.kit_id).where(
        ShootKit.workspace_id == shoot.workspace_id, ShootKit.shoot_id == shoot.id
    )
    return sorted(await session.exec(statement))


async def load_kit_item_ids(session: AsyncSession, shoot: Shoot) -> set[UUID]:
    """Return the items of the shoot's kits, with the contents of their cases."""
    assigned_kit_ids = select(ShootKit.kit_id).where(
        ShootKit.workspace_id == shoot.workspace_id, ShootKit.shoot_id == shoot.id
    )
    select_lists = select(col(Kit.item_ids)).where(
        Kit.workspace_id == shoot.workspace_id, col(Kit.id).in_(assigned_kit_ids)
    )
    item_ids = (id_ for ids in await session.exec(select_lists) for id_ in parse_ids(ids))
    return await expand_cases(session, shoot.workspace_id, item_ids)


async def load_public_shoot(session: AsyncSession, shoot: Shoot) -> ShootPublic:
    return ShootPublic(**shoot.model_dump(), kit_ids=await load_kit_ids(session, shoot))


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
    return await fetch_page(
        session,
        statement.add_columns(KIT_IDS),
        ShootPublic,
        page_request,
        sort_fields=("start", "id"),
    )

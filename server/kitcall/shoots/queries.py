from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.pagination import Page, PageRequest, fetch_rows
from kitcall.core.rows import (
    RowValues,
    convert_rows,
    fetch_row_values,
    get_table,
)
from kitcall.items.contents import expand_cases
from kitcall.kits.id_lists import parse_ids
from kitcall.kits.models import Kit
from kitcall.shoots.models import Shoot, ShootKit
from kitcall.shoots.schemas import ShootPublic

ASSIGNMENT = get_table(ShootKit).c
SELECT_KIT_IDS = (
    select(ASSIGNMENT.shoot_id, ASSIGNMENT.kit_id)
    .where(
        ASSIGNMENT.workspace_id == bindparam("workspace_id"),
        IsAnyOf(ASSIGNMENT.shoot_id, bind_ids("shoot_ids")),
    )
    .order_by(ASSIGNMENT.shoot_id, ASSIGNMENT.kit_id)
)


async def load_kit_ids(
    session: AsyncSession, workspace_id: UUID, shoot_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    """Return the ids of the assigned kits, by shoot id."""
    parameters = {"workspace_id": workspace_id, "shoot_ids": shoot_ids}
    await session.flush()
    kit_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for row in await fetch_row_values(session, SELECT_KIT_IDS, parameters):
        kit_ids[row["shoot_id"]].append(row["kit_id"])
    return kit_ids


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


async def add_kit_ids(
    session: AsyncSession, workspace_id: UUID, shoots: list[RowValues]
) -> list[RowValues]:
    kit_ids = await load_kit_ids(session, workspace_id, [shoot["id"] for shoot in shoots])
    return [{**shoot, "kit_ids": kit_ids[shoot["id"]]} for shoot in shoots]


async def load_public_shoot(session: AsyncSession, shoot: Shoot) -> ShootPublic:
    [values] = await add_kit_ids(session, shoot.workspace_id, [shoot.model_dump()])
    return ShootPublic(**values)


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
    results = convert_rows(ShootPublic, await add_kit_ids(session, workspace_id, shoots))
    return Page(results=results, next_cursor=next_cursor)

"""Reads a request's member and workspace. Nothing here is cached."""

from collections.abc import Sequence
from contextlib import aclosing
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from aiodataloader import DataLoader
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.core.id_arrays import IsAnyOf, bind_ids

SELECT_CALLERS = (
    select(Member, Workspace).join(Workspace).where(IsAnyOf(col(Member.id), bind_ids("member_ids")))
)


@dataclass(frozen=True)
class Caller:
    member: Member
    workspace: Workspace


async def load_callers(session: AsyncSession, member_ids: Sequence[UUID]) -> list[Caller | None]:
    """Return the callers in the order of `member_ids`, with None for an unknown id."""
    rows = await session.exec(SELECT_CALLERS, params={"member_ids": member_ids})
    callers = {member.id: Caller(member, workspace) for member, workspace in rows}
    return [callers.get(member_id) for member_id in member_ids]


async def load_caller(session: AsyncSession, member_id: UUID) -> Caller | None:
    """Return a caller whose records belong to `session`, which can therefore change them."""
    [caller] = await load_callers(session, [member_id])
    return caller


@cache
def get_batch_loader(engine: AsyncEngine) -> DataLoader[UUID, Caller | None]:
    """Return a loader that reads simultaneous callers in one query. Its records are read-only.

    After a write, every phone pulls at once. The query starts after each of its requests arrived.
    """

    async def load_batch(member_ids: list[UUID]) -> list[Caller | None]:
        async with aclosing(AsyncSession(engine)) as session:
            return await load_callers(session, member_ids)

    return DataLoader(load_batch, cache=False)

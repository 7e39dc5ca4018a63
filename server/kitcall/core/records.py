from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.errors import NotFoundError
from kitcall.core.models import WorkspaceRecord

RecordT = TypeVar("RecordT", bound=WorkspaceRecord)


async def get_record(
    session: AsyncSession, model: type[RecordT], workspace_id: UUID, record_id: UUID
) -> RecordT | None:
    return await session.get(model, {"workspace_id": workspace_id, "id": record_id})


async def get_record_or_raise(
    session: AsyncSession,
    model: type[RecordT],
    workspace_id: UUID,
    record_id: UUID,
    *,
    field: str | None = None,
) -> RecordT:
    """Return the record, or raise NotFoundError for the request field `field`."""
    record = await get_record(session, model, workspace_id, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id, field=field)
    return record


async def get_existing_ids(
    session: AsyncSession,
    model: type[WorkspaceRecord],
    workspace_id: UUID,
    record_ids: Collection[UUID],
) -> set[UUID]:
    """Return the subset of `record_ids` that exist in the workspace."""
    statement = select(model.id).where(
        model.workspace_id == workspace_id, col(model.id).in_(record_ids)
    )
    return set(await session.exec(statement))

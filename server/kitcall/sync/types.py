from collections.abc import Awaitable, Callable, Sequence
from dataclasses import KW_ONLY, dataclass
from uuid import UUID

from sqlalchemy import inspect, select
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kitcall.core.schemas import ApiModel

# A subquery that selects record ids, for use in `column.in_(...)`.
IdQuery = SelectOfScalar[UUID]
RecordLoader = Callable[[AsyncSession, UUID, IdQuery], Awaitable[Sequence[ApiModel]]]


@dataclass(frozen=True)
class SyncedType:
    """A kind of record that clients replicate and that has a Socket.IO event."""

    # The key in the `changes` of GET /sync, in snake_case.
    collection: str
    event_name: str
    model: type[SQLModel]
    schema: type[ApiModel]
    _: KW_ONLY
    is_admin_only: bool = False
    # Needed only if `schema` has a field that is not a column of `model`.
    load: RecordLoader | None = None

    async def load_records(
        self, session: AsyncSession, workspace_id: UUID, record_ids: IdQuery
    ) -> Sequence[ApiModel]:
        if self.load:
            return await self.load(session, workspace_id, record_ids)

        # Selecting columns is several times faster than building ORM instances.
        columns = inspect(self.model, raiseerr=True).columns
        field_names = list(self.schema.model_fields)
        statement = select(*(columns[name] for name in field_names)).where(
            columns.workspace_id == workspace_id, columns.id.in_(record_ids)
        )
        rows = await (await session.connection()).execute(statement)
        return [self.schema(**dict(zip(field_names, row, strict=True))) for row in rows]

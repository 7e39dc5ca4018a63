from dataclasses import KW_ONLY, dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Label, bindparam, select
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.rows import ColumnValues, fetch_column_values, get_table
from kitcall.core.schemas import ApiModel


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
    # The fields of `schema` that are not columns of `model`.
    extra_columns: tuple[Label[Any], ...] = ()

    async def load_columns(
        self, session: AsyncSession, workspace_id: UUID, record_ids: list[UUID]
    ) -> ColumnValues:
        """Return the records' values, by field name."""
        if not record_ids:
            return dict.fromkeys(self.schema.model_fields, ())
        parameters = {"workspace_id": workspace_id, "record_ids": record_ids}
        return await fetch_column_values(session, self._select_rows, parameters)

    @cached_property
    def _select_rows(self) -> Executable:
        columns = get_table(self.model).c
        workspace_column = columns.get("workspace_id", columns.id)
        return select(
            *(column for column in columns if column.name in self.schema.model_fields),
            *self.extra_columns,
        ).where(
            workspace_column == bindparam("workspace_id"),
            IsAnyOf(columns.id, bind_ids("record_ids")),
        )

"""Reads without ORM instances, which cost several times more to build than plain rows."""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any, TypeVar, cast

from pydantic import TypeAdapter
from sqlalchemy import BindParameter, Executable, Label, Select, Table, bindparam, inspect, select
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.schemas import ApiModel

SchemaT = TypeVar("SchemaT", bound=ApiModel)

# The column values of one row, by column name.
RowValues = dict[str, Any]
# The values of several rows, by column name.
ColumnValues = dict[str, Sequence[Any]]


def get_table(model: type[SQLModel]) -> Table:
    return cast(Table, inspect(model, raiseerr=True).local_table)


def bind_columns(table: Table, names: Iterable[str]) -> list[BindParameter[Any]]:
    """Return one parameter for each column, with its name and type, for an INSERT from a SELECT."""
    return [bindparam(name, type_=table.c[name].type) for name in names]


def omit_none(**values: Any) -> dict[str, Any]:
    return {name: value for name, value in values.items() if value is not None}


@cache
def select_by_columns(
    model: type[SQLModel], column_names: tuple[str, ...], *extra_columns: Label[Any]
) -> Select[*tuple[Any, ...]]:
    """Select the rows in which each of `column_names` equals the parameter of that name."""
    columns = get_table(model).c
    return select(model, *extra_columns).where(
        *(columns[name] == bindparam(name) for name in column_names)
    )


async def fetch_row_values(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[RowValues]:
    """Run a SELECT. Changes that the session has not flushed are not visible to it."""
    result = await (await session.connection()).execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_column_values(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any]
) -> ColumnValues:
    """Run a SELECT as fetch_row_values does, and return its result by column."""
    result = await (await session.connection()).execute(statement, parameters)
    column_names = list(result.keys())
    columns = list(zip(*result.all(), strict=True)) or [()] * len(column_names)
    return dict(zip(column_names, columns, strict=True))


@cache
def get_list_adapter(schema: type[ApiModel]) -> TypeAdapter[Any]:
    return TypeAdapter(list[schema])  # type: ignore[valid-type]


def convert_rows(schema: type[SchemaT], rows: Iterable[RowValues]) -> list[SchemaT]:
    records: list[SchemaT] = get_list_adapter(schema).validate_python(rows)
    return records

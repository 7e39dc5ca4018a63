from dataclasses import dataclass
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import Field, StringConstraints, TypeAdapter
from sqlalchemy import literal, tuple_
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kitcall.core.cursors import MAX_CURSOR_LENGTH, decode_cursor, encode_cursor
from kitcall.core.fields import NO_NUL_PATTERN, Timestamp
from kitcall.core.rows import RowValues, SchemaT, convert_rows, fetch_row_values
from kitcall.core.schemas import ApiModel

RowT = TypeVar("RowT", bound=SQLModel)

# A cursor comes from the client, so its values get the checks that a request body gets.
CURSOR_VALUE_TYPES: dict[str, Any] = {
    "str": Annotated[str, StringConstraints(pattern=NO_NUL_PATTERN)],
    "int": Annotated[int, Field(ge=0, lt=2**31)],
    "datetime": Timestamp,
}


class Page(ApiModel, Generic[SchemaT]):
    results: list[SchemaT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=500)] = 50,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageRequestDep = Annotated[PageRequest, Depends(get_page_request)]


@cache
def get_cursor_adapter(model: type[SQLModel], sort_fields: tuple[str, ...]) -> TypeAdapter[Any]:
    field_types: list[Any] = [model.model_fields[name].annotation for name in sort_fields]
    value_types = tuple(CURSOR_VALUE_TYPES.get(type_.__name__, type_) for type_ in field_types)
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


async def fetch_rows(
    session: AsyncSession,
    statement: SelectOfScalar[RowT],
    page_request: PageRequest,
    *,
    sort_fields: tuple[str, ...],
    descending: bool = False,
) -> tuple[list[RowValues], str | None]:
    """Return one keyset page of `statement` and the next cursor.

    `sort_fields` name non-null fields of the selected model that together are unique.
    """
    model = statement.column_descriptions[0]["entity"]
    adapter = get_cursor_adapter(model, sort_fields)
    columns = [getattr(model, name) for name in sort_fields]

    if page_request.cursor:
        values = decode_cursor(adapter, page_request.cursor)
        last_key = tuple_(*(literal(v, c.type) for v, c in zip(values, columns, strict=True)))
        sort_key = tuple_(*columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)

    statement = statement.order_by(*(column.desc() if descending else column for column in columns))
    rows = await fetch_row_values(session, statement.limit(page_request.limit + 1))
    if len(rows) <= page_request.limit:
        return rows, None
    rows = rows[:-1]
    return rows, encode_cursor(adapter, tuple(rows[-1][name] for name in sort_fields))


async def fetch_page(
    session: AsyncSession,
    statement: SelectOfScalar[RowT],
    schema: type[SchemaT],
    page_request: PageRequest,
    *,
    sort_fields: tuple[str, ...],
    descending: bool = False,
) -> Page[SchemaT]:
    """Return one page of `statement`, with each row converted to `schema`."""
    rows, next_cursor = await fetch_rows(
        session, statement, page_request, sort_fields=sort_fields, descending=descending
    )
    return Page(results=convert_rows(schema, rows), next_cursor=next_cursor)

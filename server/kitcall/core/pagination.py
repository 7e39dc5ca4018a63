from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import Annotated, Any, Generic
from uuid import UUID
from weakref import WeakKeyDictionary

from fastapi import Depends, Query
from pydantic import Field, StringConstraints, TypeAdapter
from sqlalchemy import BigInteger, Date, Integer, Select, String, Uuid, bindparam, tuple_
from sqlalchemy.sql.elements import NamedColumn
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

from kitcall.core.cursors import MAX_CURSOR_LENGTH, decode_cursor, encode_cursor
from kitcall.core.fields import NO_NUL_PATTERN, Timestamp
from kitcall.core.rows import RowValues, SchemaT, convert_rows, fetch_row_values, get_table
from kitcall.core.schemas import ApiModel

AnySelect = Select[*tuple[Any, ...]]
SortKey = tuple[Any, ...]
StorableText = Annotated[str, StringConstraints(pattern=NO_NUL_PATTERN)]

# A cursor comes from the client, so its values get the checks that a request body gets.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    AutoString: StorableText,
    String: StorableText,
    Integer: Annotated[int, Field(ge=0, lt=2**31)],
    BigInteger: Annotated[int, Field(ge=0, lt=2**63)],
    UTCDateTime: Timestamp,
    Date: date,
    Uuid: UUID,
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


class Keyset:
    """The order of a list. `columns` are not null in its rows, and together they are unique."""

    def __init__(self, columns: Iterable[NamedColumn[Any]], *, descending: bool = False) -> None:
        self._columns = list(columns)
        self._order = [column.desc() if descending else column for column in self._columns]
        self._last_values = [
            bindparam(f"last_{column.name}", type_=column.type) for column in self._columns
        ]
        sort_key, last_key = tuple_(*self._columns), tuple_(*self._last_values)
        self._is_after_last_key = sort_key < last_key if descending else sort_key > last_key
        value_types = tuple(CURSOR_VALUE_TYPES[type(column.type)] for column in self._columns)
        self._cursor_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[value_types])  # type: ignore[valid-type]
        self._pages: WeakKeyDictionary[AnySelect, dict[bool, AnySelect]] = WeakKeyDictionary()

    def decode_last_key(self, page_request: PageRequest) -> SortKey:
        """Return the key that the page follows, which is empty for the first page."""
        cursor = page_request.cursor
        return decode_cursor(self._cursor_adapter, cursor) if cursor else ()

    def select_page(self, statement: AnySelect, has_last_key: bool) -> AnySelect:
        """Return one page of `statement`, for the parameters of bind_page.

        Building a statement costs as much as running it, so a reused `statement` keeps its pages.
        """
        pages = self._pages.setdefault(statement, {})
        if has_last_key not in pages:
            page = statement.order_by(*self._order).limit(bindparam("row_count"))
            pages[has_last_key] = page.where(self._is_after_last_key) if has_last_key else page
        return pages[has_last_key]

    def bind_page(self, last_key: SortKey, row_count: int) -> dict[str, Any]:
        names = (parameter.key for parameter in self._last_values)
        return {**dict(zip(names, last_key, strict=False)), "row_count": row_count}

    async def fetch_page_rows(
        self,
        session: AsyncSession,
        statement: AnySelect,
        page_request: PageRequest,
        parameters: Mapping[str, Any],
    ) -> tuple[list[RowValues], str | None]:
        """Return one page of `statement`, and the next cursor."""
        last_key = self.decode_last_key(page_request)
        rows = await fetch_row_values(
            session,
            self.select_page(statement, bool(last_key)),
            {**parameters, **self.bind_page(last_key, page_request.limit + 1)},
        )
        return self.split_page(rows, page_request.limit)

    def split_page(self, rows: list[RowValues], limit: int) -> tuple[list[RowValues], str | None]:
        """Return the first `limit` rows, and a cursor if `rows` has more."""
        if len(rows) <= limit:
            return rows, None
        last_key = tuple(rows[limit - 1][column.name] for column in self._columns)
        return rows[:limit], encode_cursor(self._cursor_adapter, last_key)


@cache
def get_keyset(model: type[SQLModel], sort_fields: tuple[str, ...], *, descending: bool) -> Keyset:
    return Keyset(get_table(model).c[sort_fields], descending=descending)


async def fetch_rows(
    session: AsyncSession,
    statement: AnySelect,
    page_request: PageRequest,
    *,
    sort_fields: tuple[str, ...],
    descending: bool = False,
    parameters: Mapping[str, Any] | None = None,
) -> tuple[list[RowValues], str | None]:
    """Return one page of `statement` in the order of a Keyset, and the next cursor."""
    model = statement.column_descriptions[0]["entity"]
    keyset = get_keyset(model, sort_fields, descending=descending)
    return await keyset.fetch_page_rows(session, statement, page_request, parameters or {})


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    schema: type[SchemaT],
    page_request: PageRequest,
    *,
    sort_fields: tuple[str, ...],
    descending: bool = False,
    parameters: Mapping[str, Any] | None = None,
) -> Page[SchemaT]:
    """Return one page of `statement`, with each row converted to `schema`."""
    rows, next_cursor = await fetch_rows(
        session,
        statement,
        page_request,
        sort_fields=sort_fields,
        descending=descending,
        parameters=parameters,
    )
    return Page(results=convert_rows(schema, rows), next_cursor=next_cursor)

"""SQL over a list of ids that travels as one value.

Unlike an IN list, the SQL is the same for any number of ids, so it is compiled and planned once.
"""

from collections.abc import Callable, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Dialect,
    ScalarSelect,
    Text,
    TypeDecorator,
    bindparam,
    cast,
    func,
    select,
    type_coerce,
)
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler
from sqlalchemy.sql.functions import FunctionElement
from sqlalchemy.types import UserDefinedType


class IdArray(UserDefinedType[Iterable[UUID]]):
    """Sends ids as the text of a PostgreSQL array, which is faster than adapting each one."""

    cache_ok = True

    def bind_processor(self, dialect: Dialect) -> Callable[[Iterable[UUID] | None], str]:
        return lambda ids: "{" + ",".join([id_.hex for id_ in ids or ()]) + "}"


class JoinedIds(TypeDecorator[list[str]]):
    """Reads comma-separated ids as a sorted list. Response schemas parse each id."""

    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> list[str]:
        return sorted(value.split(",")) if value else []


def select_id_list(
    id_column: ColumnElement[Any], *conditions: ColumnElement[bool]
) -> ScalarSelect[list[str]]:
    """Return a subquery whose value lists the ids of the rows that meet `conditions`."""
    joined_ids = func.aggregate_strings(cast(id_column, Text), ",")
    return select(type_coerce(joined_ids, JoinedIds)).where(*conditions).scalar_subquery()


def bind_ids(name: str) -> BindParameter[Iterable[UUID]]:
    return bindparam(name, type_=IdArray())


class IsAnyOf(FunctionElement[bool]):
    """`IsAnyOf(column, bind_ids(name))` holds if the column's value is one of the ids."""

    inherit_cache = True


class UnnestIds(FunctionElement[UUID]):
    """`UnnestIds(bind_ids(name)).column_valued("value")` selects one row for each id."""

    inherit_cache = True


@compiles(IsAnyOf)
def compile_is_any_of(element: IsAnyOf, compiler: SQLCompiler, **options: Any) -> str:
    column, ids = (compiler.process(clause, **options) for clause in element.clauses)
    return f"{column} = ANY(CAST({ids} AS uuid[]))"


@compiles(UnnestIds)
def compile_unnest_ids(element: UnnestIds, compiler: SQLCompiler, **options: Any) -> str:
    return f"unnest(CAST({compiler.process(element.clauses, **options)} AS uuid[]))"

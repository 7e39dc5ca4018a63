"""Inserts many rows with one statement, whose only large parameter is a JSON array.

With `executemany`, SQLAlchemy and psycopg convert each value, and PostgreSQL starts each row's
statement separately, which together take twice as long.
"""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Executable, String, Table, bindparam, insert, select
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler
from sqlalchemy.sql.functions import FunctionElement

from kitcall.core.models import WorkspaceTable
from kitcall.core.rows import get_table
from kitcall.writes.transaction import WORKSPACE_ID, Transaction


class JsonRows(FunctionElement[Any]):
    """The objects of a JSON array, as rows with the column types of `target`."""

    # Not cached, because the cache key would lack `target`.
    inherit_cache = False

    def __init__(self, target: Table, parameter_name: str) -> None:
        super().__init__(bindparam(parameter_name, type_=String))
        self.target = target


@compiles(JsonRows)
def compile_json_rows(element: JsonRows, compiler: SQLCompiler, **options: Any) -> str:
    row_type = compiler.preparer.format_table(element.target)
    array = compiler.process(element.clauses, **options)
    return f"json_populate_recordset(CAST(NULL AS {row_type}), CAST({array} AS json))"


def build_insert(target: Table, column_names: Sequence[str]) -> Executable:
    source = JsonRows(target, "rows").table_valued(*column_names)
    return insert(target).from_select(["workspace_id", *column_names], select(WORKSPACE_ID, source))


async def insert_rows(
    transaction: Transaction, model: type[WorkspaceTable], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `rows`, which all have the same keys and no `workspace_id`. It syncs nothing."""
    if rows:
        statement = build_insert(get_table(model), list(rows[0]))
        await transaction.execute(statement, rows=to_json(rows).decode())

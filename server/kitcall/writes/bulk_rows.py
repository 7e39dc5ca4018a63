"""Writes many rows with one statement, which receives them as a JSON array.

With `executemany`, SQLAlchemy and psycopg convert each value, and PostgreSQL starts each row's
statement separately, which together take twice as long.
"""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import String, Table, TableValuedAlias, bindparam, insert, select, update
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler
from sqlalchemy.sql.functions import FunctionElement

from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.models import WorkspaceRecord, WorkspaceTable
from kitcall.core.rows import get_table
from kitcall.writes.transaction import WORKSPACE_ID, Transaction

Rows = Sequence[Mapping[str, Any]]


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


def select_json_rows(target: Table, column_names: Iterable[str]) -> TableValuedAlias:
    return JsonRows(target, "rows").table_valued(*column_names)


async def insert_rows(transaction: Transaction, model: type[WorkspaceTable], rows: Rows) -> None:
    """Insert `rows`, which all have the same keys and no `workspace_id`. It syncs nothing."""
    if not rows:
        return
    table = get_table(model)
    source = select(WORKSPACE_ID, select_json_rows(table, rows[0]))
    statement = insert(table).from_select(["workspace_id", *rows[0]], source)
    await transaction.execute(statement, rows=to_json(rows).decode())


async def update_rows(transaction: Transaction, model: type[WorkspaceRecord], rows: Rows) -> None:
    """Update the record of each row's `id`. The rows all have the same keys. It syncs nothing."""
    if not rows:
        return
    table = get_table(model)
    source = select_json_rows(table, rows[0])
    statement = (
        update(table)
        .values({name: source.c[name] for name in rows[0] if name != "id"})
        .where(table.c.workspace_id == WORKSPACE_ID, table.c.id == source.c.id)
        # Bounds the join while PostgreSQL's statistics still take the workspace for empty.
        .where(IsAnyOf(table.c.id, bind_ids("ids")))
    )
    ids = [row["id"] for row in rows]
    await transaction.execute(statement, rows=to_json(rows).decode(), ids=ids)

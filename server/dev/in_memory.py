"""The stand-in for PostgreSQL and Redis: the real app on SQLite, within one process."""

import sqlite3
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from typing import Any
from uuid import uuid4

from limits.aio.storage import MemoryStorage
from sqlalchemy import AsyncAdaptedQueuePool, Column, Uuid, event
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler
from sqlmodel import SQLModel
from sqlmodel.sql.sqltypes import UTCDateTime

# Importing the routes registers every table.
import kitcall.routers  # noqa: F401
from dev.jobs import InProcessJobQueue, run_jobs_in_process
from kitcall.core.context import AppContext
from kitcall.core.id_arrays import IsAnyOf, UnnestIds
from kitcall.core.rate_limit import RateLimiter
from kitcall.core.settings import Settings
from kitcall.realtime.managers import LocalManager
from kitcall.realtime.publisher import EventPublisher
from kitcall.writes.bulk_rows import JsonRows

# Stands in for the table that PostgreSQL's triggers keep.
CREATE_ITEM_COUNT_VIEW = """
CREATE VIEW item_count (workspace_id, status, holder_id, value) AS
SELECT workspace_id, status, coalesce(holder_id, workspace_id), count(*) FROM item GROUP BY 1, 2, 3
"""


@compiles(UnnestIds, "sqlite")
def compile_unnest_ids(element: UnnestIds, compiler: SQLCompiler, **options: Any) -> str:
    """Rewrite the array text `{a,b}` as the JSON `["a","b"]`, which SQLite can iterate."""
    ids = compiler.process(element.clauses, **options)
    return f"""json_each('["' || replace(trim({ids}, '{{}}'), ',', '","') || '"]')"""


@compiles(IsAnyOf, "sqlite")
def compile_is_any_of(element: IsAnyOf, compiler: SQLCompiler, **options: Any) -> str:
    column, ids = element.clauses
    rows = compiler.process(UnnestIds(ids), **options)
    return f"{compiler.process(column, **options)} IN (SELECT value FROM {rows})"


@compiles(JsonRows, "sqlite")
def compile_json_rows(element: JsonRows, compiler: SQLCompiler, **options: Any) -> str:
    columns = [f'{extract_value(column)} AS "{column.name}"' for column in element.target.columns]
    array = compiler.process(element.clauses, **options)
    return f"(SELECT {', '.join(columns)} FROM json_each({array}))"


def extract_value(column: Column[Any]) -> str:
    """Return SQL that reads `column` from a JSON object, in the form that SQLAlchemy stores."""
    value = f"json_extract(value, '$.{column.name}')"
    if isinstance(column.type, Uuid):
        return f"replace({value}, '-', '')"
    if isinstance(column.type, UTCDateTime):
        return f"strftime('%Y-%m-%d %H:%M:%f000', {value})"
    return value


def copy_partial_index_conditions() -> None:
    """Give SQLite the conditions of partial indexes, such as one open checkout per item."""
    for table in SQLModel.metadata.tables.values():
        for index in table.indexes:
            index.dialect_options["sqlite"]["where"] = index.dialect_options["postgresql"]["where"]


def enable_foreign_keys(connection: Any, connection_record: Any) -> None:
    connection.cursor().execute("PRAGMA foreign_keys = ON")


async def create_sqlite_engine(database_uri: str) -> AsyncEngine:
    # A pool of one serializes transactions. The default pool would interleave them.
    engine = create_async_engine(
        f"sqlite+aiosqlite:///{database_uri}&uri=true",
        poolclass=AsyncAdaptedQueuePool,
        pool_size=1,
        max_overflow=0,
    )
    event.listen(engine.sync_engine, "connect", enable_foreign_keys)
    copy_partial_index_conditions()
    async with engine.begin() as connection:
        await connection.run_sync(SQLModel.metadata.create_all)
        await connection.exec_driver_sql("DROP TABLE item_count")
        await connection.exec_driver_sql(CREATE_ITEM_COUNT_VIEW)
    return engine


@asynccontextmanager
async def open_in_memory_context(settings: Settings) -> AsyncIterator[AppContext]:
    """Yield a context on an empty database."""
    database_uri = f"file:{uuid4().hex}?mode=memory&cache=shared"
    # SQLite discards the data with its last connection, and the pool may replace its own.
    with closing(sqlite3.connect(database_uri, uri=True)):
        engine = await create_sqlite_engine(database_uri)
        context = AppContext(
            settings=settings,
            engine=engine,
            read_engine=engine,
            events=EventPublisher(LocalManager()),
            jobs=InProcessJobQueue(),
            rate_limiter=RateLimiter(MemoryStorage()),
        )
        try:
            async with run_jobs_in_process(context) as context_with_jobs:
                yield context_with_jobs
        finally:
            await context.close()

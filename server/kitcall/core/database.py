from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": 5},
        # Bound parameters hold users' data, which must not reach logs or crash reports.
        hide_parameters=True,
        **engine_options,
    )

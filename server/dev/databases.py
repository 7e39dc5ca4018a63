"""Creates and drops PostgreSQL databases for development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from kitcall.migrations.runner import migrate_database

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/kitcall_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def run_database_command(database_url: str, template: str) -> None:
    """Run `template`, in which {} is the name of the database at `database_url`."""
    name = sql.Identifier(str(make_url(database_url).database))
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(sql.SQL(template).format(name))


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.OperationalError:
        run_database_command(database_url, "CREATE DATABASE {}")
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a migrated database on the server of DATABASE_URL, then drop it."""
    database_url = replace_database_name(get_database_url(), f"kitcall_test_{uuid4().hex}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        run_database_command(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")

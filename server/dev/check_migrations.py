"""Runs `alembic check` on a new, migrated database: `python -m dev.check_migrations`."""

from alembic import command

from dev.databases import create_temporary_database
from kitcall.migrations.runner import build_alembic_config


def main() -> None:
    with create_temporary_database() as database_url:
        command.check(build_alembic_config(database_url))


if __name__ == "__main__":
    main()

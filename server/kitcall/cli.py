"""The `kitcall` command, for the administration of a deployment."""

import argparse
import json

from sqlalchemy import create_engine, func, update

from kitcall.accounts.models import Workspace
from kitcall.app import create_api
from kitcall.core.database import parse_database_url
from kitcall.core.settings import DatabaseSettings, load_settings
from kitcall.migrations.runner import migrate_database


def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(load_settings(DatabaseSettings).database_url)


def reset_sync() -> None:
    """Make every client pull again from the start. Run it after restoring a backup."""
    engine = create_engine(parse_database_url(load_settings(DatabaseSettings).database_url))
    with engine.begin() as connection:
        connection.execute(update(Workspace).values(sync_epoch=func.gen_random_uuid()))


def print_openapi() -> None:
    """Print the OpenAPI file."""
    print(json.dumps(create_api().openapi(), indent=2))


COMMANDS = {"migrate": run_migrations, "reset-sync": reset_sync, "openapi": print_openapi}


def main() -> None:
    parser = argparse.ArgumentParser(prog="kitcall")
    subparsers = parser.add_subparsers(dest="command", required=True)
    for name, command in COMMANDS.items():
        subparsers.add_parser(name, help=command.__doc__)
    COMMANDS[parser.parse_args().command]()

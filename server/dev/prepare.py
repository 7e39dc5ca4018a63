"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import asyncio

import psycopg
import redis
from sqlalchemy import make_url

from dev.databases import prepare_database, replace_database_name
from dev.demo.runner import seed_demo
from kitcall.connections import create_context
from kitcall.core.settings import Settings, load_settings

CONNECT_TIMEOUT_SECONDS = 5


def find_unreachable_services(settings: Settings) -> list[str]:
    """Return one line for each service that does not answer."""
    lines = []
    maintenance_url = replace_database_name(settings.database_url, "postgres")
    try:
        psycopg.connect(maintenance_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        address = make_url(settings.database_url)
        lines.append(
            f"PostgreSQL is not available at {address} ({reason}): start it, or set DATABASE_URL."
        )
    try:
        with redis.Redis.from_url(
            settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as client:
            client.ping()
    except redis.RedisError:
        lines.append(
            f"Redis is not available at {make_url(settings.redis_url)}: start it, or set REDIS_URL."
        )
    return lines


async def seed_database(settings: Settings) -> None:
    context = create_context(settings)
    try:
        await seed_demo(context)
    finally:
        await context.close()


def main() -> None:
    settings = load_settings(Settings)
    if lines := find_unreachable_services(settings):
        raise SystemExit("\n".join(lines))
    print("Preparing the development database.")
    prepare_database(settings.database_url)
    settings.storage_directory.mkdir(parents=True, exist_ok=True)
    asyncio.run(seed_database(settings))


if __name__ == "__main__":
    main()

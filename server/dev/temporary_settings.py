import os
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import redis
from pydantic import SecretStr

from dev.databases import create_temporary_database, get_redis_url
from kitcall.core.settings import Settings


@contextmanager
def create_temporary_redis_prefix() -> Iterator[str]:
    prefix = f"kitcall-test-{uuid4().hex}"
    try:
        yield prefix
    finally:
        with redis.Redis.from_url(get_redis_url()) as client:
            for key in client.scan_iter(f"{prefix}:*"):
                client.delete(key)


@contextmanager
def create_temporary_settings(public_url: str) -> Iterator[Settings]:
    """Yield settings with their own database, Redis prefix and storage, then remove those."""
    with (
        create_temporary_database() as database_url,
        create_temporary_redis_prefix() as redis_prefix,
        tempfile.TemporaryDirectory(prefix="kitcall-storage-") as storage_directory,
    ):
        yield Settings(
            database_url=database_url,
            redis_url=get_redis_url(),
            redis_prefix=redis_prefix,
            secret_key=SecretStr(uuid4().hex),
            public_url=public_url,
            storage_directory=Path(storage_directory),
            cors_origins=["*"],
        )


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that give another API process or a worker the same deployment."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "STORAGE_DIRECTORY": os.fspath(settings.storage_directory),
        "SMTP_URL": settings.smtp_url,
    }

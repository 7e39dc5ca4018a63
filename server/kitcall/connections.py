from collections.abc import Mapping
from typing import Any

from limits.aio.storage import RedisStorage

from kitcall.core.context import AppContext
from kitcall.core.database import create_database_engine, create_read_engine
from kitcall.core.rate_limit import RateLimiter
from kitcall.core.settings import Settings
from kitcall.jobs.queue import CeleryJobQueue, create_celery
from kitcall.realtime.managers import RedisManager
from kitcall.realtime.publisher import EventPublisher

REDIS_TIMEOUT_SECONDS = 1
# Reads and writes each have such a pool. An overflow connection would be opened for each burst.
API_POOL_OPTIONS = {"pool_size": 10, "max_overflow": 0, "pool_use_lifo": True}


def create_context(
    settings: Settings, pool_options: Mapping[str, Any] = API_POOL_OPTIONS
) -> AppContext:
    """Connect to PostgreSQL and Redis. Each connection opens on first use."""
    rate_limit_storage = RedisStorage(
        f"async+{settings.redis_url}",
        implementation="redispy",
        key_prefix=f"{settings.redis_prefix}:limits",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return AppContext(
        settings=settings,
        engine=create_database_engine(settings.database_url, **pool_options),
        read_engine=create_read_engine(settings.database_url, **pool_options),
        events=EventPublisher(
            RedisManager(settings.redis_url, channel=f"{settings.redis_prefix}:events")
        ),
        jobs=CeleryJobQueue(create_celery(settings)),
        rate_limiter=RateLimiter(rate_limit_storage),
    )

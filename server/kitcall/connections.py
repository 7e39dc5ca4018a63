from limits.aio.storage import RedisStorage
from sqlalchemy.ext.asyncio import AsyncEngine

from kitcall.core.context import AppContext
from kitcall.core.database import create_database_engine
from kitcall.core.rate_limit import RateLimiter
from kitcall.core.settings import Settings
from kitcall.jobs.queue import CeleryJobQueue, create_celery
from kitcall.realtime.managers import RedisManager
from kitcall.realtime.publisher import EventPublisher

REDIS_TIMEOUT_SECONDS = 1


def create_context(settings: Settings, engine: AsyncEngine | None = None) -> AppContext:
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
        engine=engine or create_database_engine(settings.database_url, pool_size=10),
        events=EventPublisher(
            RedisManager(settings.redis_url, channel=f"{settings.redis_prefix}:events")
        ),
        jobs=CeleryJobQueue(create_celery(settings)),
        rate_limiter=RateLimiter(rate_limit_storage),
    )

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.rate_limit import RateLimiter
from kitcall.core.settings import Settings
from kitcall.jobs.queue import JobQueue
from kitcall.realtime.publisher import EventPublisher


@dataclass(frozen=True)
class AppContext:
    """The connections to other services. An entry point builds them and passes them in."""

    settings: Settings
    engine: AsyncEngine
    read_engine: AsyncEngine
    events: EventPublisher
    jobs: JobQueue
    rate_limiter: RateLimiter

    def open_session(self) -> AsyncSession:
        return AsyncSession(self.engine, expire_on_commit=False)

    def open_read_session(self) -> AsyncSession:
        """Open a session that has no transaction, so it must not write and cannot stream rows."""
        return AsyncSession(self.read_engine, expire_on_commit=False)

    async def close(self) -> None:
        await self.events.close()
        await self.engine.dispose()
        await self.read_engine.dispose()

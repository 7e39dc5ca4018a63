import logging
from collections.abc import Awaitable, Callable
from typing import TypeVar

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from kitcall.core.errors import RateLimitError

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")


class RateLimiter:
    """Counts attempts in `storage`, or in this process while `storage` is unavailable."""

    def __init__(self, storage: Storage) -> None:
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())

    async def count_attempt(self, limit: RateLimitItem, *key: str) -> None:
        """Count one attempt for `key`. Raise RateLimitError if it exceeds `limit`."""
        if not await self._run(lambda limiter: limiter.hit(limit, *key)):
            raise build_rate_limit_error(limit)

    async def check_limit(self, limit: RateLimitItem, *key: str) -> None:
        """Raise RateLimitError if `key` has used up `limit`, without counting an attempt."""
        if not await self._run(lambda limiter: limiter.test(limit, *key)):
            raise build_rate_limit_error(limit)

    async def clear_attempts(self, limit: RateLimitItem, *key: str) -> None:
        await self._run(lambda limiter: limiter.clear(limit, *key))

    async def _run(self, action: Callable[[FixedWindowRateLimiter], Awaitable[ResultT]]) -> ResultT:
        try:
            return await action(self._shared_limiter)
        except StorageError as error:
            logger.warning("Rate limit storage is unavailable: %s", error.storage_error)
            return await action(self._local_limiter)


def build_rate_limit_error(limit: RateLimitItem) -> RateLimitError:
    return RateLimitError("too_many_attempts", f"the limit of {limit} was exceeded")

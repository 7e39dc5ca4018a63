"""A process's requests write to one workspace in turn, and wait without a pooled connection.

The workspace's row lock alone keeps writes correct. But the requests that wait for it during an
import would use up the pool, and stall every other workspace.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from sqlmodel.ext.asyncio.session import AsyncSession

# A lock exists while a request holds it or waits for it.
LOCKS_BY_WORKSPACE_ID: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


@asynccontextmanager
async def queue_write(session: AsyncSession, workspace_id: UUID) -> AsyncIterator[None]:
    """`session` must only have read so far."""
    lock = LOCKS_BY_WORKSPACE_ID.setdefault(workspace_id, asyncio.Lock())
    if lock.locked():
        # Unlike a rollback, this releases the connection without expiring the loaded records.
        await session.commit()
    async with lock:
        yield

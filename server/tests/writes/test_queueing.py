import asyncio
from uuid import UUID

from kitcall.accounts.models import Workspace
from kitcall.connections import API_POOL_OPTIONS
from kitcall.writes.lifecycle import begin_write
from tests.support.collaboration import create_task

WAITING_WRITE_COUNT = 2 * API_POOL_OPTIONS["pool_size"]


async def test_writes_that_wait_for_a_workspace_do_not_block_another(context, admin, outsider):
    async with context.open_session() as session:
        await begin_write(session, await session.get_one(Workspace, UUID(admin.workspace_id)))
        writes = [asyncio.create_task(create_task(admin)) for _ in range(WAITING_WRITE_COUNT)]

        for _ in range(3):
            await create_task(outsider)

        assert not any(write.done() for write in writes)
    assert len(await asyncio.gather(*writes)) == WAITING_WRITE_COUNT

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import ContextDep, SessionDep


async def get_streaming_session(
    caller: CallerDep, read_session: SessionDep, context: ContextDep
) -> AsyncIterator[AsyncSession]:
    """Replace the session that read `caller`, because a server-side cursor needs a transaction."""
    await read_session.close()
    async with context.open_session() as session:
        yield session


StreamingSessionDep = Annotated[AsyncSession, Depends(get_streaming_session, scope="function")]

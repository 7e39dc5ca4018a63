from collections.abc import AsyncIterator
from contextlib import aclosing
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.context import AppContext


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. That of a GET request has no transaction."""
    context = await get_context(request)
    open_session = context.open_read_session if request.method == "GET" else context.open_session
    async with aclosing(open_session()) as session:
        yield session


ContextDep = Annotated[AppContext, Depends(get_context)]
# The function scope releases the connection, and any lock, before the response is sent.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]

from functools import partial
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kitcall.accounts.access import CallerLoader, authenticate_token
from kitcall.accounts.callers import Caller, get_batch_loader, load_caller
from kitcall.accounts.models import Member
from kitcall.core.dependencies import SessionDep, get_context
from kitcall.core.errors import ForbiddenError, UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False)


async def get_caller(
    request: Request,
    session: SessionDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "the Authorization header has no bearer token")
    context = await get_context(request)
    loader: CallerLoader = (
        get_batch_loader(context.read_engine).load
        if request.method == "GET"
        else partial(load_caller, session)
    )
    return await authenticate_token(context.settings, credentials.credentials, loader)


CallerDep = Annotated[Caller, Depends(get_caller)]


def check_admin(member: Member) -> None:
    if not member.is_admin:
        raise ForbiddenError("admin_required", "this route requires the admin role")


async def require_admin(caller: CallerDep) -> None:
    check_admin(caller.member)


# Pass as `dependencies=` to a router or a route.
ADMIN_ONLY = [Depends(require_admin)]

from fastapi import APIRouter, Request
from limits import RateLimitItemPerMinute

from kitcall.accounts import service
from kitcall.accounts.access import issue_access_token
from kitcall.accounts.dependencies import CallerDep
from kitcall.accounts.manager import hash_password
from kitcall.accounts.schemas import (
    AccessToken,
    LoginRequest,
    MemberPublic,
    Profile,
    SignupRequest,
    WorkspacePublic,
)
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.core.errors import UnauthorizedError
from kitcall.writes.lifecycle import begin_write, commit_write

router = APIRouter(tags=["accounts"])

LOGIN_LIMIT_PER_EMAIL = RateLimitItemPerMinute(10, multiples=15)
FAILED_LOGIN_LIMIT_PER_HOST = RateLimitItemPerMinute(100, multiples=15)


@router.post("/auth/signup", status_code=201)
async def sign_up(body: SignupRequest, session: SessionDep, context: ContextDep) -> AccessToken:
    hashed_password = await hash_password(body.password)
    transaction = await begin_write(session, await service.insert_workspace(session, body))
    member = await service.create_first_admin(transaction, body, hashed_password)
    await commit_write(context, transaction)
    return issue_access_token(context.settings, member)


@router.post("/auth/login")
async def log_in(
    body: LoginRequest, request: Request, session: SessionDep, context: ContextDep
) -> AccessToken:
    host = request.client.host if request.client else ""
    limiter = context.rate_limiter
    await limiter.check_limit(FAILED_LOGIN_LIMIT_PER_HOST, "login", host)
    await limiter.count_attempt(LOGIN_LIMIT_PER_EMAIL, "login", body.email)
    try:
        member = await service.verify_login(session, body)
    except UnauthorizedError:
        await limiter.count_attempt(FAILED_LOGIN_LIMIT_PER_HOST, "login", host)
        raise
    await limiter.clear_attempts(LOGIN_LIMIT_PER_EMAIL, "login", body.email)
    return issue_access_token(context.settings, member)


@router.post("/auth/refresh")
async def refresh_token(caller: CallerDep, context: ContextDep) -> AccessToken:
    return issue_access_token(context.settings, caller.member)


@router.get("/me")
async def get_profile(caller: CallerDep, context: ContextDep) -> Profile:
    return Profile(
        **dict(MemberPublic.model_validate(caller.member)),
        workspace=WorkspacePublic.model_validate(caller.workspace),
        public_url=context.settings.public_url,
    )

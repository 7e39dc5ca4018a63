from fastapi import APIRouter, BackgroundTasks, Request, Response
from limits import RateLimitItemPerHour, RateLimitItemPerMinute

from kitcall.accounts import deletion, passwords, service
from kitcall.accounts.access import issue_access_token
from kitcall.accounts.dependencies import CallerDep
from kitcall.accounts.manager import hash_password
from kitcall.accounts.models import Workspace
from kitcall.accounts.schemas import (
    AccessToken,
    AccountDeletion,
    LoginRequest,
    MemberPublic,
    PasswordChange,
    PasswordReset,
    PasswordResetRequest,
    Profile,
    ProfileUpdate,
    SignupRequest,
    WorkspacePublic,
)
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.core.errors import UnauthorizedError
from kitcall.writes.lifecycle import begin_write, commit_write
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["accounts"])

LOGIN_LIMIT_PER_EMAIL = RateLimitItemPerMinute(10, multiples=15)
FAILED_LOGIN_LIMIT_PER_HOST = RateLimitItemPerMinute(100, multiples=15)
RESET_LIMIT_PER_EMAIL = RateLimitItemPerHour(5)
RESET_LIMIT_PER_HOST = RateLimitItemPerHour(50)


def get_client_host(request: Request) -> str:
    return request.client.host if request.client else ""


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
    host = get_client_host(request)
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


@router.post("/auth/forgot-password", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, request: Request, tasks: BackgroundTasks, context: ContextDep
) -> None:
    """Mail a reset link. The response is the same whether or not the address has an account."""
    limiter = context.rate_limiter
    await limiter.count_attempt(RESET_LIMIT_PER_HOST, "reset", get_client_host(request))
    await limiter.count_attempt(RESET_LIMIT_PER_EMAIL, "reset", body.email)
    # The look-up follows the response, so that the response time reveals nothing either.
    tasks.add_task(passwords.send_reset_link, context, body.email)


@router.post("/auth/reset-password")
async def reset_password(
    body: PasswordReset, session: SessionDep, context: ContextDep
) -> AccessToken:
    member = await passwords.get_reset_member(session, context.settings, body.token)
    hashed_password = await hash_password(body.password)
    transaction = await begin_write(session, await session.get_one(Workspace, member.workspace_id))
    await passwords.reset_password(transaction, context.settings, body.token, hashed_password)
    await commit_write(context, transaction)
    await context.rate_limiter.clear_attempts(LOGIN_LIMIT_PER_EMAIL, "login", member.email)
    return issue_access_token(context.settings, member)


@router.get("/me")
async def get_profile(caller: CallerDep, context: ContextDep) -> Profile:
    return Profile(
        **dict(MemberPublic.model_validate(caller.member)),
        workspace=WorkspacePublic.model_validate(caller.workspace),
        public_url=context.settings.public_url,
    )


@router.put("/me", response_model=MemberPublic)
async def update_profile(body: ProfileUpdate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.update_profile(transaction, body))


# The routes that take a password do not use Writer, which stores a fast hash of the request.
@router.post("/me/password")
async def change_password(
    body: PasswordChange, caller: CallerDep, session: SessionDep, context: ContextDep
) -> AccessToken:
    """End every earlier token, and return the one that replaces the caller's."""
    await passwords.confirm_password(
        context, caller.member, body.current_password, field="currentPassword"
    )
    hashed_password = await hash_password(body.new_password)
    transaction = await begin_write(session, caller.workspace, actor=caller.member)
    await passwords.set_password(
        transaction, await service.reload_actor(transaction), hashed_password
    )
    await commit_write(context, transaction)
    return issue_access_token(context.settings, caller.member)


@router.post("/me/delete", status_code=204)
async def delete_account(
    body: AccountDeletion, caller: CallerDep, session: SessionDep, context: ContextDep
) -> None:
    await passwords.confirm_password(context, caller.member, body.password, field="password")
    transaction = await begin_write(session, caller.workspace, actor=caller.member)
    await deletion.delete_own_account(transaction, body)
    await commit_write(context, transaction)

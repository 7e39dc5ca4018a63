"""Password changes and resets.

The reset flow of fastapi-users' manager runs Argon2 on the event loop three times. A reset token
here carries the member's token version instead, which any password change increments.
"""

from datetime import timedelta
from uuid import UUID

import jwt
from fastapi_users.jwt import decode_jwt, generate_jwt
from limits import RateLimitItemPerMinute
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.manager import MemberDatabase, verify_password
from kitcall.accounts.models import Member, Workspace
from kitcall.accounts.service import revoke_access
from kitcall.core.context import AppContext
from kitcall.core.errors import GoneError, InvalidInputError
from kitcall.core.settings import Settings
from kitcall.mail.outbox import enqueue_mail
from kitcall.web.links import build_token_url
from kitcall.writes.lifecycle import begin_write, commit_write
from kitcall.writes.transaction import Transaction

RESET_TOKEN_AUDIENCE = "kitcall:reset"
RESET_TOKEN_LIFETIME = timedelta(hours=1)
CONFIRMATION_LIMIT_PER_MEMBER = RateLimitItemPerMinute(10, multiples=15)


async def confirm_password(
    context: AppContext, member: Member, password: str, *, field: str
) -> None:
    """Raise unless `password` is the member's. The status is not 401, which signs a client out."""
    limit_key = ("confirm", str(member.id))
    await context.rate_limiter.count_attempt(CONFIRMATION_LIMIT_PER_MEMBER, *limit_key)
    if not await verify_password(password, member.hashed_password):
        raise InvalidInputError("wrong_password", f"{field} does not match", field=field)
    await context.rate_limiter.clear_attempts(CONFIRMATION_LIMIT_PER_MEMBER, *limit_key)


async def set_password(transaction: Transaction, member: Member, hashed_password: str) -> None:
    revoke_access(transaction, member)
    await MemberDatabase(transaction.session).update(member, {"hashed_password": hashed_password})


async def send_reset_link(context: AppContext, email: str) -> None:
    async with context.open_session() as session:
        member = await MemberDatabase(session).get_by_email(email)
        if member is None or not member.is_active:
            return
        workspace = await session.get_one(Workspace, member.workspace_id)
        transaction = await begin_write(session, workspace)
        token = issue_reset_token(context.settings, member)
        enqueue_mail(
            transaction,
            recipient=member.email,
            subject="Reset your Kitcall password",
            template="accounts/templates/password_reset",
            url=build_token_url(context.settings, "reset-password", token),
        )
        await commit_write(context, transaction)


def issue_reset_token(settings: Settings, member: Member) -> str:
    claims = {"sub": str(member.id), "aud": RESET_TOKEN_AUDIENCE, "ver": member.token_version}
    return generate_jwt(claims, settings.secret_key, int(RESET_TOKEN_LIFETIME.total_seconds()))


async def get_reset_member(session: AsyncSession, settings: Settings, token: str) -> Member:
    """Return the member whose password `token` may reset, as stored now."""
    expired_error = GoneError("reset_link_expired", "token is invalid, used or expired")
    try:
        claims = decode_jwt(token, settings.secret_key, [RESET_TOKEN_AUDIENCE])
    except (jwt.PyJWTError, UnicodeError) as error:
        raise expired_error from error
    member = await session.get(Member, UUID(claims["sub"]), populate_existing=True)
    if member is None or member.token_version != claims["ver"]:
        raise expired_error
    return member


async def reset_password(
    transaction: Transaction, settings: Settings, token: str, hashed_password: str
) -> None:
    """Check `token` under the lock, so that concurrent requests cannot both use it."""
    member = await get_reset_member(transaction.session, settings, token)
    await set_password(transaction, member, hashed_password)

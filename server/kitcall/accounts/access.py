"""Access tokens, and the caller that a token identifies."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt
from fastapi_users.jwt import decode_jwt, generate_jwt
from pydantic import SecretStr

from kitcall.accounts.callers import Caller
from kitcall.accounts.models import Member
from kitcall.accounts.schemas import AccessToken
from kitcall.core.clock import get_now
from kitcall.core.errors import UnauthorizedError
from kitcall.core.settings import Settings

TOKEN_AUDIENCE = "kitcall:access"
TOKEN_LIFETIME = timedelta(days=30)

CallerLoader = Callable[[UUID], Awaitable[Caller | None]]


def issue_access_token(settings: Settings, member: Member) -> AccessToken:
    claims = {"sub": str(member.id), "aud": TOKEN_AUDIENCE, "ver": member.token_version}
    lifetime_seconds = int(TOKEN_LIFETIME.total_seconds())
    return AccessToken(access_token=generate_jwt(claims, settings.secret_key, lifetime_seconds))


@lru_cache(maxsize=4096)
def verify_signature(token: str, secret_key: SecretStr) -> dict[str, Any]:
    """Return the token's claims. Only this is cached: expiry and access are checked each time."""
    return decode_jwt(token, secret_key, [TOKEN_AUDIENCE])


async def authenticate_token(settings: Settings, token: str, load_caller: CallerLoader) -> Caller:
    """Return the token's member and workspace as they are stored now."""
    try:
        claims = verify_signature(token, settings.secret_key)
    except (jwt.PyJWTError, UnicodeError) as error:
        raise UnauthorizedError("invalid_token", "the token is invalid or expired") from error
    if claims["exp"] <= get_now().timestamp():
        raise UnauthorizedError("invalid_token", "the token is expired")

    caller = await load_caller(UUID(claims["sub"]))
    # An unknown member is not reported as removed: that would make the phone erase its data,
    # and a restore from an older backup also leaves a member unknown.
    if caller is None:
        raise UnauthorizedError("invalid_token", "the token's member does not exist")
    check_token_version(caller.member, claims["ver"])
    return caller


def check_token_version(member: Member, token_version: int) -> None:
    if not member.is_active:
        raise UnauthorizedError("member_removed", "the member was removed from the workspace")
    if token_version != member.token_version:
        raise UnauthorizedError("invalid_token", "the token was revoked")

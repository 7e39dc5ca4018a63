"""The fastapi-users adapter and manager for Member."""

from typing import Any
from uuid import UUID

import anyio
from fastapi_users import BaseUserManager, UUIDIDMixin
from fastapi_users.db import BaseUserDatabase
from fastapi_users.password import PasswordHelper
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.errors import ConflictError

# The Argon2id parameters that OWASP recommends. Each hash in progress holds 19 MiB.
PASSWORD_HELPER = PasswordHelper(
    PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])
)
HASHING_THREAD_LIMITER = anyio.CapacityLimiter(2)


async def hash_password(password: str) -> str:
    return await anyio.to_thread.run_sync(
        PASSWORD_HELPER.hash, password, limiter=HASHING_THREAD_LIMITER
    )


async def verify_password(password: str, hashed_password: str) -> bool:
    is_valid, _ = await anyio.to_thread.run_sync(
        PASSWORD_HELPER.verify_and_update, password, hashed_password, limiter=HASHING_THREAD_LIMITER
    )
    return is_valid


class MemberDatabase(BaseUserDatabase[Member, UUID]):
    """Flushes and never commits, so that an account is created atomically with its workspace."""

    def __init__(self, session: AsyncSession) -> None:
        self.session = session

    async def get(self, id: UUID) -> Member | None:  # noqa: A002
        return await self.session.get(Member, id)

    async def get_by_email(self, email: str) -> Member | None:
        return (await self.session.exec(select(Member).where(Member.email == email))).first()

    async def create(self, create_dict: dict[str, Any]) -> Member:
        member = Member(**create_dict)
        self.session.add(member)
        try:
            await self.session.flush()
        except IntegrityError as error:
            message = "email already has an account"
            raise ConflictError("email_already_used", message, field="email") from error
        return member

    async def update(self, user: Member, update_dict: dict[str, Any]) -> Member:
        user.sqlmodel_update(update_dict)
        await self.session.flush()
        return user


class MemberManager(UUIDIDMixin, BaseUserManager[Member, UUID]):
    def __init__(self, session: AsyncSession) -> None:
        super().__init__(MemberDatabase(session), PASSWORD_HELPER)

    async def verify_credentials(self, email: str, password: str) -> Member | None:
        """Return the member with these credentials, hashing off the event loop."""
        member = await self.user_db.get_by_email(email)
        if member is None:
            # Hash anyway, so that the response time does not reveal which addresses exist.
            await hash_password(password)
            return None
        return member if await verify_password(password, member.hashed_password) else None

from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.access import check_token_version
from kitcall.accounts.manager import MemberDatabase, MemberManager
from kitcall.accounts.models import Member, Role, Workspace
from kitcall.accounts.schemas import LoginRequest, MemberPublic, ProfileUpdate, SignupRequest
from kitcall.core.errors import UnauthorizedError
from kitcall.writes.transaction import Transaction


async def insert_workspace(session: AsyncSession, request: SignupRequest) -> Workspace:
    workspace = Workspace(
        name=request.workspace_name, time_zone=request.time_zone, currency=request.currency
    )
    session.add(workspace)
    await session.flush()
    return workspace


async def create_member(
    transaction: Transaction, *, name: str, email: str, role: Role, hashed_password: str
) -> Member:
    member = await MemberDatabase(transaction.session).create(
        {
            "workspace_id": transaction.workspace.id,
            "name": name,
            "email": email,
            "role": role,
            "hashed_password": hashed_password,
        }
    )
    transaction.mark_changed(Member, [member.id])
    return member


async def create_first_admin(
    transaction: Transaction, request: SignupRequest, hashed_password: str
) -> Member:
    transaction.mark_changed(Workspace, [transaction.workspace.id])
    return await create_member(
        transaction,
        name=request.name or request.email.partition("@")[0],
        email=request.email,
        role=Role.ADMIN,
        hashed_password=hashed_password,
    )


async def verify_login(session: AsyncSession, request: LoginRequest) -> Member:
    member = await MemberManager(session).verify_credentials(request.email, request.password)
    if member is None or not member.is_active:
        message = "email and password do not match"
        raise UnauthorizedError("invalid_credentials", message, field="password")
    return member


async def update_profile(transaction: Transaction, request: ProfileUpdate) -> MemberPublic:
    member = await reload_actor(transaction)
    member.sqlmodel_update(request.get_changes())
    transaction.mark_changed(Member, [member.id])
    return MemberPublic.model_validate(member)


async def reload_actor(transaction: Transaction) -> Member:
    """Return the acting member as stored now. Authentication read it before the lock was held."""
    member = transaction.member
    token_version = member.token_version
    await transaction.session.refresh(member)
    check_token_version(member, token_version)
    return member


def revoke_access(transaction: Transaction, member: Member) -> None:
    """End the member's tokens, password reset links and sockets."""
    member.token_version += 1
    transaction.disconnected_member_ids.add(member.id)

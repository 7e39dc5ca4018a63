from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.accounts.service import create_member
from kitcall.core.clock import get_now
from kitcall.core.errors import ConflictError, GoneError
from kitcall.core.settings import Settings
from kitcall.core.tokens import generate_token, hash_token
from kitcall.mail.outbox import enqueue_mail
from kitcall.team.members import reload_admin
from kitcall.team.models import Invitation
from kitcall.team.schemas import (
    InvitationAcceptance,
    InvitationCreate,
    InvitationPreview,
    InvitationPublic,
    InvitationWithToken,
)
from kitcall.web.links import build_token_url
from kitcall.writes.transaction import Transaction

INVITATION_LIFETIME = timedelta(days=7)


async def create_invitation(
    transaction: Transaction, settings: Settings, request: InvitationCreate
) -> InvitationWithToken:
    """Invite `request.email`, which ends any earlier invitation of that address."""
    await reload_admin(transaction)
    await check_not_member(transaction, request.email)
    await transaction.session.exec(
        delete(Invitation).where(
            col(Invitation.workspace_id) == transaction.workspace.id,
            col(Invitation.email) == request.email,
        )
    )
    token = generate_token()
    now = get_now()
    invitation = Invitation(
        workspace_id=transaction.workspace.id,
        email=request.email,
        role=request.role,
        token_hash=hash_token(token),
        invited_by=transaction.member.id,
        created_at=now,
        expires_at=now + INVITATION_LIFETIME,
    )
    transaction.session.add(invitation)
    url = build_token_url(settings, "accept-invitation", token)
    if request.send_mail:
        enqueue_mail(
            transaction,
            recipient=request.email,
            subject=f"Join {transaction.workspace.name} on Kitcall",
            template="team/templates/invitation",
            inviter_name=transaction.member.name,
            url=url,
        )
    public_invitation = InvitationPublic.model_validate(invitation)
    return InvitationWithToken(**dict(public_invitation), token=token, url=url)


async def check_not_member(transaction: Transaction, email: str) -> None:
    statement = select(Member).where(
        Member.workspace_id == transaction.workspace.id, Member.email == email
    )
    member = (await transaction.session.exec(statement)).first()
    if member is None:
        return
    if member.is_active:
        raise ConflictError("already_member", "email belongs to a member", field="email")
    raise ConflictError("already_removed", "email belongs to a removed member", field="email")


async def revoke_invitation(transaction: Transaction, invitation_id: UUID) -> None:
    invitation = await transaction.get_record_or_raise(Invitation, invitation_id)
    await transaction.session.delete(invitation)


async def preview_invitation(session: AsyncSession, token: str) -> InvitationPreview:
    invitation = await get_valid_invitation(session, token)
    return InvitationPreview(
        email=invitation.email,
        role=invitation.role,
        workspace_name=(await session.get_one(Workspace, invitation.workspace_id)).name,
        inviter_name=(await session.get_one(Member, invitation.invited_by)).name,
    )


async def get_valid_invitation(session: AsyncSession, token: str) -> Invitation:
    statement = select(Invitation).where(
        Invitation.token_hash == hash_token(token), Invitation.expires_at > get_now()
    )
    invitation = (await session.exec(statement)).first()
    if invitation is None:
        raise GoneError("invitation_expired", "token is unknown, used, revoked or expired")
    return invitation


async def accept_invitation(
    transaction: Transaction, request: InvitationAcceptance, hashed_password: str
) -> Member:
    invitation = await get_valid_invitation(transaction.session, request.token)
    await transaction.session.delete(invitation)
    return await create_member(
        transaction,
        name=request.name,
        email=invitation.email,
        role=invitation.role,
        hashed_password=hashed_password,
    )

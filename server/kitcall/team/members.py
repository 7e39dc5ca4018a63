"""Role changes, removal and restoration. An active admin remains after each of them."""

from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select

from kitcall.accounts.dependencies import check_admin
from kitcall.accounts.models import Member, Role
from kitcall.accounts.schemas import MemberPublic
from kitcall.accounts.service import reload_actor, revoke_access
from kitcall.core.errors import ConflictError, NotFoundError
from kitcall.team.models import Invitation
from kitcall.writes.transaction import Transaction


async def change_role(transaction: Transaction, member_id: UUID, role: Role) -> MemberPublic:
    member = await get_managed_member(transaction, member_id)
    if member.role is not role:
        await end_admin_role(transaction, member)
        member.role = role
        transaction.mark_changed(Member, [member.id])
        # A socket's rooms are chosen by role when it connects.
        transaction.disconnected_member_ids.add(member.id)
    return MemberPublic.model_validate(member)


async def remove_member(transaction: Transaction, member_id: UUID) -> None:
    await deactivate_member(transaction, await get_managed_member(transaction, member_id))


async def restore_member(transaction: Transaction, member_id: UUID) -> MemberPublic:
    member = await get_managed_member(transaction, member_id)
    member.is_active = True
    transaction.mark_changed(Member, [member.id])
    return MemberPublic.model_validate(member)


async def delete_removed_account(transaction: Transaction, member_id: UUID) -> None:
    """Delete the account of a removed member, who can no longer sign in to do it."""
    member = await get_managed_member(transaction, member_id)
    if member.is_active:
        raise ConflictError("member_is_active", f"member {member_id} must be removed first")
    erase_account(transaction, member)


async def deactivate_member(transaction: Transaction, member: Member) -> None:
    """End the member's access. Their history and the items they hold stay as they are."""
    await end_admin_role(transaction, member)
    revoke_access(transaction, member)
    member.is_active = False
    member.push_token = None
    transaction.mark_changed(Member, [member.id])


def erase_account(transaction: Transaction, member: Member) -> None:
    """Erase all but the name, which the workspace's history shows. The address is free again."""
    member.email = f"{member.id}@deleted.invalid"
    member.hashed_password = ""
    member.job_title = None
    member.is_deleted = True
    transaction.mark_changed(Member, [member.id])


async def end_admin_role(transaction: Transaction, member: Member) -> None:
    """Refuse if `member` is the last admin. Revoke their invitations, whose links they may hold."""
    if not member.is_admin:
        return
    if not await has_other_member(transaction, member, role=Role.ADMIN):
        raise ConflictError("last_admin", f"member {member.id} is the workspace's last admin")
    await transaction.session.exec(
        delete(Invitation).where(
            col(Invitation.workspace_id) == member.workspace_id,
            col(Invitation.invited_by) == member.id,
        )
    )


async def has_other_member(
    transaction: Transaction, member: Member, *, role: Role | None = None
) -> bool:
    statement = select(Member.id).where(
        Member.workspace_id == member.workspace_id, Member.id != member.id, Member.is_active
    )
    if role:
        statement = statement.where(Member.role == role)
    return (await transaction.session.exec(statement.limit(1))).first() is not None


async def reload_admin(transaction: Transaction) -> None:
    """Refuse an actor who was demoted or removed while the request waited for the lock."""
    check_admin(await reload_actor(transaction))


async def get_managed_member(transaction: Transaction, member_id: UUID) -> Member:
    await reload_admin(transaction)
    member = await transaction.session.get(Member, member_id)
    if member is None or member.workspace_id != transaction.workspace.id or member.is_deleted:
        raise NotFoundError("Member", member_id)
    return member

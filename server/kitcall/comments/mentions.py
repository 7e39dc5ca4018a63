from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from kitcall.accounts.models import Member
from kitcall.comments.models import Comment
from kitcall.notifications.models import NotificationKind, NotificationTarget
from kitcall.notifications.service import notify_member
from kitcall.writes.transaction import Transaction


async def set_mentions(
    transaction: Transaction, comment: Comment, requested_ids: Sequence[UUID]
) -> None:
    """Store the valid `requested_ids`, and notify each member whom `comment` did not mention."""
    member_ids = await filter_mentionable_ids(transaction, requested_ids)
    for member_id in member_ids:
        if str(member_id) not in comment.mention_ids:
            notify_member(
                transaction,
                member_id,
                NotificationKind.MENTION,
                target_type=NotificationTarget(comment.parent_type),
                target_id=comment.parent_id,
                text=comment.text,
                comment_id=comment.id,
            )
    comment.mention_ids = [str(member_id) for member_id in member_ids]


async def filter_mentionable_ids(
    transaction: Transaction, requested_ids: Sequence[UUID]
) -> list[UUID]:
    """Return the other active members among `requested_ids`, once each and in the same order."""
    if not requested_ids:
        return []
    statement = select(Member.id).where(
        Member.workspace_id == transaction.workspace.id,
        Member.id != transaction.member.id,
        col(Member.is_active),
        col(Member.id).in_(requested_ids),
    )
    mentionable_ids = set(await transaction.session.exec(statement))
    return [member_id for member_id in dict.fromkeys(requested_ids) if member_id in mentionable_ids]

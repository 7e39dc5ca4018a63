from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.notifications.models import Notification, NotificationKind, NotificationTarget
from kitcall.notifications.schemas import NotificationPublic
from kitcall.writes.transaction import Transaction

MAX_TEXT_LENGTH = 300


def notify_member(
    transaction: Transaction,
    recipient_id: UUID,
    kind: NotificationKind,
    *,
    target_type: NotificationTarget,
    target_id: UUID,
    text: str,
    comment_id: UUID | None = None,
) -> None:
    """Store a notification for `recipient_id`, unless that is the acting member."""
    if recipient_id == transaction.member.id:
        return
    notification = Notification(
        workspace_id=transaction.workspace.id,
        recipient_id=recipient_id,
        actor_id=transaction.member.id,
        kind=kind,
        target_type=target_type,
        target_id=target_id,
        comment_id=comment_id,
        text=text[:MAX_TEXT_LENGTH],
        created_at=transaction.occurred_at,
    )
    transaction.session.add(notification)
    transaction.mark_changed(Notification, [notification.id], recipient_id)


async def list_notifications(
    session: AsyncSession, member: Member, page_request: PageRequest
) -> Page[NotificationPublic]:
    statement = select(Notification).where(
        Notification.workspace_id == member.workspace_id, Notification.recipient_id == member.id
    )
    return await fetch_page(
        session,
        statement,
        NotificationPublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
    )


async def mark_notifications_read(
    transaction: Transaction, notification_ids: Sequence[UUID]
) -> None:
    """Mark the acting member's unread notifications among `notification_ids`."""
    statement = (
        update(Notification)
        .where(
            col(Notification.workspace_id) == transaction.workspace.id,
            col(Notification.recipient_id) == transaction.member.id,
            col(Notification.id).in_(notification_ids),
            col(Notification.read_at).is_(None),
        )
        .values(read_at=transaction.occurred_at)
        .returning(col(Notification.id))
    )
    changed_ids = (await transaction.session.exec(statement)).scalars()
    transaction.mark_changed(Notification, changed_ids, transaction.member.id)


async def delete_notifications(
    transaction: Transaction,
    target_type: NotificationTarget,
    target_id: UUID,
    *,
    comment_id: UUID | None = None,
) -> None:
    """Delete every member's notifications for the target, or only those for `comment_id`."""
    statement = delete(Notification).where(
        col(Notification.workspace_id) == transaction.workspace.id,
        col(Notification.target_type) == target_type,
        col(Notification.target_id) == target_id,
    )
    if comment_id:
        statement = statement.where(col(Notification.comment_id) == comment_id)
    rows = await transaction.session.exec(
        statement.returning(col(Notification.id), col(Notification.recipient_id))
    )
    for notification_id, recipient_id in rows:
        transaction.mark_deleted(Notification, [notification_id], recipient_id)


async def set_push_token(transaction: Transaction, token: str | None) -> None:
    transaction.member.push_token = token
    transaction.session.add(transaction.member)

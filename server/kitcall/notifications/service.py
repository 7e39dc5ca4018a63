from uuid import UUID

from kitcall.notifications.models import Notification, NotificationKind, NotificationTarget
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
        text=text[:MAX_TEXT_LENGTH],
        created_at=transaction.occurred_at,
    )
    transaction.session.add(notification)
    transaction.mark_changed(Notification, [notification.id], recipient_id)

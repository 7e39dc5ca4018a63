from fastapi import APIRouter, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.notifications import service
from kitcall.notifications.schemas import (
    NotificationPublic,
    NotificationReadRequest,
    PushTokenUpdate,
)
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[NotificationPublic]:
    """Return the caller's notifications, newest first."""
    return await service.list_notifications(session, caller.member, page_request)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(body: NotificationReadRequest, writer: WriterDep) -> Response:
    """Mark the caller's notifications as read. Any other id is ignored."""
    return await writer.run(
        lambda transaction: service.mark_notifications_read(transaction, body.notification_ids)
    )


@router.put("/me/push-token", status_code=204)
async def set_push_token(body: PushTokenUpdate, writer: WriterDep) -> Response:
    """Store the caller's push token, or remove it with null."""
    return await writer.run(lambda transaction: service.set_push_token(transaction, body.token))

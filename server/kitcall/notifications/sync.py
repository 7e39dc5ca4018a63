from kitcall.notifications.models import Notification
from kitcall.notifications.schemas import NotificationPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType("notifications", "notification.updated", Notification, NotificationPublic)
]

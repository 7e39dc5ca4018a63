from kitcall.lockbox.models import LockboxDoc, LockboxKey, ShareLink
from kitcall.lockbox.schemas import LockboxDocPublic, LockboxKeyPublic, ShareLinkPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType(
        "lockbox_keys", "lockbox_key.updated", LockboxKey, LockboxKeyPublic, is_admin_only=True
    ),
    SyncedType(
        "lockbox_docs", "lockbox_doc.updated", LockboxDoc, LockboxDocPublic, is_admin_only=True
    ),
    SyncedType("share_links", "share_link.updated", ShareLink, ShareLinkPublic, is_admin_only=True),
]

from kitcall.comments.models import Comment
from kitcall.comments.schemas import CommentPublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("comments", "comment.created", Comment, CommentPublic)]

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.comments.mentions import set_mentions
from kitcall.comments.models import Comment, CommentParentType
from kitcall.comments.schemas import CommentCreate, CommentPublic, CommentUpdate
from kitcall.core.errors import ForbiddenError
from kitcall.core.models import WorkspaceRecord
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.notifications.models import NotificationTarget
from kitcall.notifications.service import delete_notifications
from kitcall.repairs.models import RepairTicket
from kitcall.shoots.models import Shoot
from kitcall.tasks.models import Task
from kitcall.writes.transaction import Transaction

PARENT_MODELS: dict[CommentParentType, type[WorkspaceRecord]] = {
    CommentParentType.SHOOT: Shoot,
    CommentParentType.TASK: Task,
    CommentParentType.TICKET: RepairTicket,
}


async def list_comments(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    parent_type: CommentParentType | None,
    parent_id: UUID | None,
) -> Page[CommentPublic]:
    statement = select(Comment).where(Comment.workspace_id == workspace_id)
    if parent_type:
        statement = statement.where(Comment.parent_type == parent_type)
    if parent_id:
        statement = statement.where(Comment.parent_id == parent_id)
    return await fetch_page(
        session, statement, CommentPublic, page_request, sort_fields=("created_at", "id")
    )


async def create_comment(transaction: Transaction, request: CommentCreate) -> CommentPublic:
    parent_model = PARENT_MODELS[request.parent_type]
    await transaction.get_record_or_raise(parent_model, request.parent_id, field="parentId")
    comment = Comment(
        workspace_id=transaction.workspace.id,
        id=request.id,
        parent_type=request.parent_type,
        parent_id=request.parent_id,
        author_id=transaction.member.id,
        text=request.text,
        created_at=transaction.occurred_at,
    )
    await set_mentions(transaction, comment, request.mention_ids)
    await transaction.insert_record(comment)
    return CommentPublic.model_validate(comment)


async def update_comment(
    transaction: Transaction, comment_id: UUID, request: CommentUpdate
) -> CommentPublic:
    comment = await transaction.get_record_or_raise(Comment, comment_id)
    if comment.author_id != transaction.member.id:
        raise ForbiddenError("author_required", "only its author can edit a comment")
    if "text" in request.model_fields_set:
        comment.text = request.text
        comment.edited_at = transaction.occurred_at
    if "mention_ids" in request.model_fields_set:
        await set_mentions(transaction, comment, request.mention_ids)
    transaction.save_record(comment)
    return CommentPublic.model_validate(comment)


async def delete_comment(transaction: Transaction, comment_id: UUID) -> None:
    comment = await transaction.get_record_or_raise(Comment, comment_id)
    if comment.author_id != transaction.member.id and not transaction.member.is_admin:
        raise ForbiddenError("author_required", "only its author or an admin can delete a comment")
    await transaction.delete_record(comment)
    await delete_notifications(
        transaction,
        NotificationTarget(comment.parent_type),
        comment.parent_id,
        comment_id=comment.id,
    )


async def delete_thread(
    transaction: Transaction, parent_type: CommentParentType, parent_id: UUID
) -> None:
    """Delete the comments of a parent that is being deleted, with their notifications."""
    statement = (
        delete(Comment)
        .where(
            col(Comment.workspace_id) == transaction.workspace.id,
            col(Comment.parent_type) == parent_type,
            col(Comment.parent_id) == parent_id,
        )
        .returning(col(Comment.id))
    )
    transaction.mark_deleted(Comment, (await transaction.session.exec(statement)).scalars())
    await delete_notifications(transaction, NotificationTarget(parent_type), parent_id)

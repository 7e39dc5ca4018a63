from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.comments import service
from kitcall.comments.models import CommentParentType
from kitcall.comments.schemas import CommentCreate, CommentPublic, CommentUpdate
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["comments"])


@router.get("/comments")
async def list_comments(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    parent_type: Annotated[CommentParentType | None, Query(alias="parentType")] = None,
    parent_id: Annotated[UUID | None, Query(alias="parentId")] = None,
) -> Page[CommentPublic]:
    """Return comments, oldest first."""
    return await service.list_comments(
        session, caller.workspace.id, page_request, parent_type=parent_type, parent_id=parent_id
    )


@router.post("/comments", status_code=201, response_model=CommentPublic)
async def create_comment(body: CommentCreate, writer: WriterDep) -> Response:
    """Post a comment, and send one push to each mentioned member."""
    return await writer.run(lambda transaction: service.create_comment(transaction, body))


@router.put("/comments/{comment_id}", response_model=CommentPublic)
async def update_comment(comment_id: UUID, body: CommentUpdate, writer: WriterDep) -> Response:
    """Edit the caller's comment. Only a newly mentioned member receives a push."""
    return await writer.run(
        lambda transaction: service.update_comment(transaction, comment_id, body)
    )


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_comment(transaction, comment_id))

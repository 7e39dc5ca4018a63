from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.fields import SearchQuery
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.web import board, pages
from kitcall.web.schemas import BoardCounts, BoardFilter, BoardRow

router = APIRouter(tags=["web"])
router.include_router(pages.router)


@router.get("/board")
async def list_board_rows(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    query: Annotated[SearchQuery, Query()] = "",
    status: BoardFilter | None = None,
    holder_id: Annotated[UUID | None, Query(alias="holderId")] = None,
) -> Page[BoardRow]:
    """List items with their holder's name and due time: by name, or by due time if overdue."""
    return await board.list_board_rows(
        session, caller.workspace.id, page_request, query=query, status=status, holder_id=holder_id
    )


@router.get("/board/counts")
async def count_board_items(caller: CallerDep, session: SessionDep) -> BoardCounts:
    return await board.count_board_items(session, caller.workspace.id)

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.compression import build_compressed_response
from kitcall.core.cursors import MAX_CURSOR_LENGTH
from kitcall.core.dependencies import SessionDep
from kitcall.sync import service
from kitcall.sync.schemas import SyncPage

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPage)
async def get_sync_page(
    request: Request,
    caller: CallerDep,
    session: SessionDep,
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=5000)] = 5000,
) -> Response:
    """Return the changes after `cursor`, or every record without it. 410 asks for a full pull."""
    page = await service.get_sync_page(session, caller, cursor or None, limit)
    return await build_compressed_response(request, page)

from typing import Annotated

from fastapi import APIRouter, Query

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.cursors import MAX_CURSOR_LENGTH
from kitcall.core.dependencies import SessionDep
from kitcall.sync import service
from kitcall.sync.schemas import SyncPage

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_sync_page(
    caller: CallerDep,
    session: SessionDep,
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=5000)] = 5000,
) -> SyncPage:
    """Return the changes after `cursor`, or every record without it. 410 asks for a full pull."""
    return await service.get_sync_page(session, caller, cursor or None, limit)

from uuid import UUID

from fastapi import APIRouter, Response

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.stocktakes import service
from kitcall.stocktakes.models import Stocktake
from kitcall.stocktakes.schemas import StocktakeCreate, StocktakeMove, StocktakePublic
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["stocktakes"])


@router.get("/stocktakes")
async def list_stocktakes(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[StocktakePublic]:
    return await service.list_stocktakes(session, caller.workspace.id, page_request)


@router.post("/stocktakes", status_code=201, response_model=StocktakePublic)
async def create_stocktake(body: StocktakeCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_stocktake(transaction, body))


@router.get("/stocktakes/{stocktake_id}")
async def get_stocktake(
    stocktake_id: UUID, caller: CallerDep, session: SessionDep
) -> StocktakePublic:
    stocktake = await get_record_or_raise(session, Stocktake, caller.workspace.id, stocktake_id)
    return StocktakePublic.model_validate(stocktake)


@router.post("/stocktakes/{stocktake_id}/move", response_model=StocktakePublic)
async def move_stocktake_items(
    stocktake_id: UUID, body: StocktakeMove, writer: WriterDep
) -> Response:
    return await writer.run(lambda transaction: service.move_items(transaction, stocktake_id, body))


@router.delete("/stocktakes/{stocktake_id}", status_code=204, dependencies=ADMIN_ONLY)
async def delete_stocktake(stocktake_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_stocktake(transaction, stocktake_id))

from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.checkouts import handover, queries, returns, service
from kitcall.checkouts.models import CheckoutState
from kitcall.checkouts.schemas import (
    CheckoutCreate,
    CheckoutPublic,
    CheckoutResult,
    CheckoutUpdate,
    CheckoutWithLines,
    HandoverCreate,
    ReturnRequest,
)
from kitcall.core.dependencies import SessionDep
from kitcall.core.error_handlers import ErrorResponse
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["checkouts"])

LINE_CONFLICT: dict[int | str, dict[str, Any]] = {
    409: {"model": CheckoutResult | ErrorResponse, "description": "Every line was rejected."}
}


@router.get("/checkouts")
async def list_checkouts(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    state: CheckoutState | None = None,
    shoot_id: Annotated[UUID | None, Query(alias="shootId")] = None,
) -> Page[CheckoutPublic]:
    return await queries.list_checkouts(
        session, caller.workspace.id, page_request, state=state, shoot_id=shoot_id
    )


@router.post("/checkouts", status_code=201, response_model=CheckoutResult, responses=LINE_CONFLICT)
async def create_checkout(body: CheckoutCreate, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: service.create_checkout(transaction, body),
        is_conflict=lambda result: result.checkout is None,
    )


@router.post("/handovers", status_code=201, response_model=CheckoutResult, responses=LINE_CONFLICT)
async def hand_over_items(body: HandoverCreate, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: handover.hand_over_items(transaction, body),
        is_conflict=lambda result: result.checkout is None,
    )


@router.get("/checkouts/{checkout_id}")
async def get_checkout(
    checkout_id: UUID, caller: CallerDep, session: SessionDep
) -> CheckoutWithLines:
    return await queries.get_checkout_with_lines(session, caller.workspace.id, checkout_id)


@router.put("/checkouts/{checkout_id}", response_model=CheckoutPublic)
async def update_checkout(checkout_id: UUID, body: CheckoutUpdate, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: service.update_checkout(transaction, checkout_id, body)
    )


@router.post(
    "/checkouts/{checkout_id}/return", response_model=CheckoutResult, responses=LINE_CONFLICT
)
async def return_items(checkout_id: UUID, body: ReturnRequest, writer: WriterDep) -> Response:
    line_count = len(body.item_ids) + len(body.missing_item_ids)
    return await writer.run(
        lambda transaction: returns.return_items(transaction, checkout_id, body),
        # A damage ticket is opened even for a rejected line, so that request is not refused.
        is_conflict=lambda result: (
            len(result.rejected_lines) == line_count and not body.damage_tickets
        ),
    )

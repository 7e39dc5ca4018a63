from typing import Annotated

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.exports import queries
from kitcall.exports.session import StreamingSessionDep
from kitcall.exports.spreadsheets import (
    SpreadsheetFormat,
    build_spreadsheet_response,
    describe_responses,
)

router = APIRouter(
    tags=["exports"],
    dependencies=ADMIN_ONLY,
    default_response_class=Response,
    responses=describe_responses(*SpreadsheetFormat),
)

FormatQuery = Annotated[SpreadsheetFormat, Query(alias="format")]


@router.get("/exports/inventory")
async def export_inventory(
    caller: CallerDep,
    session: StreamingSessionDep,
    spreadsheet_format: FormatQuery = SpreadsheetFormat.CSV,
) -> Response:
    """One row for each item. The file imports back unchanged."""
    return await build_spreadsheet_response(
        spreadsheet_format,
        queries.build_inventory_headers(caller.workspace.currency),
        queries.stream_inventory(session, caller.workspace),
        file_stem=f"{caller.workspace.name} inventory",
    )


@router.get("/exports/checkouts")
async def export_checkout_history(
    caller: CallerDep,
    session: StreamingSessionDep,
    spreadsheet_format: FormatQuery = SpreadsheetFormat.CSV,
) -> Response:
    """One row for each item of each checkout, newest first."""
    return await build_spreadsheet_response(
        spreadsheet_format,
        queries.HISTORY_HEADERS,
        queries.stream_checkout_history(session, caller.workspace),
        file_stem=f"{caller.workspace.name} checkouts",
    )

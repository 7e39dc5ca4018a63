from typing import Annotated, Any

from fastapi import APIRouter, Query, Response
from sqlalchemy import Select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.accounts.models import Workspace
from kitcall.core.dependencies import SessionDep
from kitcall.exports.queries import select_checkout_history, select_inventory, stream_rows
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
    caller: CallerDep, session: SessionDep, spreadsheet_format: FormatQuery = SpreadsheetFormat.CSV
) -> Response:
    """One row for each item. The file imports back unchanged."""
    statement = select_inventory(caller.workspace)
    return await export_rows(session, caller.workspace, statement, spreadsheet_format, "inventory")


@router.get("/exports/checkouts")
async def export_checkout_history(
    caller: CallerDep, session: SessionDep, spreadsheet_format: FormatQuery = SpreadsheetFormat.CSV
) -> Response:
    """One row for each item of each checkout, newest first."""
    statement = select_checkout_history(caller.workspace)
    return await export_rows(session, caller.workspace, statement, spreadsheet_format, "checkouts")


async def export_rows(
    session: AsyncSession,
    workspace: Workspace,
    statement: Select[Any],
    spreadsheet_format: SpreadsheetFormat,
    subject: str,
) -> Response:
    return await build_spreadsheet_response(
        spreadsheet_format,
        statement.selected_columns.keys(),
        stream_rows(session, workspace, statement),
        file_stem=f"{workspace.name} {subject}",
    )

import logging
from asyncio import to_thread

from sqlalchemy.exc import OperationalError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Workspace
from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.core.error_handlers import ErrorResponse
from kitcall.core.errors import ApiError
from kitcall.core.records import get_record_or_raise
from kitcall.core.settings import Settings
from kitcall.imports.inventory import load_inventory
from kitcall.imports.loading import load_file
from kitcall.imports.models import InventoryImport, PreviewRequest, PreviewState
from kitcall.imports.preview import build_preview
from kitcall.imports.schemas import ImportOptions, ImportPreview
from kitcall.imports.service import PREVIEW_TIMEOUT

logger = logging.getLogger(__name__)


async def build_import_previews(context: AppContext) -> None:
    """Answer each pending request. A crash or an outage leaves it to a later run."""
    while True:
        async with context.open_session() as session:
            request = await claim_request(session)
            if request is None:
                return
            await answer_request(context.settings, session, request)
            await session.commit()


async def claim_request(session: AsyncSession) -> PreviewRequest | None:
    statement = (
        select(PreviewRequest)
        .where(
            PreviewRequest.state == PreviewState.PENDING,
            PreviewRequest.created_at >= get_now() - PREVIEW_TIMEOUT,
        )
        .order_by(col(PreviewRequest.created_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return (await session.exec(statement)).first()


async def answer_request(
    settings: Settings, session: AsyncSession, request: PreviewRequest
) -> None:
    try:
        async with session.begin_nested():
            preview = await load_preview(settings, session, request)
    except OperationalError:
        raise
    except ApiError as error:
        mark_failed(request, ErrorResponse.model_validate(error))
    # Any other failure would repeat on every run, and block the requests behind it.
    except Exception:
        logger.exception("The preview of import %s failed", request.import_id)
        message = "the server could not read the rows"
        mark_failed(request, ErrorResponse(code="preview_failed", message=message))
    else:
        request.state = PreviewState.SUCCEEDED
        request.preview = preview.model_dump(mode="json")


def mark_failed(request: PreviewRequest, error: ErrorResponse) -> None:
    request.state = PreviewState.FAILED
    request.error = error.model_dump()


async def load_preview(
    settings: Settings, session: AsyncSession, request: PreviewRequest
) -> ImportPreview:
    workspace = await session.get_one(Workspace, request.workspace_id)
    record = await get_record_or_raise(session, InventoryImport, workspace.id, request.import_id)
    options = ImportOptions.model_validate(request.options)
    table, sheet, parsed = await to_thread(load_file, settings, workspace, record, options)
    inventory = await load_inventory(session, workspace.id, parsed.rows)
    return await to_thread(build_preview, record, table, sheet, parsed, inventory)

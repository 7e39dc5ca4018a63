from fastapi import APIRouter, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.labels.layouts import LABEL_GRIDS
from kitcall.labels.rendering import render_labels
from kitcall.labels.schemas import LabelsRequest
from kitcall.labels.service import load_labels
from kitcall.pdf.responses import PDF_RESPONSES, render_pdf_response

router = APIRouter(tags=["labels"])


@router.post("/labels", response_class=Response, responses=PDF_RESPONSES)
async def print_labels(
    body: LabelsRequest, caller: CallerDep, session: SessionDep, context: ContextDep
) -> Response:
    """Return a PDF of QR labels. It changes nothing; the ids are too many for a query string."""
    workspace = caller.workspace
    labels = await load_labels(session, workspace.id, body.item_ids, context.settings.public_url)
    await session.close()
    grid = LABEL_GRIDS[body.layout]
    return await render_pdf_response(
        lambda: render_labels(labels, grid, skip_count=body.skip_count, owner=workspace.name),
        file_stem="labels",
    )

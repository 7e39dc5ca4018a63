"""The routes behind a share link. The token travels in request bodies, which are never logged."""

from pathlib import Path

from fastapi import APIRouter, HTTPException
from fastapi.responses import FileResponse

from kitcall.accounts.models import Workspace
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.lockbox.blobs import BLOB_RESPONSES, build_blob_response
from kitcall.lockbox.links import resolve_token
from kitcall.lockbox.schemas import SharedDocument, ShareRequest

PAGE_DIRECTORY = Path(__file__).parent / "page"
ASSET_PATHS = {path.name: path for path in (PAGE_DIRECTORY / "assets").iterdir()}
PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; "
        "require-trusted-types-for 'script'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

router = APIRouter()


@router.get("/share", include_in_schema=False)
async def get_share_page() -> FileResponse:
    return FileResponse(PAGE_DIRECTORY / "index.html", headers=PAGE_HEADERS)


@router.get("/share/assets/{name}", include_in_schema=False)
async def get_share_asset(name: str) -> FileResponse:
    if name not in ASSET_PATHS:
        raise HTTPException(404)
    return FileResponse(ASSET_PATHS[name], headers=PAGE_HEADERS)


@router.post("/share/document")
async def get_shared_document(body: ShareRequest, session: SessionDep) -> SharedDocument:
    """Needs no account. An expired, revoked or unknown token gives 410 `link_expired`."""
    link, doc = await resolve_token(session, body.token)
    workspace = await session.get_one(Workspace, doc.workspace_id)
    return SharedDocument(
        **doc.model_dump(), workspace_name=workspace.name, expires_at=link.expires_at
    )


@router.post("/share/ciphertext", response_class=FileResponse, responses=BLOB_RESPONSES)
async def get_shared_ciphertext(
    body: ShareRequest, session: SessionDep, context: ContextDep
) -> FileResponse:
    """Needs no account. An expired, revoked or unknown token gives 410 `link_expired`."""
    _link, doc = await resolve_token(session, body.token)
    return await build_blob_response(context.settings, doc)

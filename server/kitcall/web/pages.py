"""Serves the web workspace, which `npm run build:web` writes to the static directory."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.staticfiles import StaticFiles

from kitcall.web.links import WEB_PATH

router = APIRouter(include_in_schema=False)

STATIC_FILES = StaticFiles(directory=Path(__file__).parent / "static", check_dir=False)

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
    "img-src 'self' blob:; connect-src 'self'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


@router.get("/")
async def redirect_to_web_workspace() -> RedirectResponse:
    return RedirectResponse(f"{WEB_PATH}/")


@router.get(WEB_PATH + "/assets/{name}")
async def get_web_asset(name: str, request: Request) -> Response:
    # An asset's name holds the hash of its content.
    return await serve_file(request, f"assets/{name}", "public, max-age=31536000, immutable")


@router.get(WEB_PATH + "/{page:path}")
async def get_web_page(request: Request) -> Response:
    """Every page is the same document, whose script reads the path."""
    return await serve_file(request, "index.html", "no-cache")


async def serve_file(request: Request, path: str, cache_control: str) -> Response:
    response = await STATIC_FILES.get_response(path, request.scope)
    response.headers.update({**SECURITY_HEADERS, "Cache-Control": cache_control})
    return response

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from fastapi import Response

from kitcall.core.downloads import build_download_headers

# One thread, because reportlab's registered fonts hold a read position that every document shares.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


# Pass as a route's `responses`, with `response_class=Response`. With PdfResponse as the class,
# the OpenAPI file would describe the route's errors as PDFs too.
PDF_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"application/pdf": {}}}}


class PdfResponse(Response):
    media_type = "application/pdf"


async def render_pdf_response(render: Callable[[], bytes], *, file_stem: str) -> PdfResponse:
    """Call `render` outside the event loop, and return its PDF as a download."""
    content = await asyncio.get_running_loop().run_in_executor(RENDER_EXECUTOR, render)
    return PdfResponse(content, headers=build_download_headers(file_stem, "pdf"))

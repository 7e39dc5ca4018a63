import asyncio
import re
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any
from urllib.parse import quote

from fastapi import Response

from kitcall.core.text import fold_text

MAX_FILE_STEM_LENGTH = 100

# One thread, because reportlab's registered fonts hold a read position that every document shares.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


# Pass as a route's `responses`, with `response_class=Response`. With PdfResponse as the class,
# the OpenAPI file would describe the route's errors as PDFs too.
PDF_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"application/pdf": {}}}}


class PdfResponse(Response):
    media_type = "application/pdf"


def build_content_disposition(file_stem: str, extension: str) -> str:
    """Return an RFC 6266 header value. `file_stem` may be any text that a user entered."""
    stem = re.sub(r"[\W_]+", "-", file_stem)[:MAX_FILE_STEM_LENGTH].strip("-") or "kitcall"
    ascii_stem = stem if stem.isascii() else re.sub(r"[^a-z0-9-]", "_", fold_text(stem))
    return (
        f'attachment; filename="{ascii_stem}.{extension}"; '
        f"filename*=UTF-8''{quote(stem)}.{extension}"
    )


async def render_pdf_response(render: Callable[[], bytes], *, file_stem: str) -> PdfResponse:
    """Call `render` outside the event loop, and return its PDF as a download."""
    content = await asyncio.get_running_loop().run_in_executor(RENDER_EXECUTOR, render)
    headers = {
        "Content-Disposition": build_content_disposition(file_stem, "pdf"),
        "Cache-Control": "no-store",
    }
    return PdfResponse(content, headers=headers)

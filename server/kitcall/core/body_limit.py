from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from kitcall.core.error_handlers import build_error_response

MEBIBYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = MEBIBYTE
# The largest upload is a 25 MB Lockbox document. Each upload route checks its own limit too.
MAX_MULTIPART_BODY_BYTES = 26 * MEBIBYTE


class BodyLimitMiddleware:
    """Refuses an oversized body before it is parsed, which happens before authentication."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        if int(headers.get("content-length", 0)) > max_bytes:
            message = f"the request body exceeds {max_bytes} bytes"
            await build_error_response(413, "body_too_large", message)(scope, receive, send)
            return

        # A chunked body declares no length, so its bytes are counted as they arrive.
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)

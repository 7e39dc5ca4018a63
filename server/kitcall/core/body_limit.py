from collections.abc import Sequence

from fastapi import params
from fastapi.routing import RouteContext, iter_route_contexts
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.routing import BaseRoute, Match
from starlette.types import ASGIApp, Receive, Scope, Send

from kitcall.core.error_handlers import build_error_response

MEBIBYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = MEBIBYTE
# The largest upload is a 25 MB Lockbox document. Each upload route checks its own limit too.
MAX_MULTIPART_BODY_BYTES = 26 * MEBIBYTE


def has_form_body(route: RouteContext) -> bool:
    body_field = getattr(route, "body_field", None)
    return body_field is not None and isinstance(body_field.field_info, params.Form)


class BodyLimitMiddleware:
    """Refuses an oversized body before it is parsed, which happens before authentication."""

    def __init__(self, app: ASGIApp, routes: Sequence[BaseRoute]) -> None:
        self.app = app
        self.upload_routes = list(filter(has_form_body, iter_route_contexts(routes)))

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_MULTIPART_BODY_BYTES if self._is_upload(scope) else MAX_JSON_BODY_BYTES
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            message = f"the request body exceeds {max_bytes} bytes"
            await build_error_response(413, "body_too_large", message)(scope, receive, send)
            return

        # A chunked body declares no length, so its bytes are counted as they arrive.
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)

    def _is_upload(self, scope: Scope) -> bool:
        """Decide by the route too, because the client chooses the content type."""
        content_type = Headers(scope=scope).get("content-type", "")
        return content_type.startswith("multipart/form-data") and any(
            route.matches(scope)[0] is Match.FULL for route in self.upload_routes
        )

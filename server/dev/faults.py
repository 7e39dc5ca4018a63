"""Makes a development server slow, unreachable or unwilling, on request."""

import asyncio

from pydantic import Field
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

from kitcall.core.error_handlers import build_error_response
from kitcall.core.schemas import ApiModel

READ_METHODS = {"GET", "HEAD", "OPTIONS"}
WEBSOCKET_GOING_AWAY = 1001


class Faults(ApiModel):
    delay_ms: int = Field(default=0, ge=0, le=120_000, description="Delays every request.")
    is_offline: bool = Field(default=False, description="Drops every connection and WebSocket.")
    refusal_status: int | None = Field(
        default=None, ge=400, le=599, description="Answers every write with this status."
    )
    is_response_lost: bool = Field(
        default=False, description="Applies every write, then drops its connection."
    )


class AbortableHttpProtocol(HttpToolsProtocol):
    """Puts `abort_connection` in each request's state: ASGI has no message that does this."""

    def connection_made(self, transport: asyncio.Transport) -> None:  # type: ignore[override]
        super().connection_made(transport)
        self.app_state = {**self.app_state, "abort_connection": transport.abort}


class FaultInjector:
    """An ASGI wrapper. The server that runs it must use AbortableHttpProtocol."""

    def __init__(self, app: ASGIApp) -> None:
        self.faults = Faults()
        self._app = app
        self._websocket_senders: set[Send] = set()

    async def set_faults(self, faults: Faults) -> None:
        self.faults = faults
        while faults.is_offline and self._websocket_senders:
            send = self._websocket_senders.pop()
            await send({"type": "websocket.close", "code": WEBSOCKET_GOING_AWAY})

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            await self._handle_websocket(scope, receive, send)
        elif scope["type"] == "http":
            await self._handle_request(scope, receive, send)
        else:
            await self._app(scope, receive, send)

    async def _handle_websocket(self, scope: Scope, receive: Receive, send: Send) -> None:
        if self.faults.is_offline:
            await send({"type": "websocket.close"})
            return
        self._websocket_senders.add(send)
        try:
            await self._app(scope, receive, send)
        finally:
            self._websocket_senders.discard(send)

    async def _handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        faults = self.faults
        is_write = scope["method"] not in READ_METHODS
        if faults.delay_ms and scope["method"] != "OPTIONS":
            await asyncio.sleep(faults.delay_ms / 1000)

        if faults.is_offline:
            await abort_connection(scope, receive)
        elif is_write and faults.refusal_status:
            await send_refusal(faults.refusal_status, scope, receive, send)
        elif is_write and faults.is_response_lost:
            await self._app(scope, receive, discard_message)
            await abort_connection(scope, receive)
        else:
            await self._app(scope, receive, send)


async def discard_message(message: Message) -> None:
    pass


async def abort_connection(scope: Scope, receive: Receive) -> None:
    scope["state"]["abort_connection"]()
    # Returning before the disconnection is noticed would make the server attempt a 500.
    while (await receive())["type"] != "http.disconnect":
        pass


async def send_refusal(status_code: int, scope: Scope, receive: Receive, send: Send) -> None:
    message = f"the FaultInjector answers every write with {status_code}"
    response = build_error_response(status_code, "injected_fault", message)
    # The app's CORS middleware does not see this response.
    response.headers["Access-Control-Allow-Origin"] = Headers(scope=scope).get("origin", "*")
    await response(scope, receive, send)

"""Runs the development app on the current event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import uvicorn

from dev.app import create_dev_app
from dev.faults import AbortableHttpProtocol
from kitcall.core.context import AppContext

STARTUP_POLL_SECONDS = 0.01
KEEP_ALIVE_SECONDS = 120


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave signals to the caller, which has resources of its own to release."""
        yield


def bind_loopback_socket(port: int = 0) -> socket.socket:
    """Listen on `port`, or on a free port if it is 0."""
    listener = socket.socket(socket.AF_INET, socket.SOCK_STREAM, socket.IPPROTO_TCP)
    listener.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    listener.bind(("127.0.0.1", port))
    return listener


def get_socket_url(listener: socket.socket) -> str:
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


@asynccontextmanager
async def serve_dev_app(context: AppContext, listener: socket.socket) -> AsyncIterator[None]:
    """Accept connections on `listener` until the block ends."""
    config = uvicorn.Config(
        create_dev_app(context),
        http=AbortableHttpProtocol,
        lifespan="off",
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=1,
    )
    server = EmbeddedServer(config)
    task = asyncio.create_task(server.serve([listener]))
    while not server.started and not task.done():  # noqa: ASYNC110
        await asyncio.sleep(STARTUP_POLL_SECONDS)
    try:
        yield
    finally:
        server.should_exit = True
        await task

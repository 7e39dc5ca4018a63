"""Runs the development app on the current event loop."""

import argparse
import asyncio
import signal
import socket
import threading
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Any

import uvicorn

from dev.app import create_dev_app
from dev.faults import AbortableHttpProtocol
from kitcall.core.context import AppContext

STARTUP_POLL_SECONDS = 0.01
SERVER_OPTIONS: dict[str, Any] = {
    "http": AbortableHttpProtocol,
    "log_level": "warning",
    "timeout_keep_alive": 120,
    "timeout_graceful_shutdown": 1,
}


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave signals to the caller, which has resources of its own to release."""
        yield


def parse_address_arguments(description: str | None) -> tuple[str, int]:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    return arguments.host, arguments.port


def watch_stop_signals() -> threading.Event:
    """Return an event that SIGINT and SIGTERM set, in place of ending the process."""
    stop_request = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_request.set())
    return stop_request


def bind_socket(host: str = "127.0.0.1", port: int = 0) -> socket.socket:
    """Bind to `port`, or to a free port if it is 0."""
    listener = socket.socket(socket.AF_INET, socket.SOCK_STREAM, socket.IPPROTO_TCP)
    listener.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    listener.bind((host, port))
    return listener


def get_socket_url(listener: socket.socket) -> str:
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


@asynccontextmanager
async def serve_dev_app(context: AppContext, listener: socket.socket) -> AsyncIterator[None]:
    """Accept connections on `listener` until the block ends."""
    config = uvicorn.Config(create_dev_app(context), lifespan="off", **SERVER_OPTIONS)
    server = EmbeddedServer(config)
    task = asyncio.create_task(server.serve([listener]))
    while not server.started and not task.done():  # noqa: ASYNC110
        await asyncio.sleep(STARTUP_POLL_SECONDS)
    try:
        yield
    finally:
        server.should_exit = True
        await task

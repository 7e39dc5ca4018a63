"""The API without PostgreSQL or Redis: `python -m dev.memory_server`. It keeps nothing."""

import asyncio
import socket
import tempfile
import threading
from pathlib import Path

from dev.demo.runner import seed_demo
from dev.in_memory import open_in_memory_context
from dev.serving import bind_socket, parse_address_arguments, serve_dev_app, watch_stop_signals
from kitcall.core.settings import Settings, load_settings


async def serve_in_memory(
    settings: Settings, listener: socket.socket, stop_request: threading.Event
) -> None:
    async with open_in_memory_context(settings) as context:
        await seed_demo(context)
        async with serve_dev_app(context, listener):
            await asyncio.to_thread(stop_request.wait)


def main() -> None:
    listener = bind_socket(*parse_address_arguments(__doc__))
    stop_request = watch_stop_signals()
    with tempfile.TemporaryDirectory(prefix="kitcall-storage-") as storage_directory:
        settings = load_settings(Settings).model_copy(
            update={"storage_directory": Path(storage_directory)}
        )
        asyncio.run(serve_in_memory(settings, listener, stop_request))


if __name__ == "__main__":
    main()

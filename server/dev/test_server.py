"""A disposable API server: `python -m dev.test_server`.

It prints one JSON line when it is ready. It removes its database, Redis keys and files on
SIGINT or SIGTERM, or when its standard input closes.
"""

import argparse
import asyncio
import json
import os
import socket
import sys
import threading
from contextlib import AsyncExitStack

from dev.demo.runner import seed_demo
from dev.jobs import run_jobs_in_process
from dev.serving import bind_socket, get_socket_url, serve_dev_app, watch_stop_signals
from dev.temporary_settings import build_environment, create_temporary_settings
from kitcall.connections import create_context
from kitcall.core.settings import Settings


def wait_for_end_of_input(stop_request: threading.Event) -> None:
    while os.read(sys.stdin.fileno(), 1024):
        pass
    stop_request.set()


async def serve_until_stopped(
    settings: Settings,
    listener: socket.socket,
    arguments: argparse.Namespace,
    stop_request: threading.Event,
) -> None:
    async with AsyncExitStack() as stack:
        context = create_context(settings)
        stack.push_async_callback(context.close)
        if arguments.jobs:
            context = await stack.enter_async_context(run_jobs_in_process(context))
        if arguments.demo:
            await seed_demo(context)
        await stack.enter_async_context(serve_dev_app(context, listener))
        description = {"url": settings.public_url, "environment": build_environment(settings)}
        print(json.dumps(description), flush=True)
        await asyncio.to_thread(stop_request.wait)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--demo", action="store_true", help="seed the demo company")
    parser.add_argument("--jobs", action="store_true", help="run background jobs in this process")
    arguments = parser.parse_args()

    stop_request = watch_stop_signals()
    threading.Thread(target=wait_for_end_of_input, args=[stop_request], daemon=True).start()
    listener = bind_socket()
    with create_temporary_settings(get_socket_url(listener)) as settings:
        asyncio.run(serve_until_stopped(settings, listener, arguments, stop_request))


if __name__ == "__main__":
    main()

"""Runs the local SMTP server and its inbox page: `python -m dev.smtp`."""

import argparse
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from dev.smtp_server import LocalSmtpServer, ReceivedMail

INBOX_TEMPLATE = Environment(loader=PackageLoader("dev"), autoescape=True).get_template(
    "inbox.html"
)


def create_inbox_app(smtp_server: LocalSmtpServer, inbox_url: str) -> FastAPI:
    @asynccontextmanager
    async def run_smtp_server(app: FastAPI) -> AsyncIterator[None]:
        await smtp_server.start()
        print(f"Mail to {smtp_server.url} appears at {inbox_url}", flush=True)
        yield
        smtp_server.stop()

    app = FastAPI(lifespan=run_smtp_server, openapi_url=None)

    @app.get("/", response_class=HTMLResponse)
    async def show_inbox(index: int = -1) -> str:
        messages = smtp_server.messages
        selected_index = index if 0 <= index < len(messages) else len(messages) - 1
        return INBOX_TEMPLATE.render(messages=messages, selected_index=selected_index)

    @app.get("/messages")
    async def list_messages(recipient: str | None = None) -> list[ReceivedMail]:
        return smtp_server.get_messages(recipient) if recipient else smtp_server.messages

    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--smtp-port", type=int, default=1025)
    parser.add_argument("--http-port", type=int, default=8025)
    arguments = parser.parse_args()
    listener = socket.create_server(("127.0.0.1", arguments.http_port))
    inbox_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    app = create_inbox_app(LocalSmtpServer(arguments.smtp_port), inbox_url)
    uvicorn.Server(uvicorn.Config(app, log_level="warning")).run([listener])


if __name__ == "__main__":
    main()

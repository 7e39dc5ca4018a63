from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from kitcall.core.body_limit import BodyLimitMiddleware
from kitcall.core.context import AppContext
from kitcall.core.error_handlers import ERROR_RESPONSES, add_error_handlers
from kitcall.realtime.handshake import add_handshake_handler
from kitcall.routers import ROUTERS


@asynccontextmanager
async def close_context_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.context.close()


def create_api() -> FastAPI:
    """Return the routes without any connection, which is enough to export the OpenAPI file."""
    app = FastAPI(
        title="Kitcall",
        version=version("kitcall"),
        lifespan=close_context_on_shutdown,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # The generated documentation pages load scripts from a third party's host.
        docs=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context

    add_handshake_handler(context)
    app.mount("/socket.io", socketio.ASGIApp(context.events.socket_server))

    app.add_middleware(GZipMiddleware, minimum_size=64 * 1024, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware, routes=app.routes)
    if context.settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=context.settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app

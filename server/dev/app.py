"""The production app behind the FaultInjector, with the /dev routes that control it."""

from datetime import timedelta

import time_machine
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.faults import FaultInjector, Faults
from kitcall.app import create_app
from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.core.schemas import ApiModel


class ClockOffset(ApiModel):
    offset_days: float = Field(ge=-3650, le=3650, description="From the real time; 0 resets.")


class ShiftedClock:
    """Shifts the clock of this process. It keeps ticking."""

    def __init__(self) -> None:
        self._travel: time_machine.travel | None = None

    def set_offset(self, offset: timedelta) -> None:
        if self._travel:
            self._travel.stop()
            self._travel = None
        if offset:
            self._travel = time_machine.travel((get_now() + offset).timestamp())
            self._travel.start()


def create_control_app(injector: FaultInjector) -> FastAPI:
    app = FastAPI(docs=None)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    clock = ShiftedClock()

    @app.get("/dev/faults")
    async def get_faults() -> Faults:
        return injector.faults

    @app.put("/dev/faults")
    async def set_faults(faults: Faults) -> Faults:
        """Replace all faults. An empty object clears them."""
        await injector.set_faults(faults)
        return faults

    @app.put("/dev/clock", status_code=204)
    async def set_clock_offset(body: ClockOffset) -> None:
        clock.set_offset(timedelta(days=body.offset_days))

    return app


def create_dev_app(context: AppContext) -> ASGIApp:
    injector = FaultInjector(create_app(context))
    control_app = create_control_app(injector)

    async def route_request(scope: Scope, receive: Receive, send: Send) -> None:
        app = control_app if scope.get("path", "").startswith("/dev/") else injector
        await app(scope, receive, send)

    return route_request

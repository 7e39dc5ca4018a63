"""The production entry point: `uvicorn --factory kitcall.main:create_production_app`."""

from fastapi import FastAPI

from kitcall.app import create_app
from kitcall.connections import create_context
from kitcall.core.crash_reports import start_crash_reports
from kitcall.core.garbage_collector import tune_garbage_collector
from kitcall.core.settings import Settings, load_settings


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    start_crash_reports(settings)
    app = create_app(create_context(settings))
    tune_garbage_collector()
    return app

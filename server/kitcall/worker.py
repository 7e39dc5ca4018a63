"""The Celery entry point: `celery --app kitcall.worker worker`, and one `... beat`."""

import asyncio
from functools import cache

from sqlalchemy import NullPool

from kitcall.connections import create_context
from kitcall.core.context import AppContext
from kitcall.core.crash_reports import start_crash_reports
from kitcall.core.garbage_collector import tune_garbage_collector
from kitcall.core.settings import Settings, load_settings
from kitcall.jobs.definition import Job
from kitcall.jobs.queue import create_celery
from kitcall.jobs.registry import JOBS

settings = load_settings(Settings)
start_crash_reports(settings)
app = create_celery(settings)


# Both are created on first use, which is after Celery forks, so each process has its own.
@cache
def get_runner() -> asyncio.Runner:
    return asyncio.Runner()


@cache
def get_context() -> AppContext:
    return create_context(settings, {"poolclass": NullPool})


async def run_job(job: Job) -> None:
    context = get_context()
    try:
        await job.run(context)
    finally:
        # The event loop stops between jobs, so pending events are published now.
        await context.events.close()


def register_job(job: Job) -> None:
    def run_task() -> None:
        get_runner().run(run_job(job))

    app.task(run_task, name=job.name)
    seconds = job.interval.total_seconds()
    # A run that no worker took before the next one is due is redundant.
    app.add_periodic_task(seconds, app.signature(job.name), name=job.name, expires=seconds)


for registered_job in JOBS:
    register_job(registered_job)
tune_garbage_collector()

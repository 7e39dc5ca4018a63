import asyncio
import contextlib
import dataclasses
import logging
from collections.abc import AsyncIterator

from kitcall.core.context import AppContext
from kitcall.jobs.definition import Job
from kitcall.jobs.registry import JOBS

logger = logging.getLogger(__name__)


class InProcessJobQueue:
    """Stands in for the Celery worker and beat."""

    def __init__(self) -> None:
        self._requests = {job.name: asyncio.Event() for job in JOBS}

    def enqueue_job(self, job_name: str) -> None:
        self._requests[job_name].set()

    async def run_job_repeatedly(self, job: Job, context: AppContext) -> None:
        """Run `job` on each request, and after each interval without one."""
        request = self._requests[job.name]
        while True:
            with contextlib.suppress(TimeoutError):
                await asyncio.wait_for(request.wait(), job.interval.total_seconds())
            request.clear()
            try:
                await job.run(context)
            except Exception:
                logger.exception("Job %s failed", job.name)


@contextlib.asynccontextmanager
async def run_jobs_in_process(context: AppContext) -> AsyncIterator[AppContext]:
    """Yield a copy of `context` whose jobs run on this event loop."""
    queue = InProcessJobQueue()
    context = dataclasses.replace(context, jobs=queue)
    tasks = [asyncio.create_task(queue.run_job_repeatedly(job, context)) for job in JOBS]
    try:
        yield context
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

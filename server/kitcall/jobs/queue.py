import asyncio
import logging
from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError

from kitcall.core.settings import Settings

logger = logging.getLogger(__name__)

MAX_WORKER_MEMORY_KIB = 300 * 1024


class JobQueue(Protocol):
    def enqueue_job(self, job_name: str) -> None:
        """Request a run of `job_name`. Never blocks or raises: every job is also scheduled."""


def create_celery(settings: Settings) -> Celery:
    celery = Celery("kitcall", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:",
            "socket_connect_timeout": 2,
        },
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        # Python keeps the memory of a large import, so its process is replaced afterwards.
        worker_max_memory_per_child=MAX_WORKER_MEMORY_KIB,
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def enqueue_job(self, job_name: str) -> None:
        asyncio.get_running_loop().run_in_executor(None, self._send_task, job_name)

    def _send_task(self, job_name: str) -> None:
        try:
            self._celery.send_task(job_name, retry=False)
        except OperationalError as error:
            logger.warning("Job %s waits for its next scheduled run: %s", job_name, error)

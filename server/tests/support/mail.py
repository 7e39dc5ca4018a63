"""Fixtures for mail and jobs. A conftest.py imports the ones that its tests use."""

import asyncio
import dataclasses
import os
import re
import signal
import subprocess
import sys
from uuid import uuid4

import pytest
from sqlalchemy import delete

from dev.smtp_server import LocalSmtpServer
from kitcall.jobs.queue import CeleryJobQueue, create_celery
from kitcall.mail.delivery import deliver_mail
from kitcall.mail.models import OutboxMail

WAIT_TIMEOUT_SECONDS = 90


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.05)


def read_link_token(message):
    return re.search(r"#token=(\S+)", message.text)[1]


class Mailbox(LocalSmtpServer):
    """A real SMTP server. `context` is the app's context, with SMTP_URL set to this server."""

    context = None
    # If set, the SMTP reply with which every message is refused.
    refusal = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        return self.refusal or await super().handle_DATA(server, session, envelope)

    async def deliver(self, recipient):
        """Run the delivery job in this process, and return all that `recipient` has received."""
        await deliver_mail(self.context)
        return self.get_messages(recipient)

    async def wait_for_messages(self, recipient, count=1):
        await wait_until(lambda: len(self.get_messages(recipient)) >= count)
        return self.get_messages(recipient)


class WorkerProcess:
    """A real Celery worker with an embedded beat."""

    def __init__(self, settings, directory):
        self.settings = settings
        self.directory = directory

    def start(self):
        environment = {
            **os.environ,
            "DATABASE_URL": self.settings.database_url,
            "REDIS_URL": self.settings.redis_url,
            "REDIS_PREFIX": self.settings.redis_prefix,
            "SECRET_KEY": self.settings.secret_key.get_secret_value(),
            "PUBLIC_URL": self.settings.public_url,
            "STORAGE_DIRECTORY": str(self.settings.storage_directory),
            "SMTP_URL": self.settings.smtp_url,
        }
        command = [sys.executable, "-m", "celery", "--app=kitcall.worker", "worker", "--beat"]
        options = ["--concurrency=1", "--without-mingle", "--without-gossip"]
        schedule_option = f"--schedule={self.directory / uuid4().hex}"
        self.process = subprocess.Popen(
            [*command, *options, schedule_option], env=environment, start_new_session=True
        )

    def kill(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


@pytest.fixture
async def mailbox(app, context):
    """Empties the outbox, so a test lists it before any fixture whose mail it expects."""
    async with context.engine.begin() as connection:
        await connection.execute(delete(OutboxMail))
    mailbox = Mailbox()
    await mailbox.start()
    settings = context.settings.model_copy(update={"smtp_url": mailbox.url})
    mailbox.context = dataclasses.replace(context, settings=settings)
    yield mailbox
    mailbox.stop()


@pytest.fixture
def worker(app, mailbox, tmp_path):
    """Runs the jobs that requests enqueue, through Redis, and sends their mail to `mailbox`."""
    prefix = f"kitcall-test-{uuid4().hex}"
    settings = mailbox.context.settings.model_copy(update={"redis_prefix": prefix})
    app.state.context = dataclasses.replace(
        app.state.context, jobs=CeleryJobQueue(create_celery(settings))
    )
    worker = WorkerProcess(settings, tmp_path)
    worker.start()
    yield worker
    worker.kill()

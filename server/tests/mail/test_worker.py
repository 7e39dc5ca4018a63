import asyncio
import dataclasses
import socket

import pytest

from kitcall.jobs.queue import CeleryJobQueue, create_celery
from tests.support.clients import generate_email


@pytest.fixture
def unavailable_redis_url():
    """The address of a port that is bound but accepts no connection."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{closed_socket.getsockname()[1]}/0"


async def send_invitation(admin):
    return (await admin.post_json("/invitations", {"email": generate_email()}))["email"]


async def test_worker_runs_consecutive_jobs(mailbox, worker, admin):
    await mailbox.wait_for_messages(await send_invitation(admin))

    [message] = await mailbox.wait_for_messages(await send_invitation(admin))

    assert message.subject == "Join Films on Kitcall"


async def test_beat_sends_mail_that_was_stored_while_redis_was_down(
    app, mailbox, worker, admin, unavailable_redis_url
):
    settings = worker.settings.model_copy(update={"redis_url": unavailable_redis_url})
    jobs = CeleryJobQueue(create_celery(settings))
    app.state.context = dataclasses.replace(app.state.context, jobs=jobs)

    messages = await mailbox.wait_for_messages(await send_invitation(admin))

    assert len(messages) == 1


async def test_mail_survives_a_worker_killed_while_sending(mailbox, worker, admin):
    data_received = asyncio.Event()

    async def hold_message(server, session, envelope):
        data_received.set()
        await asyncio.Future()

    mailbox.handle_DATA = hold_message
    email = await send_invitation(admin)
    await asyncio.wait_for(data_received.wait(), 90)
    worker.kill()
    del mailbox.handle_DATA
    worker.start()

    assert len(await mailbox.wait_for_messages(email)) == 1

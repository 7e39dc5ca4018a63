import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from kitcall.mail.delivery import MAX_RETRY_DELAY, deliver_mail, get_retry_delay
from kitcall.mail.models import OutboxMail
from tests.support.clients import generate_email, sign_up
from tests.support.team import advance_clock


async def send_invitation(admin, email=None):
    invitation = await admin.post_json("/invitations", {"email": email or generate_email()})
    return invitation["email"]


async def load_outbox(context):
    async with context.open_session() as session:
        return (await session.exec(select(OutboxMail))).all()


async def test_message_has_text_and_html_parts(mailbox, admin):
    [message] = await mailbox.deliver(await send_invitation(admin))

    assert "Mara Okafor invited you to join Films" in message.text
    assert "<strong>Films</strong>" in message.html


async def test_write_requests_the_delivery_job(mailbox, admin, context):
    await send_invitation(admin)

    assert context.jobs.job_names == ["deliver_mail"]


async def test_delivered_message_leaves_the_database(mailbox, admin, context):
    await mailbox.deliver(await send_invitation(admin))

    assert await load_outbox(context) == []


async def test_concurrent_jobs_send_each_message_once(mailbox, admin):
    emails = [await send_invitation(admin) for _ in range(6)]

    await asyncio.gather(*(deliver_mail(mailbox.context) for _ in range(3)))

    assert sorted(message.recipient for message in mailbox.messages) == sorted(emails)


async def test_message_is_sent_after_an_smtp_outage(mailbox, admin):
    email = await send_invitation(admin)
    mailbox.stop()
    await mailbox.deliver(email)
    await mailbox.start()

    with advance_clock(minutes=1):
        assert len(await mailbox.deliver(email)) == 1


async def test_temporary_refusal_delays_the_message(mailbox, admin, context):
    mailbox.refusal = "451 Try again later"

    await mailbox.deliver(await send_invitation(admin))

    [mail] = await load_outbox(context)
    assert mail.next_attempt_at > mail.created_at + timedelta(seconds=15)


async def test_permanent_refusal_discards_the_message(mailbox, admin, context):
    mailbox.refusal = "554 Rejected"

    await mailbox.deliver(await send_invitation(admin))

    assert await load_outbox(context) == []


async def test_message_that_fails_for_a_week_is_discarded(mailbox, admin, context):
    email = await send_invitation(admin)
    mailbox.stop()

    with advance_clock(days=8):
        await mailbox.deliver(email)

    assert await load_outbox(context) == []


def test_retry_delay_is_bounded():
    assert get_retry_delay(10_000) == MAX_RETRY_DELAY


async def test_markup_in_a_name_stays_text(mailbox, app):
    admin = await sign_up(app, workspaceName="<img src=x> Films")

    [message] = await mailbox.deliver(await send_invitation(admin))

    assert "&lt;img src=x&gt; Films" in message.html
    assert "<img" not in message.html


@pytest.mark.parametrize("name", ["A\u2028Bcc: b", "A\x0bBcc: b", "=?utf-8?q?A=0D=0ABcc:_b?="])
async def test_name_in_a_subject_adds_no_header(mailbox, app, name):
    admin = await sign_up(app, workspaceName=name)

    [message] = await mailbox.deliver(await send_invitation(admin))

    assert "Bcc" not in message.headers


@pytest.mark.parametrize("local_part", ["jürgen", "a+gear", "=?utf-8?q?a=0d=0ab?="])
async def test_message_to_an_unusual_address_is_sent(mailbox, admin, local_part):
    email = await send_invitation(admin, f"{local_part}@crew.example")

    await mailbox.deliver(email)

    assert len(mailbox.messages) == 1

import asyncio
from datetime import date

import pytest
from sqlmodel import update

from kitcall.parcels.jobs import flag_late_parcels
from kitcall.parcels.models import Parcel
from tests.support.clients import generate_email
from tests.support.office import create_parcel


@pytest.fixture
async def parcel(mailbox, admin):
    return await create_parcel(
        admin, trackingNo="1Z999", status="in_transit", notifyEmail=generate_email()
    )


async def update_parcel(client, parcel, **changes):
    await client.put_json(f"/parcels/{parcel['id']}", changes)


async def expire_transit_window(context, parcel):
    """Move the window into the past in the database, as the passing of time would."""
    window = {"transit_from": date(2020, 2, 25), "transit_to": date(2020, 3, 1)}
    async with context.engine.begin() as connection:
        await connection.execute(update(Parcel).where(Parcel.id == parcel["id"]).values(window))


async def deliver_subjects(mailbox, parcel):
    return [message.subject for message in await mailbox.deliver(parcel["notifyEmail"])]


async def test_each_status_change_sends_one_mail(mailbox, admin, parcel):
    await update_parcel(admin, parcel, status="exception")
    await update_parcel(admin, parcel, status="delivered")

    assert await deliver_subjects(mailbox, parcel) == [
        "Parcel 1Z999 has a delivery problem",
        "Parcel 1Z999 was delivered",
    ]


async def test_edit_that_keeps_the_status_sends_no_mail(mailbox, admin, parcel):
    await update_parcel(admin, parcel, status="in_transit", carrier="UPS")

    assert await deliver_subjects(mailbox, parcel) == []


async def test_parcel_without_an_address_sends_no_mail(mailbox, admin, parcel):
    await update_parcel(admin, parcel, status="delivered", notifyEmail=None)

    await mailbox.deliver(parcel["notifyEmail"])

    assert mailbox.messages == []


async def test_mail_keeps_markup_in_the_contents_as_text(mailbox, admin, parcel):
    await update_parcel(admin, parcel, status="delivered", contents="<b>Lens</b>")

    [message] = await mailbox.deliver(parcel["notifyEmail"])

    assert "Contents: <b>Lens</b>" in message.text
    assert "&lt;b&gt;Lens&lt;/b&gt;" in message.html


async def test_concurrent_and_repeated_job_runs_send_one_late_mail(mailbox, context, parcel):
    await expire_transit_window(context, parcel)

    await asyncio.gather(flag_late_parcels(context), flag_late_parcels(context))
    await flag_late_parcels(context)

    assert await deliver_subjects(mailbox, parcel) == ["Parcel 1Z999 is late"]


async def test_edit_of_a_late_parcel_sends_no_second_late_mail(mailbox, admin, context, parcel):
    await expire_transit_window(context, parcel)
    await flag_late_parcels(context)

    await update_parcel(admin, parcel, carrier="UPS")

    assert await deliver_subjects(mailbox, parcel) == ["Parcel 1Z999 is late"]


async def test_celery_worker_sends_the_status_mail(mailbox, worker, admin, parcel):
    await update_parcel(admin, parcel, status="delivered")

    [message] = await mailbox.wait_for_messages(parcel["notifyEmail"])

    assert message.subject == "Parcel 1Z999 was delivered"


async def test_celery_worker_sends_the_late_mail(app, mailbox, worker, context, parcel):
    await expire_transit_window(context, parcel)

    app.state.context.jobs.enqueue_job("flag_late_parcels")

    [message] = await mailbox.wait_for_messages(parcel["notifyEmail"])
    assert "was due by 1 Mar 2020" in message.text

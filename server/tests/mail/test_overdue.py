import asyncio
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine

from kitcall.checkouts.overdue import send_overdue_mail
from kitcall.core.clock import get_now
from tests.support.clients import generate_email, invite_member, sign_up
from tests.support.gear import check_out, create_item, return_items

TIME_ZONE = "America/Los_Angeles"
DUE_AT = datetime(get_now().year + 1, 3, 1, 6, tzinfo=ZoneInfo(TIME_ZONE))


@pytest.fixture
async def holder(app, context):
    return await sign_up(app, timeZone=TIME_ZONE)


async def check_out_item(client, **fields):
    item = await create_item(client)
    return item, await check_out(client, [item], dueAt=DUE_AT.isoformat(), **fields)


async def run_job(mailbox, *, hours_after_due):
    with time_machine.travel((DUE_AT + timedelta(hours=hours_after_due)).timestamp()):
        await asyncio.gather(send_overdue_mail(mailbox.context), send_overdue_mail(mailbox.context))
        await mailbox.deliver(None)


async def test_one_message_lists_all_overdue_items_in_local_time(mailbox, holder):
    items = [(await check_out_item(holder))[0] for _ in range(2)]

    await run_job(mailbox, hours_after_due=3)

    [message] = mailbox.get_messages(holder.email)
    assert message.subject == "2 items are overdue"
    for item in items:
        assert f"({item['assetTag']}): {DUE_AT:%a} 1 Mar, 06:00" in message.text


@pytest.mark.parametrize(
    ("run_hours", "expected_count"),
    [
        pytest.param([-12], 0, id="before the due time"),
        pytest.param([1], 0, id="before 08:00"),
        pytest.param([3, 17], 1, id="one local day that spans two UTC days"),
        pytest.param([3, 27], 2, id="two local days"),
    ],
)
async def test_holder_gets_at_most_one_message_a_day(mailbox, holder, run_hours, expected_count):
    await check_out_item(holder)

    for hours in run_hours:
        await run_job(mailbox, hours_after_due=hours)

    assert len(mailbox.get_messages(holder.email)) == expected_count


async def test_returned_item_causes_no_message(mailbox, holder):
    item, checkout = await check_out_item(holder)
    await return_items(holder, checkout, [item])

    await run_job(mailbox, hours_after_due=3)

    assert mailbox.get_messages(holder.email) == []


async def test_removed_member_gets_no_message(holder, mailbox):
    member = await invite_member(holder, name="Jon")
    await check_out_item(member)
    await holder.delete(f"/members/{member.id}")

    await run_job(mailbox, hours_after_due=3)

    subjects = [message.subject for message in mailbox.get_messages(member.email)]
    assert "1 item is overdue" not in subjects


async def test_outside_crew_with_an_address_gets_the_message(mailbox, holder):
    crew = await holder.post_json("/outside-crew", {"name": "Sam", "email": generate_email()})
    await check_out_item(holder, assigneeId=crew["id"], assigneeType="crew")

    await run_job(mailbox, hours_after_due=3)

    assert len(mailbox.get_messages(crew["email"])) == 1

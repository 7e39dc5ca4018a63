from datetime import datetime

import pytest
import time_machine

from kitcall.parcels.jobs import flag_late_parcels
from tests.support.clients import sign_up
from tests.support.office import build_parcel_body, create_parcel, read_error

PAST_WINDOW = {"transitFrom": "2020-02-25", "transitTo": "2020-03-01"}


async def test_create_refuses_a_window_that_ends_before_it_starts(admin):
    response = await admin.post("/parcels", json=build_parcel_body(transitTo="2099-02-24"))

    assert read_error(response) == (422, "end_before_start", "transitTo")


async def test_update_refuses_a_start_after_the_stored_end(admin):
    parcel = await create_parcel(admin)

    response = await admin.put(f"/parcels/{parcel['id']}", json={"transitFrom": "2099-03-02"})

    assert read_error(response) == (422, "end_before_start", "transitTo")


@pytest.mark.parametrize(
    ("status", "expected"),
    [("created", False), ("in_transit", True), ("delivered", False), ("exception", False)],
)
async def test_only_a_parcel_in_transit_is_late(admin, status, expected):
    assert (await create_parcel(admin, status=status, **PAST_WINDOW))["isLate"] is expected


@pytest.mark.parametrize("changes", [{"status": "delivered"}, {"transitTo": "2099-03-01"}])
async def test_delivery_or_a_longer_window_clears_the_late_flag(admin, changes):
    parcel = await create_parcel(admin, status="in_transit", **PAST_WINDOW)

    assert (await admin.put_json(f"/parcels/{parcel['id']}", changes))["isLate"] is False


@pytest.mark.parametrize(
    ("time_zone", "now", "expected"),
    [
        ("America/Los_Angeles", "2099-03-01T17:00:00-08:00", False),
        ("America/Los_Angeles", "2099-03-02T00:00:00-08:00", True),
        ("Pacific/Auckland", "2099-03-01T23:59:00+13:00", False),
        ("Pacific/Auckland", "2099-03-02T00:00:00+13:00", True),
    ],
)
async def test_job_flags_by_the_date_in_the_workspace(app, context, time_zone, now, expected):
    admin = await sign_up(app, timeZone=time_zone)
    await create_parcel(admin, status="in_transit", transitTo="2099-03-01")

    with time_machine.travel(datetime.fromisoformat(now), tick=False):
        await flag_late_parcels(context)

    [parcel] = await admin.pull_collection("parcels")
    assert parcel["isLate"] is expected

import pytest

from tests.support.gear import create_item
from tests.support.office import create_accepted_rental, create_quote, read_error


@pytest.fixture
async def item(admin):
    return await create_item(admin)


@pytest.fixture
async def rental(admin, item):
    return await create_accepted_rental(admin, [item, item])


async def test_member_syncs_only_the_items_and_dates_of_a_rental(member, item, rental):
    assert await member.pull_collection("bookings") == [
        {"id": rental["id"], "itemIds": [item["id"]], "start": "2027-01-18", "end": "2027-01-20"}
    ]


async def test_booking_follows_the_rental_window(admin, rental):
    await admin.put_json(f"/quotes/{rental['id']}", {"end": "2027-01-25"})

    [booking] = await admin.pull_collection("bookings")

    assert booking["end"] == "2027-01-25"


@pytest.mark.parametrize(
    "changes", [{"status": "sent"}, {"status": "declined"}, {"kind": "quote"}, {"lines": []}]
)
async def test_booking_ends_when_no_gear_is_rented(admin, rental, changes):
    await admin.put_json(f"/quotes/{rental['id']}", changes)

    assert await admin.pull_collection("bookings") == []


async def test_deleting_a_rental_ends_its_booking(admin, rental):
    await admin.delete(f"/quotes/{rental['id']}")

    assert await admin.pull_collection("bookings") == []


async def test_price_change_publishes_no_booking_event(admin, context, rental):
    context.events.published_events.clear()

    await admin.put_json(f"/quotes/{rental['id']}", {"discountPct": "15"})

    assert [event.name for event in context.events.published_events] == ["quote.updated"]


async def test_overlapping_rentals_are_both_booked(admin, item, rental):
    await create_accepted_rental(admin, [item])

    assert len(await admin.pull_collection("bookings")) == 2


async def test_rental_without_a_window_cannot_be_accepted(admin):
    quote = await create_quote(admin, kind="rental")

    response = await admin.put(f"/quotes/{quote['id']}", json={"status": "accepted"})

    assert read_error(response) == (422, "rental_window_required", "start")

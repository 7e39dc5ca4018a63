import pytest

from tests.support.gear import check_out, create_item, return_items
from tests.support.items import get_error


@pytest.mark.parametrize(
    ("due_at", "expected"), [("2027-03-01T18:00:00+01:00", "2027-03-01T17:00:00Z"), (None, None)]
)
async def test_due_date_can_be_changed_or_cleared(admin, due_at, expected):
    checkout = await check_out(admin, [await create_item(admin)], dueAt="2027-02-01T12:00:00Z")

    await admin.put_json(f"/checkouts/{checkout['id']}", {"dueAt": due_at})

    assert (await admin.pull_collection("checkouts"))[0]["dueAt"] == expected


async def test_due_date_of_a_closed_checkout_cannot_be_changed(admin):
    item = await create_item(admin)
    checkout = await check_out(admin, [item])
    await return_items(admin, checkout, [item])

    response = await admin.put(f"/checkouts/{checkout['id']}", json={"dueAt": None})

    assert get_error(response) == (409, "checkout_closed")


async def test_list_filters_by_state(admin):
    item = await create_item(admin)
    closed_checkout = await check_out(admin, [item])
    await return_items(admin, closed_checkout, [item])
    await check_out(admin, [item])

    page = await admin.get_json("/checkouts", state="closed")

    assert [checkout["id"] for checkout in page["results"]] == [closed_checkout["id"]]


async def test_list_pages_from_newest_to_oldest(admin):
    checkouts = [await check_out(admin, [await create_item(admin)]) for _ in range(3)]
    first_page = await admin.get_json("/checkouts", limit=2)

    second_page = await admin.get_json("/checkouts", limit=2, cursor=first_page["nextCursor"])

    assert first_page["results"] + second_page["results"] == checkouts[::-1]


async def test_line_stays_readable_after_its_item_is_deleted(admin):
    item = await create_item(admin, name="Sigma 50")
    checkout = await check_out(admin, [item])
    await return_items(admin, checkout, [item])

    await admin.delete(f"/items/{item['id']}")

    assert (await admin.get_json(f"/checkouts/{checkout['id']}"))["lines"][0][
        "itemName"
    ] == "Sigma 50"

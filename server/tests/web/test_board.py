import pytest

from tests.support.gear import check_out, create_item, return_items

PAST = "2020-01-01T10:00:00Z"
FUTURE = "2100-01-01T10:00:00Z"


@pytest.fixture
async def gear(admin, member, outsider):
    await check_out(outsider, [await create_item(outsider)], dueAt=PAST)
    returned_item = await create_item(admin, name="Étagère")
    await return_items(
        member, await check_out(member, [returned_item], dueAt=PAST), [returned_item]
    )
    await check_out(member, [await create_item(admin, name="Late lens")], dueAt=PAST)
    await check_out(admin, [await create_item(admin, name="Camera")], dueAt=FUTURE)


async def get_names(client, **params):
    return [row["item"]["name"] for row in (await client.get_json("/board", **params))["results"]]


async def test_rows_show_holder_and_due_time(member, gear):
    rows = (await member.get_json("/board"))["results"]

    assert [(row["holderName"], row["dueAt"]) for row in rows] == [
        ("Mara Okafor", FUTURE),
        (None, None),
        ("Jon Keller", PAST),
    ]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"query": "etagere"}, ["Étagère"]),
        ({"status": "available"}, ["Étagère"]),
        ({"status": "checked_out"}, ["Camera", "Late lens"]),
        ({"status": "overdue"}, ["Late lens"]),
        ({"status": "overdue", "query": "lens"}, ["Late lens"]),
        ({"status": "overdue", "query": "camera"}, []),
    ],
)
async def test_filters_narrow_the_rows(admin, gear, params, expected_names):
    assert await get_names(admin, **params) == expected_names


async def test_holder_filter_lists_only_current_items(admin, member, gear):
    assert await get_names(admin, holderId=member.id) == ["Late lens"]


async def test_overdue_items_are_listed_longest_overdue_first(admin, gear):
    await check_out(admin, [await create_item(admin, name="Zoom")], dueAt="2019-01-01T10:00:00Z")

    assert await get_names(admin, status="overdue") == ["Zoom", "Late lens"]


async def test_cursor_continues_the_overdue_list_within_a_checkout(admin):
    items = [await create_item(admin, name=name) for name in ("Boom", "Cable", "Dolly")]
    await check_out(admin, items, dueAt=PAST)
    first_page = await admin.get_json("/board", status="overdue", limit=2)

    assert await get_names(admin, status="overdue", cursor=first_page["nextCursor"]) == ["Dolly"]


async def test_holder_filter_narrows_the_overdue_list(admin, member, gear):
    await check_out(admin, [await create_item(admin, name="Zoom")], dueAt=PAST)

    assert await get_names(admin, status="overdue", holderId=member.id) == ["Late lens"]


async def test_counts_leave_out_a_deleted_item(admin):
    item = await create_item(admin)
    await create_item(admin)

    await admin.delete(f"/items/{item['id']}")

    assert (await admin.get_json("/board/counts"))["available"] == 1


async def test_cursor_continues_the_list(admin, gear):
    first_page = await admin.get_json("/board", limit=2)

    assert await get_names(admin, cursor=first_page["nextCursor"]) == ["Late lens"]


async def test_counts_cover_the_workspace(admin, gear):
    counts = await admin.get_json("/board/counts")

    assert counts == {"available": 1, "checkedOut": 2, "inRepair": 0, "retired": 0, "overdue": 1}

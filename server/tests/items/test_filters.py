import pytest

from tests.support.gear import check_out, create_item
from tests.support.items import get_event_kinds


async def list_names(client, **params):
    return [item["name"] for item in (await client.get_json("/items", **params))["results"]]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"status": "checked_out"}, ["FX6"]),
        ({"category": "Camera"}, ["FX3", "FX6"]),
        ({"category": "Camera", "status": "available"}, ["FX3"]),
        ({"query": "", "category": "", "status": ""}, ["FX3", "FX6", "Tripod"]),
    ],
)
async def test_list_applies_its_filters(admin, params, expected_names):
    await create_item(admin, name="FX3", category="Camera")
    await create_item(admin, name="Tripod", category="Grip")
    await check_out(admin, [await create_item(admin, name="FX6", category="Camera")])

    assert await list_names(admin, **params) == expected_names


async def test_repair_filter_omits_a_ticketed_item_that_is_still_out(admin):
    shelved_item, held_item = await create_item(admin, name="FX3"), await create_item(admin)
    await check_out(admin, [held_item])
    for item in (shelved_item, held_item):
        await admin.post_json("/tickets", {"itemId": item["id"], "issue": "Loose mount"})

    assert await list_names(admin, status="in_repair") == ["FX3"]


async def test_retired_filter_lists_only_retired_items(admin):
    await create_item(admin, name="Tripod")
    retired_item = await create_item(admin, name="FX3")
    await admin.post_json(f"/items/{retired_item['id']}/retire")

    assert await list_names(admin, status="retired") == ["FX3"]


async def test_item_with_the_longest_expanding_texts_is_found_by_its_tag(admin):
    text = "".join(chr(0xAC00 + index * 53) for index in range(200))
    await create_item(admin, name=text, serial=text[::-1], assetTag="K-1")

    assert await list_names(admin, query="k-1") == [text]


@pytest.mark.parametrize("query", ["%", "_", "\\"])
async def test_search_treats_wildcards_as_text(admin, query):
    await create_item(admin, name="50% ND_filter \\ 4x4")
    await create_item(admin, name="Tripod")

    assert await list_names(admin, query=query) == ["50% ND_filter \\ 4x4"]


async def test_list_omits_other_workspaces(admin, outsider):
    await create_item(outsider)

    assert await list_names(admin) == []


async def test_deleted_item_keeps_its_history(admin):
    item = await create_item(admin)
    await admin.put_json(f"/items/{item['id']}", {"location": "Bay 3"})

    await admin.delete(f"/items/{item['id']}")

    assert await get_event_kinds(admin, item) == ["deleted", "moved", "created"]


async def test_history_continues_from_its_cursor(admin):
    item = await create_item(admin)
    for location in ("Bay 1", "Bay 2"):
        await admin.put_json(f"/items/{item['id']}", {"location": location})
    path = f"/items/{item['id']}/history"
    first_page = await admin.get_json(path, limit=1)

    second_page = await admin.get_json(path, cursor=first_page["nextCursor"])

    assert [event["detail"] for event in second_page["results"]] == ["Bay 1", None]


@pytest.mark.parametrize("limit", [1, 2, 3, 50])
async def test_search_pages_through_prefix_matches_before_other_matches(admin, limit):
    for name in ("Zoom for Sony", "Sony FX6", "Cage for Sony", "Sony FX3", "Tripod"):
        await create_item(admin, name=name)

    names, cursor = [], ""
    while cursor is not None:
        page = await admin.get_json("/items", query="sony", limit=limit, cursor=cursor)
        names += [item["name"] for item in page["results"]]
        cursor = page["nextCursor"]

    assert names == ["Sony FX3", "Sony FX6", "Cage for Sony", "Zoom for Sony"]

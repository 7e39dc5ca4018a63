from tests.support.gear import check_out, create_item, return_items
from tests.support.sync_pages import get_changed_records


async def test_full_pull_holds_the_workspace_and_its_records(admin):
    await create_item(admin)

    page = await admin.get_json("/sync")

    assert set(page["changes"]) == {"workspaces", "members", "items"}
    assert (page["totalCount"], page["hasMore"]) == (3, False)


async def test_pull_returns_only_later_changes(admin):
    await create_item(admin)
    cursor = (await admin.get_json("/sync"))["cursor"]
    item = await create_item(admin)

    page = await admin.get_json("/sync", cursor=cursor)

    columns = {name: [value] for name, value in item.items()}
    assert page["changes"] == {"items": {"columns": columns, "deletedIds": []}}


async def test_pull_without_changes_keeps_the_cursor(admin):
    cursor = (await admin.get_json("/sync"))["cursor"]

    page = await admin.get_json("/sync", cursor=cursor)

    assert (page["changes"], page["cursor"]) == ({}, cursor)


async def test_pages_split_one_transaction_without_losing_a_record(admin):
    items = [await create_item(admin) for _ in range(7)]
    page = await admin.get_json("/sync") | {"hasMore": True}
    await check_out(admin, items)

    item_ids = []
    while page["hasMore"]:
        page = await admin.get_json("/sync", cursor=page["cursor"], limit=2)
        item_ids += [item["id"] for item in get_changed_records(page["changes"], "items")]

    assert sorted(item_ids) == sorted(item["id"] for item in items)


async def test_deleted_item_arrives_as_a_tombstone(admin):
    item = await create_item(admin)
    cursor = (await admin.get_json("/sync"))["cursor"]
    await admin.delete(f"/items/{item['id']}")

    page = await admin.get_json("/sync", cursor=cursor)

    columns = {name: [] for name in item}
    assert page["changes"]["items"] == {"columns": columns, "deletedIds": [item["id"]]}


async def test_full_pull_omits_closed_checkouts(admin):
    item = await create_item(admin)
    await return_items(admin, await check_out(admin, [item]), [item])

    page = await admin.get_json("/sync")

    assert "checkouts" not in page["changes"]


async def test_cursor_of_another_role_requires_a_full_pull(admin, member):
    cursor = (await admin.get_json("/sync"))["cursor"]

    response = await member.get("/sync", params={"cursor": cursor})

    assert (response.status_code, response.json()["code"]) == (410, "cursor_expired")


async def test_pull_holds_nothing_of_another_workspace(admin, outsider):
    await create_item(outsider)

    assert await admin.pull_collection("items") == []

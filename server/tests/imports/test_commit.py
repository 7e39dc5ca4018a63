import asyncio
from datetime import timedelta

import time_machine

from kitcall.core.clock import get_now
from kitcall.imports.commit_job import run_imports
from kitcall.imports.jobs import delete_expired_imports
from tests.support.gear import create_item
from tests.support.imports import (
    commit_import,
    import_file,
    import_items,
    preview_file,
    upload_file,
)
from tests.support.sync_pages import get_changed_records

ONE_ROW = "Name,Tag\nTripod,A-1\n"


async def test_3000_imported_items_sync_as_3000_distinct_items(admin):
    await import_file(admin, "Name\n" + "Sandbag\n" * 3000)

    item_ids, page = [], {"cursor": "", "hasMore": True}
    while page["hasMore"]:
        page = await admin.get_json("/sync", cursor=page["cursor"], limit=700)
        item_ids += [item["id"] for item in get_changed_records(page["changes"], "items")]

    assert (len(item_ids), len(set(item_ids))) == (3000, 3000)


async def test_import_notifies_phones(admin, context):
    await import_file(admin, ONE_ROW)

    assert "item.updated" in [event.name for event in context.events.published_events]


async def test_failure_after_items_are_written_saves_nothing(admin):
    preview = await preview_file(admin, "Name,Kit\n" + "Sandbag,Grip kit\n" * 2001)

    result = await commit_import(admin, preview)

    assert (result["state"], await admin.pull_collection("items")) == ("failed", [])


async def test_item_created_after_preview_is_updated(admin):
    preview = await preview_file(admin, ONE_ROW)
    await create_item(admin, assetTag="A-1")

    counts = (await commit_import(admin, preview))["counts"]

    assert (counts["createdCount"], counts["updatedCount"]) == (0, 1)


async def test_each_moved_item_has_its_new_location_in_its_history(admin):
    await import_file(admin, "Name,Tag\nTripod,A-1\nSlate,A-2\n")

    items = await import_items(admin, "Name,Tag,Location\nTripod,A-1,Van\nSlate,A-2,Bay 2\n")

    [event, _] = (await admin.get_json(f"/items/{items['Slate']['id']}/history"))["results"]
    assert (event["kind"], event["detail"]) == ("moved", "Bay 2")


async def test_concurrent_jobs_import_once(admin, context):
    preview = await preview_file(admin, ONE_ROW)
    await admin.post_json(f"/imports/{preview['id']}/commit", {})

    await asyncio.gather(run_imports(context), run_imports(context))

    assert (await admin.get_json(f"/imports/{preview['id']}"))["counts"]["createdCount"] == 1


async def test_finished_import_cannot_start_again(admin):
    preview = await preview_file(admin, ONE_ROW)
    await commit_import(admin, preview)

    response = await admin.post(f"/imports/{preview['id']}/commit", json={})

    assert response.json()["code"] == "import_already_started"


async def test_member_cannot_import(member):
    assert (await upload_file(member, ONE_ROW)).status_code == 403


async def test_import_of_another_workspace_is_not_found(admin, outsider):
    preview = await preview_file(admin, ONE_ROW)

    response = await outsider.post(f"/imports/{preview['id']}/previews", json={})

    assert response.status_code == 404


async def test_upload_is_deleted_after_one_day(admin, context, settings):
    await preview_file(admin, ONE_ROW)

    with time_machine.travel(get_now() + timedelta(hours=25)):
        await delete_expired_imports(context)

    assert list((settings.storage_directory / admin.workspace_id / "imports").iterdir()) == []

from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlmodel import select

from kitcall.core.clock import get_now
from kitcall.imports import preview_job
from kitcall.imports.models import PreviewRequest
from kitcall.imports.preview_job import build_import_previews
from tests.support.imports import preview_file, request_preview, run_preview, upload_file

ONE_ROW = "Name,Tag\nTripod,A-1\n"


@pytest.fixture
async def import_id(admin):
    return (await upload_file(admin, ONE_ROW)).json()["id"]


async def test_preview_changes_no_item(admin):
    await preview_file(admin, ONE_ROW)

    assert await admin.pull_collection("items") == []


async def test_corrected_match_applies(admin):
    preview = await preview_file(
        admin, "Name,Thing\nTripod,A-1\n", columnFields=["name", "asset_tag"]
    )

    assert preview["items"][0]["assetTag"] == "A-1"


@pytest.mark.parametrize(
    "options",
    [{"columnFields": ["name"]}, {"columnFields": ["name", "name"]}, {"headerRowNumber": 9}],
)
async def test_options_that_do_not_fit_are_refused(admin, options):
    error = (await run_preview(admin, ONE_ROW, **options))["error"]

    assert (error["code"], error["field"]) == ("invalid_input", *options)


async def test_request_enqueues_the_job(admin, context, import_id):
    await request_preview(admin, import_id)

    assert context.jobs.job_names == ["build_import_previews"]


async def test_request_discards_the_earlier_one(admin, import_id):
    earlier_path = await request_preview(admin, import_id)

    await request_preview(admin, import_id, headerRowNumber=0)

    assert (await admin.get(earlier_path)).status_code == 404


async def test_request_does_not_wait_for_the_one_in_progress(admin, context, import_id):
    await request_preview(admin, import_id)

    async with context.open_session() as worker_session:
        await worker_session.exec(select(PreviewRequest).with_for_update())
        path = await request_preview(admin, import_id, headerRowNumber=0)

    assert (await admin.get_json(path))["state"] == "pending"


async def test_request_times_out_after_three_minutes(admin, context, import_id):
    path = await request_preview(admin, import_id)

    with time_machine.travel(get_now() + timedelta(minutes=3, seconds=1)):
        await build_import_previews(context)
        request = await admin.get_json(path)

    assert (request["state"], request["error"]["code"]) == ("failed", "preview_timeout")


async def test_unexpected_error_fails_the_request(admin, monkeypatch):
    monkeypatch.setattr(preview_job, "build_preview", Mock(side_effect=RuntimeError))

    request = await run_preview(admin, ONE_ROW)

    assert request["error"]["code"] == "preview_failed"

"""Runs the backup and restore commands exactly as docs/deployment.md prints them."""

import io
import os
import re
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from types import SimpleNamespace
from uuid import uuid4

import pytest
from PIL import Image

from dev.databases import replace_database_name, run_database_command
from dev.temporary_settings import build_environment, create_temporary_settings
from kitcall.app import create_app
from kitcall.connections import create_context
from tests.support.clients import MemberClient, read_json, sign_up
from tests.support.gear import build_checkout_body, create_item

DEPLOYMENT_GUIDE = Path(__file__).parents[3] / "docs" / "deployment.md"


def run_documented_commands(heading, settings, working_directory):
    script = re.search(rf"### {heading}\n.*?```sh\n(.*?)```", DEPLOYMENT_GUIDE.read_text(), re.S)[1]
    search_path = f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}"
    environment = {**os.environ, **build_environment(settings), "PATH": search_path}
    subprocess.run(["bash", "-euc", script], check=True, cwd=working_directory, env=environment)


async def upload_photo(client, item):
    content = io.BytesIO()
    Image.new("RGB", (64, 64), "teal").save(content, "JPEG")
    files = {"file": ("photo.jpg", content.getvalue(), "image/jpeg")}
    return read_json(await client.put(f"/items/{item['id']}/photo", files=files))["photoUrl"]


def create_empty_deployment(stack, settings, storage_directory):
    database_url = replace_database_name(settings.database_url, f"kitcall_test_{uuid4().hex}")
    run_database_command(database_url, "CREATE DATABASE {}")
    stack.callback(run_database_command, database_url, "DROP DATABASE {} WITH (FORCE)")
    return settings.model_copy(
        update={"database_url": database_url, "storage_directory": storage_directory}
    )


@pytest.fixture(scope="module")
async def restore(tmp_path_factory):
    """A workspace that was backed up, changed, and then restored on an empty deployment."""
    directory = tmp_path_factory.mktemp("backup")
    with ExitStack() as stack:
        settings = stack.enter_context(create_temporary_settings("https://kitcall.example"))
        context = create_context(settings)
        admin = await sign_up(create_app(context))
        item = await create_item(admin)
        photo_url = await upload_photo(admin, item)
        checkout_request = {
            "json": build_checkout_body(admin, [item]),
            "headers": {"Idempotency-Key": "op-1"},
        }
        before = SimpleNamespace(
            photo=(await admin.get(photo_url)).content,
            checkout_result=read_json(await admin.post("/checkouts", **checkout_request)),
            changes=(await admin.get_json("/sync"))["changes"],
            cursor=(await admin.get_json("/sync"))["cursor"],
        )
        run_documented_commands("Back up", settings, directory)
        await create_item(admin)
        await context.close()

        restored_settings = create_empty_deployment(stack, settings, directory / "storage")
        run_documented_commands("Restore", restored_settings, directory)
        restored_context = create_context(restored_settings)
        yield SimpleNamespace(
            client=MemberClient(create_app(restored_context), admin.token),
            before=before,
            photo_url=photo_url,
            checkout_request=checkout_request,
        )
        await restored_context.close()


async def test_restore_brings_back_records_up_to_backup(restore):
    assert (await restore.client.get_json("/sync"))["changes"] == restore.before.changes


async def test_restore_brings_back_files(restore):
    response = await restore.client.get(restore.photo_url)

    assert (response.status_code, response.content) == (200, restore.before.photo)


async def test_restore_makes_clients_pull_from_start(restore):
    response = await restore.client.get("/sync", params={"cursor": restore.before.cursor})

    assert response.status_code == 410


async def test_queued_operation_from_before_backup_is_not_applied_again(restore):
    response = await restore.client.post("/checkouts", **restore.checkout_request)

    assert (response.status_code, response.json()) == (201, restore.before.checkout_result)

import asyncio
import io

import openpyxl

from kitcall.imports.commit_job import run_imports
from kitcall.imports.preview_job import build_import_previews
from tests.support.clients import read_json


def build_workbook(rows_by_sheet, number_formats=None):
    """`number_formats` maps a cell of the first sheet, such as B2, to its format."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    for coordinate, number_format in (number_formats or {}).items():
        workbook.worksheets[0][coordinate].number_format = number_format
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


async def upload_file(client, content, **form):
    data = content.encode() if isinstance(content, str) else content
    return await client.post("/imports", files={"file": ("gear.csv", data)}, data=form)


async def request_preview(client, import_id, **options):
    """Return the path of a new preview request."""
    path = f"/imports/{import_id}/previews"
    return f"{path}/{(await client.post_json(path, options))['id']}"


async def run_preview(client, content, *, form=None, **options):
    """Upload `content`, run the preview job, and return the finished request."""
    record = read_json(await upload_file(client, content, **(form or {})))
    path = await request_preview(client, record["id"], **options)
    await build_import_previews(client.target.state.context)
    return await wait_until_answered(client, path)


async def wait_until_answered(client, path):
    """A context that runs its own jobs may have claimed the request."""
    while (request := await client.get_json(path))["state"] == "pending":  # noqa: ASYNC110
        await asyncio.sleep(0.01)
    return request


async def preview_file(client, content, **options):
    request = await run_preview(client, content, **options)
    assert request["state"] == "succeeded", request
    return request["preview"]


async def commit_import(client, preview, **options):
    """Start the import, run its job, and return its final state."""
    await client.post_json(f"/imports/{preview['id']}/commit", options)
    await run_imports(client.target.state.context)
    return await client.get_json(f"/imports/{preview['id']}")


async def import_file(client, content, **options):
    """Import `content`, and return the counts."""
    result = await commit_import(client, await preview_file(client, content), **options)
    assert result["state"] == "succeeded", result
    return result["counts"]


async def import_items(client, content, **options):
    """Import `content`, and return the workspace's items by name."""
    await import_file(client, content, **options)
    return {item["name"]: item for item in await client.pull_collection("items")}


async def get_note_texts(client, item):
    notes = await client.get_json(f"/items/{item['id']}/notes")
    return [note["text"] for note in notes["results"]]


def list_problems(preview):
    """Return each problem as (row number, column header, code)."""
    headers = dict(enumerate(column["header"] for column in preview["columns"]))
    return [
        (problem["rowNumber"], headers.get(problem["columnIndex"]), problem["code"])
        for problem in preview["problems"]
    ]

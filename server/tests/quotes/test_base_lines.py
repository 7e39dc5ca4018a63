import pytest

from tests.support.gear import create_item
from tests.support.office import build_line, build_priced_body, read_error

BASE_LINES = [build_line(label="Prep")]
OWN_LINES = [*BASE_LINES, build_line(label="Van")]
OTHER_LINES = [*BASE_LINES, build_line(label="Fuel")]


@pytest.fixture(params=["/quotes", "/sales"])
async def record_path(request, admin):
    record = await admin.post_json(request.param, await build_priced_body(admin, lines=BASE_LINES))
    return f"{request.param}/{record['id']}"


async def test_edit_of_unchanged_lines_is_stored(admin, record_path):
    response = await admin.put(record_path, json={"lines": OWN_LINES, "baseLines": BASE_LINES})

    assert [line["label"] for line in response.json()["lines"]] == ["Prep", "Van"]


async def test_edit_of_changed_lines_is_refused(admin, record_path):
    await admin.put(record_path, json={"lines": OTHER_LINES})

    response = await admin.put(record_path, json={"lines": OWN_LINES, "baseLines": BASE_LINES})

    assert read_error(response) == (409, "lines_changed", "lines")


async def test_edit_that_equals_the_stored_lines_is_accepted(admin, record_path):
    await admin.put(record_path, json={"lines": OWN_LINES})

    response = await admin.put(record_path, json={"lines": OWN_LINES, "baseLines": BASE_LINES})

    assert response.status_code == 200


async def test_deleting_the_item_of_a_line_is_no_conflict(admin, record_path):
    item = await create_item(admin)
    lines = [build_line(item)]
    await admin.delete(f"/items/{item['id']}")
    await admin.put(record_path, json={"lines": lines})

    response = await admin.put(record_path, json={"lines": OWN_LINES, "baseLines": lines})

    assert response.status_code == 200

import base64
import json
from uuid import UUID

import pytest

from tests.support.clients import PASSWORD, generate_email
from tests.support.gear import build_checkout_body, create_item
from tests.support.items import get_error


async def post_raw(client, path, content, content_type="application/json"):
    return await client.post(path, content=content, headers={"Content-Type": content_type})


def encode_cursor(content):
    return base64.urlsafe_b64encode(content.encode()).decode()


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"null", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b'{"name": ' + b"9" * 5000 + b"}"],
    ids=["empty", "truncated", "null", "array", "not-utf-8", "deeply-nested", "long-number"],
)
async def test_body_that_is_not_a_json_object_is_refused(admin, content):
    assert (await post_raw(admin, "/items", content)).status_code in (400, 422)


@pytest.mark.parametrize("content_type", ["text/plain", "multipart/form-data", "application/xml"])
async def test_body_of_another_content_type_is_refused(admin, content_type):
    assert (await post_raw(admin, "/items", b"\xff", content_type)).status_code in (400, 422)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "FX\x006"),
        ("name", "FX\ud8006"),
        ("name", "x" * 201),
        ("name", None),
        ("assetTag", "\ufeff"),
        ("assetTag", "A\n1"),
        ("codes", ["\U0001d160" * 500]),
        ("dayRate", "NaN"),
        ("dayRate", "1e999999"),
        ("dayRate", "-1"),
        ("dayRate", float("inf")),
        ("weightGrams", 2**63),
        ("parentCaseId", "\ud800"),
    ],
    ids=lambda value: ascii(value)[:20],
)
async def test_invalid_item_field_is_named_in_the_error(admin, field, value):
    body = json.dumps({"name": "FX6", "assetTag": "A-001", field: value})

    response = await post_raw(admin, "/items", body)

    assert (response.status_code, response.json()["field"].partition(".")[0]) == (422, field)


async def test_unknown_field_with_a_lone_surrogate_is_not_a_server_error(admin):
    body = json.dumps({"name": "FX6", "assetTag": "A-001", "\ud800": "\ud800"})

    assert (await post_raw(admin, "/items", body)).status_code in (201, 422)


async def test_name_that_expands_when_folded_is_stored(admin):
    assert (await create_item(admin, name="\ufdfa" * 200))["name"] == "\ufdfa" * 200


@pytest.mark.parametrize("field", ["email", "password"])
@pytest.mark.parametrize("text", ["a\x00b@crew.example", "a\ud800b@crew.example"], ids=ascii)
async def test_login_with_unencodable_text_is_refused(anonymous, field, text):
    body = json.dumps({"email": generate_email(), "password": PASSWORD, field: text})

    assert (await post_raw(anonymous, "/auth/login", body)).status_code in (401, 422)


@pytest.mark.parametrize(
    "due_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "2027-03-01T12:00:00"]
)
async def test_due_date_out_of_range_or_without_offset_is_refused(admin, due_at):
    body = build_checkout_body(admin, [await create_item(admin)], dueAt=due_at)

    assert get_error(await admin.post("/checkouts", json=body)) == (422, "invalid_input")


@pytest.mark.parametrize(
    "params", [{"query": "\x00"}, {"category": "\x00"}, {"limit": 0}, {"status": "lost"}]
)
async def test_invalid_list_parameter_is_refused(admin, params):
    assert get_error(await admin.get("/items", params=params)) == (422, "invalid_input")


@pytest.mark.parametrize(
    "path", ["/items", "/checkouts", "/tickets", f"/items/{UUID(int=0)}/history"]
)
@pytest.mark.parametrize(
    "cursor",
    [
        "é",
        "abc",
        encode_cursor("[]"),
        encode_cursor(f'["\\u0000", "{UUID(int=0)}"]'),
        encode_cursor(f'["\\ud800", "{UUID(int=0)}"]'),
        encode_cursor(f"[{2**64}, 1]"),
    ],
    ids=["not-ascii", "not-base64", "empty", "nul", "surrogate", "overflow"],
)
async def test_malformed_cursor_is_refused(admin, path, cursor):
    assert get_error(await admin.get(path, params={"cursor": cursor})) == (422, "invalid_cursor")

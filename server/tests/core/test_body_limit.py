from uuid import UUID, uuid4

import pytest

from kitcall.core.body_limit import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from tests.support.items import get_error, upload_photo

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_oversized_json_is_refused_before_authentication(anonymous):
    response = await anonymous.post(
        "/items", content=b" " * (MAX_JSON_BODY_BYTES + 1), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "body_too_large")


async def test_oversized_chunked_body_is_refused(admin):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (MAX_JSON_BODY_BYTES // 2)

    response = await admin.post("/items", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_oversized_upload_is_refused_before_authentication(anonymous):
    response = await upload_photo(anonymous, f"/items/{uuid4()}", bytes(MAX_MULTIPART_BODY_BYTES))

    assert get_error(response) == (413, "body_too_large")


async def test_multipart_content_type_does_not_raise_the_limit_of_a_json_route(anonymous):
    response = await anonymous.post("/items", files={"file": bytes(MAX_JSON_BODY_BYTES + 1)})

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", f"/items/{UUID(int=1)}/photo"),
        ("PUT", f"/tickets/{UUID(int=1)}/photo"),
        ("POST", "/imports"),
        ("POST", "/lockbox/docs"),
    ],
)
async def test_upload_route_reads_a_body_above_the_json_limit(anonymous, method, path):
    response = await anonymous.request(method, path, files={"file": bytes(MAX_JSON_BODY_BYTES + 1)})

    assert get_error(response) == (401, "invalid_token")

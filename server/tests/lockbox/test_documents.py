import os
from uuid import uuid4

import pytest

from kitcall.lockbox.blobs import MAX_DOCUMENT_BYTES, TAG_BYTES
from tests.support.clients import read_json
from tests.support.lockbox import build_upload, list_blobs


async def test_download_returns_uploaded_ciphertext(admin, key):
    ciphertext = os.urandom(3_000_000)
    doc = read_json(await admin.post("/lockbox/docs", **build_upload(key, ciphertext)))

    response = await admin.get(f"/lockbox/docs/{doc['id']}/ciphertext")

    assert response.content == ciphertext
    assert response.headers["content-length"] == "3000000"


async def test_document_reports_plaintext_size(doc):
    assert doc["byteCount"] == 100


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [
        (TAG_BYTES - 1, 422),
        (TAG_BYTES, 201),
        (MAX_DOCUMENT_BYTES + TAG_BYTES, 201),
        (MAX_DOCUMENT_BYTES + TAG_BYTES + 1, 413),
    ],
)
async def test_upload_checks_size(admin, key, byte_count, expected_status):
    response = await admin.post("/lockbox/docs", **build_upload(key, bytes(byte_count)))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("kind", "secret"),
        ("iv", "short"),
        ("wrappedKey", "x"),
        ("fileName", "a\x00b"),
    ],
)
async def test_upload_names_invalid_field(admin, key, field, value):
    response = await admin.post("/lockbox/docs", **build_upload(key, **{field: value}))

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_replayed_upload_stores_one_document_and_file(admin, key, settings):
    request = {**build_upload(key), "headers": {"Idempotency-Key": "upload"}}

    first = read_json(await admin.post("/lockbox/docs", **request))
    second = read_json(await admin.post("/lockbox/docs", **request))

    assert second == first
    assert len(list_blobs(settings, admin)) == 1


async def test_refused_upload_leaves_no_file(admin, settings):
    await admin.post("/lockbox/docs", **build_upload({"id": str(uuid4())}))

    assert list_blobs(settings, admin) == []


async def test_upload_with_used_id_keeps_original_file(admin, key, doc):
    response = await admin.post("/lockbox/docs", **build_upload(key, b"x" * 50, id=doc["id"]))

    assert response.status_code == 409
    assert (await admin.get(f"/lockbox/docs/{doc['id']}/ciphertext")).content == b"c" * 116


async def test_rename_keeps_other_fields(admin, doc):
    await admin.put_json(f"/lockbox/docs/{doc['id']}", {"title": "Permit"})

    assert await admin.pull_collection("lockboxDocs") == [doc | {"title": "Permit"}]


async def test_delete_removes_only_that_document_and_its_file(admin, key, doc, settings):
    other_doc = read_json(await admin.post("/lockbox/docs", **build_upload(key)))

    await admin.delete(f"/lockbox/docs/{doc['id']}")

    assert await admin.pull_collection("lockboxDocs") == [other_doc]
    assert len(list_blobs(settings, admin)) == 1


async def test_missing_file_is_not_found(admin, doc, settings):
    list_blobs(settings, admin)[0].unlink()

    assert (await admin.get(f"/lockbox/docs/{doc['id']}/ciphertext")).status_code == 404

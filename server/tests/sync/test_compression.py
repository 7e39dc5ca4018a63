import pytest

from kitcall.core import compression


@pytest.fixture(autouse=True)
def compress_small_pages(monkeypatch):
    monkeypatch.setattr(compression, "MIN_COMPRESSED_BYTES", 100)


async def test_compressed_page_equals_the_plain_page(admin):
    plain = await admin.get("/sync", headers={"Accept-Encoding": "identity"})

    compressed = await admin.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert (compressed.headers["Content-Encoding"], compressed.json()) == ("gzip", plain.json())


async def test_page_is_plain_for_a_client_without_gzip(admin):
    response = await admin.get("/sync", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers

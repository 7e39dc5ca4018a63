import pytest
from fastapi.staticfiles import StaticFiles

from kitcall.web import pages


@pytest.fixture(autouse=True)
def static_directory(tmp_path, monkeypatch):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-1a2b.js").write_text("script")
    (tmp_path / "index.html").write_text("document")
    monkeypatch.setattr(pages, "STATIC_FILES", StaticFiles(directory=tmp_path))


@pytest.mark.parametrize("path", ["/", "/app", "/app/", "/app/team"])
async def test_page_path_serves_the_document(anonymous, path):
    assert (await anonymous.get(path, follow_redirects=True)).text == "document"


async def test_page_allows_only_its_own_scripts(anonymous):
    policy = (await anonymous.get("/app/")).headers["Content-Security-Policy"]

    assert "default-src 'none'; script-src 'self';" in policy


async def test_asset_is_cached(anonymous):
    response = await anonymous.get("/app/assets/index-1a2b.js")

    assert "immutable" in response.headers["Cache-Control"]


@pytest.mark.parametrize("name", ["missing.js", "%00", "x" * 5000])
async def test_unknown_asset_is_not_found(anonymous, name):
    assert (await anonymous.get(f"/app/assets/{name}")).status_code == 404

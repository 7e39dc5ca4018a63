import pytest

from tests.support.clients import read_json
from tests.support.lockbox import build_upload, create_key


@pytest.fixture
async def key(admin):
    return await create_key(admin)


@pytest.fixture
async def doc(admin, key):
    return read_json(await admin.post("/lockbox/docs", **build_upload(key)))


@pytest.fixture
async def link(admin, doc):
    return await admin.post_json(f"/lockbox/docs/{doc['id']}/links")

import dataclasses
from uuid import uuid4

import httpx
import pytest
from limits.aio.storage import MemoryStorage

from dev.databases import create_temporary_database, get_redis_url
from kitcall.app import create_app
from kitcall.connections import create_context
from kitcall.core.rate_limit import RateLimiter
from kitcall.core.settings import Settings
from tests.support.clients import invite_member, sign_up
from tests.support.recorders import RecordingJobQueue, RecordingPublisher


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=get_redis_url(),
            redis_prefix=f"kitcall-test-{uuid4().hex}",
            secret_key=uuid4().hex,
            public_url="https://kitcall.example",
            storage_directory=tmp_path_factory.mktemp("storage"),
        )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(create_context(settings))
    yield app
    await app.state.context.close()


@pytest.fixture
def context(app):
    """The app's context, with this test's own event, job and rate limit records."""
    app.state.context = dataclasses.replace(
        app.state.context,
        events=RecordingPublisher(),
        jobs=RecordingJobQueue(),
        rate_limiter=RateLimiter(MemoryStorage()),
    )
    return app.state.context


@pytest.fixture
def anonymous(app, context):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api")


@pytest.fixture
async def admin(app, context):
    """The admin of a new workspace. Workspaces isolate tests from one another."""
    return await sign_up(app, name="Mara Okafor")


@pytest.fixture
async def member(admin):
    return await invite_member(admin, name="Jon Keller")


@pytest.fixture
async def outsider(app, context):
    """The admin of another workspace."""
    return await sign_up(app, name="Olga Other")

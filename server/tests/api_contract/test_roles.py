"""Calls every route anonymously and as a member. A route that is not listed here is for admins."""

from fnmatch import fnmatch
from uuid import uuid4

import pytest

from tests.api_contract.operations import OPERATIONS
from tests.support.clients import invite_member, sign_up

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/accept-invitation",
    "POST /auth/forgot-password",
    "POST /auth/login",
    "POST /auth/preview-invitation",
    "POST /auth/reset-password",
    "POST /auth/signup",
    "POST /share/ciphertext",
    "POST /share/document",
}

MEMBER_ROUTE_PATTERNS = [
    "* /checklist-*",
    "* /checkouts*",
    "* /comments*",
    "* /items*",
    "* /kits*",
    "* /me",
    "* /me/*",
    "* /notes/*",
    "* /notifications*",
    "* /outside-crew*",
    "* /shoots*",
    "* /stocktakes",
    "* /tasks*",
    "* /tickets*",
    "GET /board*",
    "GET /crew",
    "GET /members",
    "GET /photos/*",
    "GET /stocktakes/*",
    "GET /sync",
    "POST /auth/refresh",
    "POST /handovers",
    "POST /labels",
    "POST /stocktakes/*/move",
]

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if str(operation) not in PUBLIC_ROUTES]
MEMBER_OPERATIONS = [
    operation
    for operation in PRIVATE_OPERATIONS
    if any(fnmatch(str(operation), pattern) for pattern in MEMBER_ROUTE_PATTERNS)
]
ADMIN_OPERATIONS = [
    operation for operation in PRIVATE_OPERATIONS if operation not in MEMBER_OPERATIONS
]


@pytest.fixture(scope="module")
async def member(app):
    return await invite_member(await sign_up(app), name="Jon Keller")


async def call_operation(client, operation):
    """Send no body and unknown ids: access is checked before either."""
    return await client.request(operation.method, operation.build_path(lambda name: str(uuid4())))


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
async def test_route_refuses_anonymous_caller(anonymous, operation):
    assert (await call_operation(anonymous, operation)).status_code == 401


@pytest.mark.parametrize("operation", ADMIN_OPERATIONS, ids=str)
async def test_admin_route_refuses_member(context, member, operation):
    assert (await call_operation(member, operation)).status_code == 403


@pytest.mark.parametrize("operation", MEMBER_OPERATIONS, ids=str)
async def test_member_route_admits_member(context, member, operation):
    assert (await call_operation(member, operation)).status_code in {200, 204, 404, 422}

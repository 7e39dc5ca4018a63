"""Sends generated valid and invalid requests to every route of a server with demo data."""

import json
import os
import subprocess
import sys

import httpx
import pytest

from dev.demo.company import LOGINS
from dev.demo.runner import ADMIN_LOGIN
from kitcall.core.database import create_database_engine
from tests.api_contract.references import load_workspace_rows
from tests.support.clients import MemberClient, open_client

SEED = os.environ.get("FUZZ_SEED", "1")
EXAMPLES_PER_ROUTE = os.environ.get("FUZZ_EXAMPLES", "8")
PHASES = os.environ.get("FUZZ_PHASES", "fuzzing")
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
TIMEOUT_SECONDS = 1800


@pytest.fixture
def server():
    command = [sys.executable, "-m", "dev.test_server", "--demo"]
    # Leaving the block closes the server's input, which stops it.
    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE) as process:
        yield json.loads(process.stdout.readline())


@pytest.fixture
async def admin(server):
    body = {"email": ADMIN_LOGIN["email"], "password": LOGINS["password"]}
    response = await MemberClient(server["url"]).post_json("/auth/login", body)
    return await open_client(server["url"], response["accessToken"])


@pytest.fixture
async def working_directory(server, admin, tmp_path):
    """Holds ids.json for the hooks. It omits the caller, whose removal would end the run."""
    engine = create_database_engine(server["environment"]["DATABASE_URL"])
    rows_by_table = await load_workspace_rows(engine, admin.workspace_id)
    await engine.dispose()
    ids_by_table = {
        name: [str(row.id) for row in rows if "id" in row._fields and str(row.id) != admin.id]
        for name, rows in rows_by_table.items()
    }
    (tmp_path / "ids.json").write_text(json.dumps(ids_by_table))
    return tmp_path


def test_no_response_is_a_server_error_or_outside_the_schema(server, admin, working_directory):
    command = [sys.executable, "-m", "schemathesis.cli", "run", f"{server['url']}/openapi.json"]
    options = [
        f"--header=Authorization: Bearer {admin.token}",
        f"--checks={','.join(CHECKS)}",
        f"--phases={PHASES}",
        f"--seed={SEED}",
        f"--max-examples={EXAMPLES_PER_ROUTE}",
        "--max-redirects=0",
        "--request-timeout=60",
        "--generation-with-security-parameters=false",
        "--suppress-health-check=all",
        "--no-shrink",
    ]
    environment = {
        **os.environ,
        "SCHEMATHESIS_HOOKS": "tests.api_contract.schemathesis_hooks",
        "FUZZ_CALLER_ID": admin.id,
    }

    result = subprocess.run(
        [*command, *options], cwd=working_directory, env=environment, timeout=TIMEOUT_SECONDS
    )

    assert result.returncode == 0
    # A revoked token would have turned the remaining requests into trivial refusals.
    assert httpx.get(f"{server['url']}/me", headers=admin.headers).is_success

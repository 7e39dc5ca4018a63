"""Sends generated valid and invalid requests to every route of a server with demo data."""

import json
import os
import subprocess
import sys

import httpx
import pytest

from dev.demo.company import LOGINS
from dev.demo.runner import ADMIN_LOGIN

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
def server_url():
    command = [sys.executable, "-m", "dev.test_server", "--demo"]
    # Leaving the block closes the server's input, which stops it.
    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE) as server:
        yield json.loads(server.stdout.readline())["url"]


@pytest.fixture
def authorization(server_url):
    body = {"email": ADMIN_LOGIN["email"], "password": LOGINS["password"]}
    return f"Bearer {httpx.post(f'{server_url}/auth/login', json=body).json()['accessToken']}"


def test_no_response_is_a_server_error_or_outside_the_schema(server_url, authorization, tmp_path):
    command = [sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json"]
    options = [
        f"--header=Authorization: {authorization}",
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

    result = subprocess.run([*command, *options], cwd=tmp_path, timeout=TIMEOUT_SECONDS)

    assert result.returncode == 0
    # A revoked token would have turned the remaining requests into trivial refusals.
    assert httpx.get(f"{server_url}/members", headers={"Authorization": authorization}).is_success

import json
import os
import subprocess
import sys
from pathlib import Path

import psycopg
import pytest

from dev.prepare import find_unreachable_services
from dev.serving import bind_socket
from dev.temporary_settings import build_environment
from tests.support.processes import PRODUCTION_COMMAND, START_TIMEOUT_SECONDS


def run_command(command, **environment):
    return subprocess.run(
        command,
        env={**os.environ, **environment},
        input="",
        capture_output=True,
        text=True,
        timeout=START_TIMEOUT_SECONDS,
    )


@pytest.mark.parametrize("secret_environment", [{}, {"SECRET_KEY": "too-short"}])
def test_production_refuses_to_start_without_secret(settings, monkeypatch, secret_environment):
    monkeypatch.delenv("SECRET_KEY", raising=False)
    environment = build_environment(settings)
    del environment["SECRET_KEY"]

    result = run_command([*PRODUCTION_COMMAND, "--port=0"], **environment, **secret_environment)

    assert result.returncode != 0
    assert "SECRET_KEY: " in result.stderr


@pytest.mark.parametrize("path", ["/dev/faults", "/dev/clock"])
async def test_production_app_has_no_dev_route(anonymous, path):
    assert (await anonymous.put(path, json={})).status_code == 404


def test_test_server_removes_its_data_when_input_closes():
    result = run_command([sys.executable, "-m", "dev.test_server"])

    environment = json.loads(result.stdout)["environment"]
    assert not Path(environment["STORAGE_DIRECTORY"]).exists()
    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect(environment["DATABASE_URL"])


@pytest.mark.parametrize(
    ("field_name", "url_template", "expected_start"),
    [
        ("database_url", "postgresql://kitcall:hunter2@127.0.0.1:{}/db", "PostgreSQL is not"),
        ("redis_url", "redis://:hunter2@127.0.0.1:{}/0", "Redis is not"),
    ],
)
def test_unreachable_service_gets_one_line(settings, field_name, url_template, expected_start):
    # A bound socket that does not listen refuses connections.
    with bind_socket() as closed_socket:
        url = url_template.format(closed_socket.getsockname()[1])

        [line] = find_unreachable_services(settings.model_copy(update={field_name: url}))

    assert line.startswith(expected_start)
    assert "hunter2" not in line

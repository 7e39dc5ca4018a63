"""Servers that a test starts on loopback, and may kill."""

import asyncio
import os
import shutil
import subprocess
import sys
import tempfile
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

from dev.serving import bind_socket
from dev.temporary_settings import build_environment

START_TIMEOUT_SECONDS = 90
PRODUCTION_COMMAND = [
    sys.executable,
    "-m",
    "uvicorn",
    "--factory",
    "kitcall.main:create_production_app",
]


def find_free_port():
    with bind_socket() as listener:
        return listener.getsockname()[1]


class ServerProcess:
    """A command that listens on `port`. It keeps the port across restarts."""

    def __init__(self, command, port, environment=None):
        self.command = command
        self.port = port
        self.environment = {**os.environ, **(environment or {})}
        self.process = None

    async def start(self):
        self.process = await asyncio.create_subprocess_exec(*self.command, env=self.environment)
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            while not await self.is_listening():
                assert self.process.returncode is None, f"{self.command} exited at start-up"
                await asyncio.sleep(0.05)

    async def is_listening(self):
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", self.port)
        except OSError:
            return False
        writer.close()
        return True

    async def kill(self):
        if self.process and self.process.returncode is None:
            self.process.kill()
            await self.process.wait()

    async def restart(self):
        await self.kill()
        await self.start()


class ApiProcess(ServerProcess):
    """The production entry point."""

    def __init__(self, settings):
        port = find_free_port()
        command = [*PRODUCTION_COMMAND, f"--port={port}", "--log-level=warning"]
        super().__init__(command, port, build_environment(settings))
        self.url = f"http://127.0.0.1:{port}"


class RedisProcess(ServerProcess):
    def __init__(self):
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__([*command, "--logfile", os.devnull], port)
        self.url = f"redis://127.0.0.1:{port}/0"


@asynccontextmanager
async def run_processes(*processes):
    try:
        await asyncio.gather(*(process.start() for process in processes))
        yield processes
    finally:
        for process in processes:
            await process.kill()


class PostgresInstance:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.user = "nobody" if os.geteuid() == 0 else None
        self.binary_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )

    def run_program(self, name, *arguments):
        command = [self.binary_directory / name, "--pgdata", self.directory, *arguments]
        subprocess.run(
            command, check=True, user=self.user, cwd=self.directory, stdout=subprocess.DEVNULL
        )

    def initialize(self):
        if self.user:
            shutil.chown(self.directory, self.user)
        self.run_program(
            "initdb",
            "--username=postgres",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        )

    def start(self):
        options = f"-p {self.port} -h 127.0.0.1 -k ''"
        self.run_program("pg_ctl", "start", "--options", options, "--log", "server.log")

    def crash(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--mode=immediate")


@contextmanager
def run_postgres():
    with tempfile.TemporaryDirectory(prefix="kitcall-postgres-") as directory:
        postgres = PostgresInstance(directory)
        postgres.initialize()
        postgres.start()
        try:
            yield postgres
        finally:
            if Path(directory, "postmaster.pid").exists():
                postgres.crash()

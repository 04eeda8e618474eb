"""Runs a server as a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from tinlet.settings import Settings

HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True, kw_only=True)
class ApiProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"


def wait_until(condition: Callable[[], object], *, timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


@contextmanager
def run_module(
    settings: Settings, module_name: str, *arguments: str
) -> Iterator[subprocess.Popen[bytes]]:
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
    }
    command = [sys.executable, "-m", module_name, *arguments]
    with subprocess.Popen(command, env=environment, stdout=subprocess.DEVNULL) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api_process(settings: Settings, module_name: str, *arguments: str) -> Iterator[ApiProcess]:
    """Run module_name with a free port as its --port option, and wait until it listens."""
    port = find_free_port()
    with run_module(settings, module_name, *arguments, f"--port={port}") as process:
        wait_until(lambda: is_port_open(port))
        yield ApiProcess(process=process, port=port)

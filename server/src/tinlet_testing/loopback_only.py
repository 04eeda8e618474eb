"""A pytest plugin that fails a test before it resolves or connects to a non-loopback host."""

import sys
from typing import Any

import pytest

LOOPBACK_HOSTS = {"127.0.0.1", "::1", "localhost"}


def pytest_configure() -> None:
    sys.addaudithook(check_socket_event)


def check_socket_event(event: str, arguments: tuple[Any, ...]) -> None:
    match event, arguments:
        case "socket.getaddrinfo" | "socket.gethostbyname", (str() | bytes() as host, *_):
            require_loopback(host)
        # The address of a Unix socket is a path, which does not match.
        case "socket.connect" | "socket.sendto", (_, (str() as host, *_)):
            require_loopback(host)


def require_loopback(host: str | bytes) -> None:
    host_name = host.decode() if isinstance(host, bytes) else host
    if host_name not in LOOPBACK_HOSTS:
        # Raises a BaseException, which the retry handlers of HTTP clients do not catch.
        pytest.fail(f"the test addressed the non-loopback host {host_name!r}")

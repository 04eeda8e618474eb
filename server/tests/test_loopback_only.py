"""Raises only the audit events of the socket module, so no socket is opened."""

import sys

import pytest


@pytest.mark.parametrize(
    ("event", "arguments"),
    [
        ("socket.getaddrinfo", ("other.example", 443, 0, 0, 0)),
        ("socket.getaddrinfo", (b"other.example", 443, 0, 0, 0)),
        ("socket.connect", (None, ("other.example", 443))),
    ],
)
def test_non_loopback_host_fails_the_test(event, arguments):
    with pytest.raises(pytest.fail.Exception, match=r"non-loopback host 'other\.example'"):
        sys.audit(event, *arguments)

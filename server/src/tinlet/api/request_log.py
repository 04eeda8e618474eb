import logging
import time
from http import HTTPMethod, HTTPStatus
from urllib.parse import quote

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tinlet.services.metrics import record_request

logger = logging.getLogger("tinlet.requests")


def get_route_label(scope: Scope) -> str:
    """Return the mount point or the path template, so that the number of labels is bounded."""
    route = scope.get("route")
    return str(scope.get("root_path") or (route.path if route else "unmatched"))


class RequestLogMiddleware:
    """Logs and measures each request, without headers and query string, which can hold tokens."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        method, path = scope["method"], quote(scope["path"])
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            duration_seconds = time.perf_counter() - start_time
            logger.info("%s %s %d %.0f ms", method, path, status, duration_seconds * 1000)
            record_request(
                method=method if method in HTTPMethod.__members__ else "other",
                route=get_route_label(scope),
                status=status,
                duration_seconds=duration_seconds,
            )

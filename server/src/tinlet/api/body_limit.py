"""Limits request bodies. Starlette's own middleware does not return an ErrorResponse."""

from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tinlet.settings import MEGABYTE

DEFAULT_MAX_BODY_BYTES = MEGABYTE


def set_body_limit(request: Request, *, max_bytes: int, error: Exception) -> None:
    """Make reading the body raise error if it is longer than max_bytes."""
    request.state.max_body_bytes = max_bytes
    request.state.body_limit_error = error


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = Request(scope)
        default_error = HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"the request body exceeds the limit of {DEFAULT_MAX_BODY_BYTES} bytes",
        )
        set_body_limit(request, max_bytes=DEFAULT_MAX_BODY_BYTES, error=default_error)
        declared_bytes = int(request.headers.get("Content-Length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > request.state.max_body_bytes:
                raise request.state.body_limit_error
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > request.state.max_body_bytes:
                raise request.state.body_limit_error
            return message

        await self.app(scope, receive_within_limit, send)

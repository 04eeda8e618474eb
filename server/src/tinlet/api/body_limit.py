"""Limits the size of request bodies and the pauses within them.

Starlette's own middleware has no timeout and does not return an ErrorResponse.
"""

import asyncio
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 100_000


def set_body_limit(request: Request, *, max_bytes: int, error: Exception) -> None:
    """Make reading the body raise error if it is longer than max_bytes."""
    request.state.max_body_bytes = max_bytes
    request.state.body_limit_error = error


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, *, timeout_seconds: float) -> None:
        self.app = app
        self.timeout_seconds = timeout_seconds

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
        is_body_complete = False

        async def receive_within_limit() -> Message:
            nonlocal received_bytes, is_body_complete
            # A streaming response then waits for a disconnect, which has no timeout.
            if is_body_complete:
                return await receive()
            if declared_bytes > request.state.max_body_bytes:
                raise request.state.body_limit_error
            message = await self._receive_before_timeout(receive)
            is_body_complete = not message.get("more_body")
            received_bytes += len(message.get("body", b""))
            if received_bytes > request.state.max_body_bytes:
                raise request.state.body_limit_error
            return message

        await self.app(scope, receive_within_limit, send)

    async def _receive_before_timeout(self, receive: Receive) -> Message:
        try:
            async with asyncio.timeout(self.timeout_seconds):
                return await receive()
        except TimeoutError:
            raise HTTPException(
                HTTPStatus.REQUEST_TIMEOUT,
                f"no part of the request body arrived for {self.timeout_seconds:g} s",
                {"Connection": "close"},
            ) from None

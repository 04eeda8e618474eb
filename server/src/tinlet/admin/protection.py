"""SQLAdmin has no CSRF protection, so every write needs a same-origin Origin header."""

from http import HTTPStatus

from fastapi import Request, Response
from starlette.middleware.base import RequestResponseEndpoint

from tinlet.api.dependencies import get_context
from tinlet.website.rendering import SECURITY_HEADERS, render_page

SAFE_METHODS = {"GET", "HEAD"}


async def protect_staff_request(request: Request, call_next: RequestResponseEndpoint) -> Response:
    context = await get_context(request)
    own_origins = {context.settings.website_origin, f"{request.url.scheme}://{request.url.netloc}"}
    if request.method not in SAFE_METHODS and request.headers.get("Origin") not in own_origins:
        return render_page(request, "sqladmin/error.html", status_code=HTTPStatus.FORBIDDEN)

    response = await call_next(request)
    response.headers.update({**SECURITY_HEADERS, "Cache-Control": "no-store"})
    return response

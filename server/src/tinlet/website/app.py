from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException

from tinlet.api.error_handlers import handle_http_error
from tinlet.website import pages, shops
from tinlet.website.rendering import STATIC_DIRECTORY, render_page

TEMPLATE_BY_STATUS: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "page_not_found.html",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "form_refused.html",
    HTTPStatus.TOO_MANY_REQUESTS: "form_refused.html",
}


def mount_website(app: FastAPI) -> None:
    app.include_router(pages.router)
    app.include_router(shops.router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    for status in TEMPLATE_BY_STATUS:
        app.exception_handlers[status] = render_http_error


async def render_http_error(request: Request, error: HTTPException) -> Response:
    if "text/html" in request.headers.get("Accept", ""):
        template_name = TEMPLATE_BY_STATUS[error.status_code]
        return render_page(request, template_name, status_code=error.status_code)
    return await handle_http_error(request, error)

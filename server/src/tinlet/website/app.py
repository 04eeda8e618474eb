from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException

from tinlet.api.error_handlers import handle_http_error
from tinlet.website import pages, shops
from tinlet.website.rendering import STATIC_DIRECTORY, render_page


def mount_website(app: FastAPI) -> None:
    app.include_router(pages.router)
    app.include_router(shops.router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.exception_handlers[HTTPStatus.NOT_FOUND] = handle_unknown_path


async def handle_unknown_path(request: Request, error: HTTPException) -> Response:
    if "text/html" in request.headers.get("Accept", ""):
        return render_page(request, "page_not_found.html", status_code=HTTPStatus.NOT_FOUND)
    return await handle_http_error(request, error)

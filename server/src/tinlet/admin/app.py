import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.responses import RedirectResponse
from sqladmin import Admin
from sqlalchemy.exc import DataError
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware

from tinlet.admin.authentication import StaffAuthentication
from tinlet.admin.protection import protect_staff_request
from tinlet.admin.shops import ShopView
from tinlet.admin.suggestions import SuggestionView
from tinlet.context import AppContext
from tinlet.errors import ApiError
from tinlet.services.staff import SESSION_DURATION
from tinlet.website.rendering import TEMPLATE_DIRECTORY, TEMPLATE_GLOBALS, render_page

logger = logging.getLogger(__name__)


class StaffAdmin(Admin):
    async def index(self, request: Request) -> Response:
        return RedirectResponse(f"/admin/{SuggestionView.identity}/list")


def mount_admin(app: FastAPI, context: AppContext) -> None:
    admin = StaffAdmin(
        app,
        context.engine,
        templates_dir=str(TEMPLATE_DIRECTORY),
        middlewares=[Middleware(BaseHTTPMiddleware, dispatch=protect_staff_request)],
        authentication_backend=StaffAuthentication(
            context.settings.secret_key.get_secret_value(),
            session_cookie="staff_session",
            path="/admin",
            max_age=int(SESSION_DURATION.total_seconds()),
            same_site="strict",
            https_only=context.settings.website_origin.startswith("https:"),
        ),
    )
    admin.templates.env.globals.update(TEMPLATE_GLOBALS)
    admin.add_view(SuggestionView)
    admin.add_view(ShopView)

    # SQLAdmin mounts an application of its own, which inherits neither state nor handlers.
    admin.admin.state.context = context
    admin.admin.exception_handlers[ApiError] = render_error_page
    admin.admin.exception_handlers[DataError] = render_invalid_value_page


def render_error_page(request: Request, error: ApiError) -> Response:
    return render_page(request, "sqladmin/error.html", status_code=error.status)


def render_invalid_value_page(request: Request, error: DataError) -> Response:
    """SQLAdmin passes query parameters to the database, which refuses U+0000."""
    logger.warning("the database refused a value: %s", type(error.orig).__name__)
    return render_page(request, "sqladmin/error.html", status_code=HTTPStatus.BAD_REQUEST)

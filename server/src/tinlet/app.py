from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from tinlet.admin.app import mount_admin
from tinlet.api import (
    account,
    catalog,
    entitlements,
    files,
    health,
    live,
    metrics,
    sessions,
    shops,
    snapshot_versions,
    snapshots,
)
from tinlet.api.body_limit import BodyLimitMiddleware
from tinlet.api.error_handlers import ERROR_RESPONSES, register_error_handlers
from tinlet.api.request_limit import AccountRequestLimit
from tinlet.api.request_log import RequestLogMiddleware
from tinlet.api.uploads import BINARY_MEDIA_TYPE
from tinlet.context import AppContext
from tinlet.website.app import mount_website

API_ROUTERS = [
    health.router,
    metrics.router,
    sessions.router,
    account.router,
    entitlements.router,
    catalog.router,
    shops.router,
    files.router,
    snapshots.router,
    snapshot_versions.router,
    live.router,
]

GZIP_LEVEL = 4


def create_api() -> FastAPI:
    """Create the routes that openapi.json describes. They need no settings until a request."""
    app = FastAPI(
        title="Tinlet API",
        version=version("tinlet"),
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        docs_url=None,
        redoc_url=None,
    )
    for router in API_ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.request_limit = AccountRequestLimit(context.settings.account_requests_per_minute)
    mount_website(app)
    mount_admin(app, context)
    app.add_middleware(BodyLimitMiddleware, timeout_seconds=context.settings.body_timeout_seconds)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=GZIP_LEVEL,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, BINARY_MEDIA_TYPE),
    )
    app.add_middleware(RequestLogMiddleware)
    return app

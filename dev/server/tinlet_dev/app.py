"""The development entry point: passes fake integrations to the production app."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tinlet.app import create_app
from tinlet.context import create_context
from tinlet.settings import load_settings
from tinlet_dev.routes import create_dev_router
from tinlet_dev.settings import DevSettings
from tinlet_dev.signing_key import load_or_create_key
from tinlet_testing.identity import LocalIssuer
from tinlet_testing.integrations import create_fake_integrations
from tinlet_testing.settings import CACHE_DIRECTORY

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def load_local_issuer() -> LocalIssuer:
    return LocalIssuer(load_or_create_key(CACHE_DIRECTORY / "identity-key.pem"))


def create_dev_app() -> FastAPI:
    issuer = load_local_issuer()
    app = create_app(create_context(load_settings(DevSettings), create_fake_integrations(issuer)))
    app.include_router(create_dev_router(issuer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    return app

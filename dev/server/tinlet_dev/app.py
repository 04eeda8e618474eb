"""The development entry point: hands stand-ins to the production app."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tinlet.app import create_app
from tinlet.context import Integrations, create_context
from tinlet.models.subscription import Store
from tinlet.settings import load_settings
from tinlet_dev.identity import LocalIssuer, load_or_create_key
from tinlet_dev.mail import ConsoleMailer
from tinlet_dev.routes import create_dev_router
from tinlet_dev.settings import CACHE_DIRECTORY, DevSettings
from tinlet_dev.stores import FakeReceiptVerifier, LoggingRevoker

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def load_local_issuer() -> LocalIssuer:
    return LocalIssuer(load_or_create_key(CACHE_DIRECTORY / "identity-key.pem"))


def create_dev_integrations(issuer: LocalIssuer) -> Integrations:
    return Integrations(
        identity_issuers=[issuer.build_trusted_issuer()],
        receipt_verifiers={store: FakeReceiptVerifier() for store in Store},
        apple_revoker=LoggingRevoker(),
        mailer=ConsoleMailer(),
    )


def create_dev_app() -> FastAPI:
    issuer = load_local_issuer()
    app = create_app(create_context(load_settings(DevSettings), create_dev_integrations(issuer)))
    app.include_router(create_dev_router(issuer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    return app

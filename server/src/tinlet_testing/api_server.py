"""Serves the API with fake integrations, for tests that need a separate process."""

import typer
from fastapi import FastAPI
from joserfc.jwk import RSAKey

from tinlet.app import create_app
from tinlet.context import create_context
from tinlet.http_server import run_http_server
from tinlet_testing.identity import LocalIssuer
from tinlet_testing.integrations import create_fake_integrations
from tinlet_testing.processes import HOST
from tinlet_testing.settings import LocalSettings


def create_test_app() -> FastAPI:
    integrations = create_fake_integrations(LocalIssuer(RSAKey.generate_key(2048)))
    return create_app(create_context(LocalSettings(), integrations))


def serve_api(port: int = 8000) -> None:
    run_http_server("tinlet_testing.api_server:create_test_app", host=HOST, port=port)


if __name__ == "__main__":
    typer.run(serve_api)

import warnings
from typing import Annotated

import typer
from celery.exceptions import SecurityWarning

from tinlet.catalog_import.manifest import load_pinned_manifest
from tinlet.context import create_context
from tinlet.database import open_database
from tinlet.http_server import run_http_server
from tinlet.jobs.worker import run_worker
from tinlet.settings import load_settings
from tinlet_dev.app import load_local_issuer
from tinlet_dev.prepare import prepare_database
from tinlet_dev.seed_catalog import seed_real_catalog, seed_sample_catalog
from tinlet_dev.seed_shops import seed_shop_directory
from tinlet_dev.settings import DevSettings
from tinlet_testing.databases import get_database_name
from tinlet_testing.integrations import create_fake_integrations

cli = typer.Typer(help="Tinlet development server.", pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_environment(
    sample: Annotated[bool, typer.Option(help="Load only the sample catalog.")] = False,
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
) -> None:
    """Create, migrate and seed the database at DATABASE_URL."""
    settings = load_settings(DevSettings)
    prepare_database(settings, should_reset=reset)
    database = open_database(settings)
    seed_shop_directory(database)
    if sample:
        seed_sample_catalog(database)
    else:
        seed_real_catalog(
            database,
            load_pinned_manifest(),
            source_directory=settings.catalog_source_directory,
            report_progress=typer.echo,
        )


@cli.command("serve")
def serve_api(port: int = 8000, host: str = "127.0.0.1") -> None:
    """Serve the API with test logins and fakes of the external services."""
    run_http_server("tinlet_dev.app:create_dev_app", host=host, port=port)


@cli.command("worker")
def start_worker() -> None:
    """Run the Celery worker and its scheduler."""
    # Celery warns about running as root, which is the usual user of a development container.
    warnings.simplefilter("ignore", SecurityWarning)
    settings = load_settings(DevSettings)
    context = create_context(settings, create_fake_integrations(load_local_issuer()))
    schedule_name = f"schedule-{get_database_name(settings.database_url)}"
    run_worker(
        context, schedule_path=settings.storage_directory / schedule_name, log_level="WARNING"
    )


cli()

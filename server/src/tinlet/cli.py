import json
from pathlib import Path
from typing import Annotated

import typer

from tinlet.app import create_api
from tinlet.database import create_database_engine, migrate_database
from tinlet.settings import DatabaseSettings, load_settings

cli = typer.Typer(help="Tinlet server.", no_args_is_help=True, pretty_exceptions_enable=False)
database_cli = typer.Typer(help="Manage the database.", no_args_is_help=True)
cli.add_typer(database_cli, name="db")


@database_cli.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    migrate_database(create_database_engine(load_settings(DatabaseSettings)))
    typer.echo("The database is up to date.")


@cli.command("openapi")
def write_openapi(
    output_path: Path,
    check: Annotated[bool, typer.Option(help="Fail if the file is stale; write nothing.")] = False,
) -> None:
    """Write the OpenAPI description to OUTPUT_PATH."""
    text = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not check:
        output_path.write_text(text)
    elif output_path.read_text() != text:
        raise SystemExit(f"{output_path} is stale. Run `npm run generate:api`.")

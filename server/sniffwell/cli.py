"""Operator commands: python -m sniffwell --help."""

import json
from pathlib import Path

import typer

from sniffwell.application import define_api
from sniffwell.catalogue_import.command import import_products
from sniffwell.core.commands import open_database
from sniffwell.database_setup import migrate_database
from sniffwell.products.command import refresh_allergens
from sniffwell.users.command import grant_moderator, revoke_moderator

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(grant_moderator)
cli.command()(revoke_moderator)
cli.command()(import_products)
cli.command()(refresh_allergens)


@cli.command("migrate")
def run_migrations() -> None:
    """Apply pending migrations to DATABASE_URL and load reference data."""
    with open_database() as database:
        migrate_database(database)
    typer.echo("The database is up to date.")


@cli.command()
def export_openapi() -> None:
    """Write the API description to openapi.json."""
    OPENAPI_PATH.write_text(json.dumps(define_api().openapi(), indent=2) + "\n")

"""The `wayfill import` and `wayfill feeds` commands.

The pipeline is imported inside the commands, so that other commands start without loading it.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from rich.console import Console
from sqlalchemy import Connection
from sqlalchemy.exc import OperationalError, ProgrammingError

from wayfill.clock import get_system_time
from wayfill.database import create_batch_engine
from wayfill.feeds.context import ImportOptions, ImportReport
from wayfill.feeds.errors import FeedError
from wayfill.settings import DatabaseSettings, SettingsError, load_settings

feeds_cli = typer.Typer(no_args_is_help=True, help="Inspect the scheduled feeds.")


@contextmanager
def open_transaction() -> Iterator[Connection]:
    """Connect to DATABASE_URL, and end the command with one line if that fails."""
    try:
        engine = create_batch_engine(load_settings(DatabaseSettings).database_url)
        connection = engine.connect()
    except SettingsError as error:
        raise SystemExit(str(error)) from None
    except OperationalError:
        raise SystemExit("Cannot connect to PostgreSQL; start it or fix DATABASE_URL") from None
    try:
        with connection, connection.begin():
            yield connection
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            raise SystemExit("The database is not migrated; run alembic upgrade head") from None
        raise
    finally:
        engine.dispose()


def import_files(
    format_name: Annotated[str, typer.Argument(metavar="FORMAT", help="Such as osm or fuel-es")],
    locations: Annotated[list[str], typer.Argument(metavar="SOURCE...", help="Paths or URLs")],
    source: Annotated[
        str | None, typer.Option(help="Name that separates several data sets of one format")
    ] = None,
    attribution: Annotated[str | None, typer.Option(help="Credit shown in the app")] = None,
    allow_mass_deletion: Annotated[
        bool, typer.Option(help="Accept a snapshot that deletes most of the source")
    ] = False,
) -> None:
    """Import files of one FORMAT atomically. With two files, stations come first."""
    from wayfill.feeds.importer import import_feed

    try:
        with open_transaction() as connection, Console(stderr=True).status("Starting") as status:
            options = ImportOptions(
                now=get_system_time(),
                source=source,
                attribution=attribution,
                allow_mass_deletion=allow_mass_deletion,
                report_progress=status.update,
            )
            report = import_feed(connection, format_name, locations, options)
    except FeedError as error:
        raise SystemExit(f"Import refused, nothing changed: {error}") from None
    typer.echo(format_report(report))


def format_report(report: ImportReport) -> str:
    lines = [f"Imported into source {report.source}:"]
    lines += [f"  {count:>9,} {label}" for label, count in (+report.imported_counts).items()]
    lines.append(f"Rejected: {report.rejected_counts.total():,}")
    for reason, count in report.rejected_counts.most_common():
        samples = (sample for sample in report.rejection_samples if sample.reason == reason)
        lines.append(f"  {count:>9,} {next(samples, reason)}")
    return "\n".join(lines)


@feeds_cli.command("status")
def print_feed_status() -> None:
    """Show each feed's last success, counts and error. Exits with 1 if a feed is failing."""
    from wayfill.feeds.settings import FeedSettings
    from wayfill.feeds.status import format_status, load_statuses

    try:
        feeds = load_settings(FeedSettings).feeds
    except SettingsError as error:
        raise SystemExit(str(error)) from None
    with open_transaction() as connection:
        statuses = load_statuses(connection, feeds)
    typer.echo("\n".join(map(format_status, statuses)) or "No feed is configured or imported.")
    if any(status.error for status in statuses):
        raise typer.Exit(1)

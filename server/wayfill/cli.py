"""The `wayfill` command."""

import json
from pathlib import Path

import typer
import uvicorn

from wayfill.feeds.cli import feeds_cli, import_files
from wayfill.observability.logs import LOGGING_CONFIG
from wayfill.settings import SettingsError, load_settings
from wayfill.uploads.cli import club_cli

MAX_WEBSOCKET_MESSAGE_BYTES = 4096

# Local variables hold credentials, so tracebacks must not print them.
cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
cli.command("import")(import_files)
cli.add_typer(feeds_cli, name="feeds")
cli.add_typer(club_cli, name="club")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the production API."""
    # Imported here, so that the other commands start without loading the web application.
    from wayfill.main import ProductionSettings

    try:
        load_settings(ProductionSettings)
    except SettingsError as error:
        raise SystemExit(str(error)) from None
    uvicorn.run(
        "wayfill.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        log_config=LOGGING_CONFIG,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Query strings hold users' positions.
        access_log=False,
    )


@cli.command("openapi")
def write_openapi_document(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    from wayfill.openapi import build_openapi_document

    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")

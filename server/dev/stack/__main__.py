"""`python -m dev.stack development|test`, which scripts/backend.ts runs.

Prints one JSON line of addresses when the API is ready, and stops when stdin closes.
"""

import json
import os
import signal
import sys
import tempfile
import threading
import time
from collections.abc import Callable
from contextlib import ExitStack
from functools import partial
from pathlib import Path

from pydantic import Field, HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import SQLAlchemyError

from dev.database import DEFAULT_DATABASE_URL, replace_database_name
from dev.errors import SetupError
from dev.mail_catcher import Mail, print_mail, run_mail_catcher, save_mail
from dev.processes import LOOPBACK_HOST, Process, find_free_port, is_port_open, wait_for_port
from dev.routing_engine import run_valhalla
from dev.stack.databases import (
    check_database_server,
    copy_template_database,
    find_start_position,
    prepare_database,
    run_steps,
)
from dev.stack.regions import Region, select_region
from dev.stack.services import TEST_ENVIRONMENT, build_environment, run_api, run_job_worker
from wayfill.feeds.errors import FeedError
from wayfill.settings import SettingsError, load_settings

PERIODIC_STEP_INTERVAL_S = 20


class StackSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = DEFAULT_DATABASE_URL
    valhalla_url: HttpUrl | None = None
    osm_extract: Path | None = None
    # Every interface, so that a phone on the same network reaches the API.
    api_host: str = "0.0.0.0"
    api_port: int = Field(default=8000, ge=1, le=65535)


def run_development_stack(settings: StackSettings, resources: ExitStack) -> None:
    if is_port_open(settings.api_port):
        raise SetupError(f"Port {settings.api_port} is in use: set API_PORT to a free port.")
    region = select_region(settings.osm_extract)
    database_url = settings.database_url
    if not region.is_demo and "database_url" not in settings.model_fields_set:
        name = f"wayfill_{region.name.replace('-', '_')}"
        database_url = replace_database_name(database_url, name)
    prepare_database(database_url, region)

    environment = start_dependencies(
        resources, database_url, region, settings.valhalla_url, print_mail
    )
    api = resources.enter_context(
        run_api(environment, settings.api_host, settings.api_port, reload=True)
    )
    worker = resources.enter_context(run_job_worker(environment))
    run_steps(database_url, region.startup_steps)
    details = {"databaseUrl": make_url(database_url).render_as_string(hide_password=True)}
    if not region.is_demo:
        details["previewPosition"] = find_start_position(database_url)
    report_ready(api, settings.api_port, environment, **details)

    while True:
        time.sleep(PERIODIC_STEP_INTERVAL_S)
        for name, process in (("The API", api), ("The Celery worker", worker)):
            if process.poll() is not None:
                raise SetupError(f"{name} exited with status {process.returncode}.")
        try:
            run_steps(database_url, region.periodic_steps)
        except (FeedError, SQLAlchemyError) as error:
            print(f"Updating the demo data failed: {str(error).splitlines()[0]}", file=sys.stderr)


def run_test_stack(settings: StackSettings, resources: ExitStack) -> None:
    region = select_region(settings.osm_extract)
    database_url = resources.enter_context(copy_template_database(settings.database_url, region))
    mail_directory = Path(resources.enter_context(tempfile.TemporaryDirectory(prefix="mail-")))
    on_mail = partial(save_mail, directory=mail_directory)

    environment = start_dependencies(resources, database_url, region, None, on_mail)
    port = find_free_port()
    api = resources.enter_context(
        run_api(environment | TEST_ENVIRONMENT, LOOPBACK_HOST, port, reload=False)
    )
    resources.enter_context(run_job_worker(environment))
    run_steps(database_url, region.startup_steps)
    report_ready(api, port, environment, mailDirectory=str(mail_directory))
    raise SetupError(f"The API exited with status {api.wait()}.")


def start_dependencies(
    resources: ExitStack,
    database_url: str,
    region: Region,
    valhalla_url: HttpUrl | None,
    on_mail: Callable[[Mail], None],
) -> dict[str, str]:
    """Start the mail catcher and, without `valhalla_url`, Valhalla. Return the API's settings."""
    return build_environment(
        database_url=database_url,
        valhalla_url=str(
            valhalla_url or resources.enter_context(run_valhalla(region.extract_path))
        ),
        smtp_port=resources.enter_context(run_mail_catcher(on_mail)),
        is_demo=region.is_demo,
    )


def report_ready(api: Process, port: int, environment: dict[str, str], **details: str) -> None:
    wait_for_port("The API", api, port)
    addresses = {
        "apiPort": port,
        "databaseUrl": environment["DATABASE_URL"],
        "valhallaUrl": environment["VALHALLA_URL"],
    }
    print(json.dumps(addresses | details), flush=True)


def terminate_when_stdin_closes() -> None:
    while os.read(sys.stdin.fileno(), 1024):
        pass
    os.kill(os.getpid(), signal.SIGTERM)


def main() -> None:
    run_stack = {"development": run_development_stack, "test": run_test_stack}[sys.argv[1]]
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    threading.Thread(target=terminate_when_stdin_closes, daemon=True).start()
    try:
        settings = load_settings(StackSettings)
        check_database_server(settings.database_url)
        with ExitStack() as resources:
            run_stack(settings, resources)
    except (SetupError, SettingsError, FeedError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()

"""The processes of the stack and their settings."""

import os
import secrets
import sys
import tempfile
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

from dev.cache import SERVER_DIRECTORY, build_cached_directory
from dev.processes import Process, run_process
from wayfill.database import build_driver_url

# Many browser contexts share one address in tests.
TEST_ENVIRONMENT = {
    "GOOGLE_MAPS_API_KEY": "",
    "SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR": "100000",
}


def build_environment(
    *, database_url: str, valhalla_url: str, smtp_port: int, is_demo: bool
) -> dict[str, str]:
    """Return the server's settings. The caller's environment overrides the defaults."""
    defaults = {
        "SECRET_KEY": _read_secret_key(),
        "ADMIN_EMAILS": '["admin@example.com"]',
        "CORS_ORIGINS": '["*"]',
        "MAIL_FROM": "wayfill@example.com",
        "TILE_REQUESTS_PER_MINUTE": "600" if os.environ.get("GOOGLE_MAPS_API_KEY") else "100000",
    }
    return {
        **{name: os.environ.get(name) or value for name, value in defaults.items()},
        "DATABASE_URL": database_url,
        "VALHALLA_URL": valhalla_url,
        **({"BASEMAP_COPYRIGHT": "Schematic demo map"} if is_demo else {}),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
    }


@contextmanager
def run_api(
    environment: Mapping[str, str], host: str, port: int, *, reload: bool
) -> Iterator[Process]:
    arguments = ["uvicorn", "dev.main:create_development_app", "--factory", "--log-level=warning"]
    arguments += [f"--host={host}", f"--port={port}", "--timeout-graceful-shutdown=1"]
    if reload:
        arguments += ["--reload", "--reload-dir=wayfill", "--reload-dir=dev"]
    with _run_module(arguments, environment) as process:
        yield process


@contextmanager
def run_job_worker(environment: Mapping[str, str]) -> Iterator[Process]:
    """Run a Celery worker with beat. The default broker is the development database."""
    database_url = build_driver_url(environment["DATABASE_URL"], "psycopg")
    default_broker_url = f"sqla+{database_url.render_as_string(hide_password=False)}"
    broker_url = os.environ.get("CELERY_BROKER_URL") or default_broker_url
    # Beat's state stays out of the source tree.
    with tempfile.TemporaryDirectory(prefix="celery-beat-") as state_directory:
        arguments = ["celery", "--quiet", "--app=wayfill.jobs.app", "worker", "--concurrency=1"]
        arguments += ["--beat", f"--schedule={state_directory}/schedule", "--loglevel=WARNING"]
        with _run_module(arguments, {**environment, "CELERY_BROKER_URL": broker_url}) as process:
            yield process


@contextmanager
def _run_module(arguments: Sequence[str], environment: Mapping[str, str]) -> Iterator[Process]:
    with run_process(
        [sys.executable, "-m", *arguments],
        working_directory=SERVER_DIRECTORY,
        environment=environment,
        output=sys.stderr.buffer,
    ) as process:
        yield process


def _read_secret_key() -> str:
    """Return a random key that persists, so that sessions survive a restart."""

    def write_key(directory: Path) -> None:
        directory.chmod(0o700)
        (directory / "key").write_text(secrets.token_urlsafe(32))

    return (build_cached_directory("secret-key", write_key) / "key").read_text()

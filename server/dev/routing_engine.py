"""Builds routing tiles and runs the real Valhalla service from the pyvalhalla wheel."""

import json
import os
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from importlib import metadata
from pathlib import Path

from dev.cache import SERVER_DIRECTORY, build_cached_directory, hash_files
from dev.errors import SetupError
from dev.processes import LOOPBACK_HOST, find_free_port, run_process, wait_for_port

CONFIGURATION_PATH = SERVER_DIRECTORY / "valhalla" / "valhalla.json"
BUILD_SCRIPT_PATH = SERVER_DIRECTORY / "valhalla" / "build-tiles.sh"


def build_tiles(extract_path: Path) -> Path:
    """Return the directory that holds the tiles of `extract_path`, building them once."""
    search_path = f"{_find_binary_directory()}{os.pathsep}{os.environ['PATH']}"

    def run_build_script(output_directory: Path) -> None:
        log_path = output_directory / "build.log"
        with log_path.open("wb") as log_file:
            result = subprocess.run(
                [BUILD_SCRIPT_PATH, extract_path, output_directory],
                env={**os.environ, "PATH": search_path},
                stdout=log_file,
                stderr=log_file,
                check=False,
            )
        if result.returncode != 0:
            raise SetupError(f"Valhalla could not build tiles from {extract_path}: see {log_path}")

    digest = hash_files([extract_path, CONFIGURATION_PATH, BUILD_SCRIPT_PATH])
    version = metadata.version("pyvalhalla")
    return build_cached_directory(f"valhalla-{version}-{digest}", run_build_script)


@contextmanager
def run_valhalla(extract_path: Path, *, thread_count: int = 4) -> Iterator[str]:
    """Serve routes for `extract_path` on a free loopback port and yield the service's URL."""
    tile_directory = build_tiles(extract_path)
    with tempfile.TemporaryDirectory(prefix="valhalla-") as directory_name:
        runtime_directory = Path(directory_name)
        port = find_free_port()
        configuration_path = _write_instance_configuration(runtime_directory, port)
        service_path = _find_binary_directory() / "valhalla_service"
        with (
            (tile_directory / "service.log").open("wb") as log_file,
            run_process(
                [service_path, configuration_path, str(thread_count)],
                working_directory=tile_directory,
                output=log_file,
            ) as process,
        ):
            wait_for_port(f"Valhalla (log: {log_file.name})", process, port)
            yield f"http://{LOOPBACK_HOST}:{port}"


def _write_instance_configuration(runtime_directory: Path, port: int) -> Path:
    """Write the project's configuration with private sockets and without a shutdown delay."""
    configuration = json.loads(CONFIGURATION_PATH.read_text())
    configuration["httpd"]["service"].update(
        listen=f"tcp://{LOOPBACK_HOST}:{port}",
        loopback=f"ipc://{runtime_directory}/loopback",
        interrupt=f"ipc://{runtime_directory}/interrupt",
        drain_seconds=0,
        shutdown_seconds=0,
    )
    for worker in ("loki", "thor", "odin", "meili"):
        configuration[worker]["service"]["proxy"] = f"ipc://{runtime_directory}/{worker}"
    configuration_path = runtime_directory / "valhalla.json"
    configuration_path.write_text(json.dumps(configuration))
    return configuration_path


def _find_binary_directory() -> Path:
    """Locate the wheel's binaries. Its wrapper scripts do not forward SIGTERM."""
    try:
        return Path(str(metadata.distribution("pyvalhalla").locate_file("valhalla/bin")))
    except metadata.PackageNotFoundError:
        raise SetupError(
            "pyvalhalla is not installed: run `poetry -P server install`, "
            "or set VALHALLA_URL to a running Valhalla service."
        ) from None

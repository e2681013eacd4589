"""Child processes that never outlive their parent."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO

from dev.errors import SetupError

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_S = 120
SHUTDOWN_TIMEOUT_S = 5

# The subshell blocks on a pipe from the parent. The pipe closes when the parent exits, even
# on SIGKILL, and the subshell then terminates the whole process group.
PARENT_WATCHDOG_SCRIPT = (
    'exec 3<&0; (read -r _ <&3; kill -TERM 0) >/dev/null 2>&1 & exec "$@" </dev/null 3<&-'
)

type Process = subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_process(
    command: Sequence[str | Path],
    *,
    working_directory: Path,
    environment: Mapping[str, str] | None = None,
    output: IO[bytes] | None = None,
) -> Iterator[Process]:
    """Run `command` in its own process group, and stop that group on exit.

    `environment` extends the parent's. Without `output`, stdout and stderr are inherited.
    """
    with subprocess.Popen(
        ["sh", "-c", PARENT_WATCHDOG_SCRIPT, "sh", *command],
        cwd=working_directory,
        env={**os.environ, **(environment or {})},
        stdin=subprocess.PIPE,
        stdout=output,
        stderr=output,
        start_new_session=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
            with suppress(subprocess.TimeoutExpired):
                process.wait(SHUTDOWN_TIMEOUT_S)
            _kill_group(process)


def wait_for_port(name: str, process: Process, port: int) -> None:
    """Block until `port` accepts connections. `name` identifies `process` in errors."""
    deadline = time.monotonic() + STARTUP_TIMEOUT_S
    while not is_port_open(port):
        if process.poll() is not None:
            raise SetupError(f"{name} exited with status {process.returncode} during start-up.")
        if time.monotonic() > deadline:
            raise SetupError(f"{name} did not listen on port {port} within {STARTUP_TIMEOUT_S} s.")
        time.sleep(0.02)


def _kill_group(process: Process) -> None:
    # macOS reports a group that holds only zombies as PermissionError.
    with suppress(ProcessLookupError, PermissionError):
        os.killpg(process.pid, signal.SIGKILL)

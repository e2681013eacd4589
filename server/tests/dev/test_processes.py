import subprocess
import sys

import pytest

from dev.cache import SERVER_DIRECTORY
from dev.errors import SetupError
from dev.processes import find_free_port, run_process, wait_for_port

# The child inherits stdout, so the pipe reaches end-of-file only when both have exited.
PARENT_SCRIPT = """
import time
from pathlib import Path
from dev.processes import run_process
with run_process(["sh", "-c", "echo started; sleep 600"], working_directory=Path()):
    time.sleep(600)
"""


def test_child_exits_when_its_parent_is_killed():
    command = [sys.executable, "-c", PARENT_SCRIPT]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE) as parent:
        assert parent.stdout.readline() == b"started\n"

        parent.kill()

        assert parent.communicate(timeout=30) == (b"", None)


def test_exit_during_start_up_names_the_process_and_its_status(tmp_path):
    with (
        run_process(["sh", "-c", "exit 3"], working_directory=tmp_path) as process,
        pytest.raises(SetupError, match="Valhalla exited with status 3"),
    ):
        wait_for_port("Valhalla", process, find_free_port())

"""Build outputs cached on disk under a hash of their inputs, shared between processes."""

import fcntl
import hashlib
import os
import shutil
import sys
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
CACHE_DIRECTORY = Path(os.environ.get("XDG_CACHE_HOME") or Path.home() / ".cache") / "wayfill"


def hash_files(paths: Iterable[Path]) -> str:
    """Return a short digest of the contents of `paths`, in the given order."""
    digest = hashlib.sha256()
    for path in paths:
        with path.open("rb") as file:
            digest.update(hashlib.file_digest(file, "sha256").digest())
    return digest.hexdigest()[:12]


@contextmanager
def acquire_lock(name: str) -> Iterator[None]:
    """Hold an exclusive inter-process lock, which the kernel releases if the process dies."""
    CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    with (CACHE_DIRECTORY / f"{name}.lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        yield


def build_cached_directory(name: str, build: Callable[[Path], None]) -> Path:
    """Return the cache directory `name`, calling `build` to fill it if it does not exist."""
    directory = CACHE_DIRECTORY / name
    with acquire_lock(name):
        if not directory.exists():
            print(f"Building {directory} (once)...", file=sys.stderr)
            staging_directory = CACHE_DIRECTORY / f"{name}.staging"
            shutil.rmtree(staging_directory, ignore_errors=True)
            staging_directory.mkdir()
            build(staging_directory)
            staging_directory.rename(directory)
    return directory

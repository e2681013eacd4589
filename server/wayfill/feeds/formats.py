"""How a domain plugs into the import pipeline."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from pathlib import Path

import httpx

from wayfill.feeds.context import ImportContext
from wayfill.feeds.files import FeedFiles
from wayfill.feeds.records import ParsedItem
from wayfill.feeds.staging import StagingTable

DEFAULT_MAX_BYTES = 512 * 1024**2

type ImportStep = Callable[[ImportContext], None]

type NextPageFinder = Callable[[httpx.Response, Path], str | None]
"""Returns the next page's URL, given a response and the file that holds its body."""


@dataclass(frozen=True)
class ImportTarget:
    """Staging tables, and the set-based merge that moves their rows into a domain's tables."""

    name: str
    """Merges of targets with the same name run one at a time."""
    tables: tuple[StagingTable, ...]
    merge: ImportStep
    check: ImportStep = lambda context: None
    """Rejects staged records that conflict with each other or with stored data."""


@dataclass(frozen=True, kw_only=True)
class FeedFormat:
    name: str
    attribution: str
    parse: Callable[[FeedFiles], Iterable[ParsedItem]]
    """Usually a generator function that takes an `Iterator[BinaryIO]`."""
    targets: tuple[ImportTarget, ...]
    file_roles: tuple[str, ...] = ()
    """What the files are, in order, such as ("stations", "prices"). Empty: any number."""
    max_bytes: int = DEFAULT_MAX_BYTES
    """Limit per file, compressed and decompressed."""
    allows_empty: bool = False
    """Whether well-formed input without records is a valid snapshot."""
    find_next_page: NextPageFinder | None = None
    derive_source: Callable[[str], str] | None = None
    """Returns the default source name for the first file's name."""

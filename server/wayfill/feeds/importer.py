"""Entry point of the import pipeline, used by the CLI, the scheduled feeds and uploads."""

from collections.abc import Iterator, Sequence
from contextlib import closing
from pathlib import Path, PurePosixPath
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

from sqlalchemy import Connection

from wayfill.feeds.context import ImportContext, ImportOptions, ImportReport
from wayfill.feeds.download import Downloader, is_url
from wayfill.feeds.errors import FeedError, FileFormatError
from wayfill.feeds.files import FeedFiles, LocalFile
from wayfill.feeds.formats import FeedFormat
from wayfill.feeds.loader import load_items
from wayfill.feeds.records import ParsedItem
from wayfill.feeds.registry import POST_IMPORT_STEPS, get_format
from wayfill.feeds.sources import claim_source


def import_feed(
    connection: Connection,
    format_name: str,
    locations: Sequence[str | Path],
    options: ImportOptions,
    downloader: Downloader | None = None,
) -> ImportReport:
    """Import paths or URLs inside a savepoint; the caller commits.

    Raises `FeedError`, with nothing changed, if the input is refused.
    """
    feed_format = get_format(format_name)
    _check_location_count(feed_format, len(locations))
    source = options.source or _derive_source(feed_format, str(locations[0]))
    context = ImportContext(
        connection=connection,
        source=source,
        format_name=format_name,
        options=options,
        report=ImportReport(source),
        target_names=frozenset(target.name for target in feed_format.targets),
    )
    with connection.begin_nested(), TemporaryDirectory(prefix="wayfill-") as download_directory:
        claim_source(context, feed_format)
        options.report_progress("Opening the input")
        files = _collect_files(
            locations, feed_format, downloader or Downloader(), Path(download_directory)
        )
        context.input_paths = [file.path for file in files]
        with closing(FeedFiles(files, feed_format.max_bytes)) as feed_files:
            load_items(context, feed_format, _parse_files(feed_format, feed_files))
        for run_step in POST_IMPORT_STEPS:
            run_step(context)
    return context.report


def _check_location_count(feed_format: FeedFormat, location_count: int) -> None:
    roles = feed_format.file_roles
    if roles and location_count != len(roles):
        raise FeedError(
            f"format {feed_format.name} takes {len(roles)} file(s): {', then '.join(roles)}; "
            f"got {location_count}"
        )
    if location_count == 0:
        raise FeedError(f"format {feed_format.name} takes at least one file")


def _derive_source(feed_format: FeedFormat, location: str) -> str:
    if feed_format.derive_source is None:
        return feed_format.name
    path = PurePosixPath(urlsplit(location).path) if is_url(location) else Path(location)
    return feed_format.derive_source(path.name)


def _collect_files(
    locations: Sequence[str | Path],
    feed_format: FeedFormat,
    downloader: Downloader,
    download_directory: Path,
) -> list[LocalFile]:
    urls = [str(location) for location in locations if is_url(str(location))]
    downloads = iter(downloader.download_all(urls, feed_format, download_directory))
    files: list[LocalFile] = []
    for location in locations:
        if is_url(str(location)):
            files.extend(next(downloads))
        elif Path(location).is_file():
            files.append(LocalFile(Path(location), Path(location).name))
        else:
            raise FeedError(f"{location}: no such file")
    return files


def _parse_files(feed_format: FeedFormat, files: FeedFiles) -> Iterator[ParsedItem]:
    try:
        yield from feed_format.parse(files)
    except (FileFormatError, OSError) as error:
        raise FileFormatError(f"{files.current_label}: {error}") from error

"""Opens files as they are published: plain, gzip or zip."""

import gzip
import io
import zipfile
import zlib
from collections.abc import Buffer, Generator, Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO, BinaryIO, NamedTuple

from wayfill.feeds.errors import FileFormatError

GZIP_SIGNATURE = b"\x1f\x8b"
ZIP_SIGNATURE = b"PK\x03\x04"
# Excel and OpenDocument workbooks are zip archives with one of these members.
WORKBOOK_MEMBERS = frozenset({"[Content_Types].xml", "META-INF/manifest.xml"})
BUFFER_BYTES = 64 * 1024


class LocalFile(NamedTuple):
    path: Path
    label: str
    """Names the file in messages; for a download it is not the URL, which may hold a key."""


class FeedFiles(Iterator[BinaryIO]):
    """The files of an import as decompressed, seekable streams; one is open at a time.

    Each member of a zip archive is a stream of its own.
    """

    def __init__(self, files: Sequence[LocalFile], max_bytes: int) -> None:
        self._files = files
        self._max_bytes = max_bytes
        self._streams = self._open_streams()
        self.current_label = files[0].label

    def __next__(self) -> BinaryIO:
        return next(self._streams)

    def close(self) -> None:
        self._streams.close()

    def iterate_paths(self) -> Iterator[Path]:
        """Yield the paths, for a parser whose library opens files itself."""
        for file in self._files:
            self.current_label = file.label
            _check_size(file.path.stat().st_size, self._max_bytes)
            yield file.path

    def _open_streams(self) -> Generator[BinaryIO]:
        for path in self.iterate_paths():
            with path.open("rb") as file, _translate_archive_errors():
                for member in _open_members(file, self._max_bytes):
                    stream = io.BufferedReader(
                        _LimitedReader(member, self._max_bytes), BUFFER_BYTES
                    )
                    if not stream.peek(1):
                        raise FileFormatError("the file is empty")
                    yield stream


def _open_members(file: BinaryIO, max_bytes: int) -> Iterator[IO[bytes] | gzip.GzipFile]:
    signature = file.read(len(ZIP_SIGNATURE))
    file.seek(0)
    if signature.startswith(GZIP_SIGNATURE):
        with gzip.GzipFile(fileobj=file) as member:
            yield member
    elif signature == ZIP_SIGNATURE:
        with zipfile.ZipFile(file) as archive:
            if not WORKBOOK_MEMBERS.isdisjoint(archive.namelist()):
                raise FileFormatError("the file is a workbook; save it as CSV in UTF-8")
            entries = [
                entry
                for entry in archive.infolist()
                if not entry.is_dir() and not entry.filename.startswith("__MACOSX/")
            ]
            if not entries:
                raise FileFormatError("the zip archive contains no file")
            _check_size(sum(entry.file_size for entry in entries), max_bytes)
            for entry in entries:
                with archive.open(entry) as zip_member:
                    yield zip_member
    else:
        yield file


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise FileFormatError(f"the file exceeds the size limit of {max_bytes:,} bytes")


@contextmanager
def _translate_archive_errors() -> Iterator[None]:
    try:
        yield
    # zipfile raises RuntimeError for encrypted members and unsupported compression methods.
    except (EOFError, RuntimeError, gzip.BadGzipFile, zipfile.BadZipFile, zlib.error) as error:
        raise FileFormatError(f"the archive is truncated or unreadable: {error}") from error


class _LimitedReader(io.RawIOBase):
    """Refuses to read past `max_bytes` of decompressed data."""

    def __init__(self, stream: IO[bytes] | gzip.GzipFile, max_bytes: int) -> None:
        self._stream = stream
        self._max_bytes = max_bytes

    def readable(self) -> bool:
        return True

    def seekable(self) -> bool:
        return True

    def seek(self, offset: int, whence: int = io.SEEK_SET) -> int:
        return self._stream.seek(offset, whence)

    def tell(self) -> int:
        return self._stream.tell()

    def readinto(self, buffer: Buffer) -> int:
        view = memoryview(buffer)
        with _translate_archive_errors():
            chunk = self._stream.read(len(view))
        _check_size(self._stream.tell(), self._max_bytes)
        view[: len(chunk)] = chunk
        return len(chunk)

"""Downloads feeds to files. URLs and headers may hold credentials, so no message quotes them."""

import hashlib
import re
import time
from collections.abc import Mapping, Sequence
from contextlib import closing
from dataclasses import dataclass, field
from pathlib import Path, PurePosixPath

import httpx

from wayfill.feeds.errors import FeedError, TransientFeedError
from wayfill.feeds.files import LocalFile
from wayfill.feeds.formats import FeedFormat

MAX_PAGES = 10_000
MAX_REDIRECTS = 5
RETRIED_CLIENT_ERRORS = {httpx.codes.REQUEST_TIMEOUT, httpx.codes.TOO_MANY_REQUESTS}
CONDITIONAL_HEADERS = {"ETag": "If-None-Match", "Last-Modified": "If-Modified-Since"}

type Validators = dict[str, dict[str, str]]
"""Conditional request headers by SHA-256 of the URL."""


class NotModifiedError(Exception):
    """The publisher answered 304 for every file of the feed."""


def is_url(location: str) -> bool:
    return location.startswith(("http://", "https://"))


@dataclass
class Downloader:
    headers: Mapping[str, str] = field(default_factory=dict, repr=False)
    """Sent only to the origin of the given URL, never along a redirect to another one."""
    idle_timeout_seconds: float = 30
    total_timeout_seconds: float = 3600
    """Limit for all pages of one URL."""
    validators: Validators = field(default_factory=dict)
    """Those of the previous download; `download_all` replaces them."""

    def download_all(
        self, urls: Sequence[str], feed_format: FeedFormat, directory: Path
    ) -> list[list[LocalFile]]:
        """Return each URL's pages as files in `directory`, or raise `NotModifiedError`."""
        if not urls:
            return []
        previous_validators, self.validators = self.validators, {}
        with httpx.Client(timeout=self.idle_timeout_seconds) as client:
            transfers = [
                _Transfer(self, client, feed_format, url, directory / str(number), number)
                for number, url in enumerate(urls, start=1)
            ]
            downloads = [
                transfer.download_pages(previous_validators.get(transfer.url_hash, {}))
                for transfer in transfers
            ]
            if not any(downloads):
                raise NotModifiedError
            # An import needs every file, so the unchanged ones are requested again.
            return [
                pages or transfer.download_pages({})
                for transfer, pages in zip(transfers, downloads, strict=True)
            ]


class _Transfer:
    """The download of one URL with its further pages."""

    def __init__(
        self,
        downloader: Downloader,
        client: httpx.Client,
        feed_format: FeedFormat,
        url: str,
        directory: Path,
        number: int,
    ) -> None:
        try:
            self._url = httpx.URL(url)
        except httpx.InvalidURL:
            raise FeedError(f"URL {number} is invalid") from None
        self._downloader = downloader
        self._client = client
        self._format = feed_format
        self._directory = directory
        self._label = f"URL {number} ({self._url.host})"
        self._deadline = 0.0
        self.url_hash = hashlib.sha256(url.encode()).hexdigest()

    def download_pages(self, conditions: Mapping[str, str]) -> list[LocalFile]:
        """Return the pages, or no file if the `conditions` headers gave 304."""
        self._deadline = time.monotonic() + self._downloader.total_timeout_seconds
        self._directory.mkdir(exist_ok=True)
        try:
            return self._download_pages(conditions)
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise TransientFeedError(f"{self._label}: {type(error).__name__}") from None

    def _download_pages(self, conditions: Mapping[str, str]) -> list[LocalFile]:
        # The OSM reader takes the encoding from the file name extension.
        extension = re.sub(r"[^\w.]", "", "".join(PurePosixPath(self._url.path).suffixes[-2:]))
        pages: list[LocalFile] = []
        requested_urls: set[httpx.URL] = set()
        url = self._url
        while url not in requested_urls and len(pages) < MAX_PAGES:
            requested_urls.add(url)
            path = self._directory / f"{len(pages)}{extension}"
            with closing(self._send_request(url, conditions)) as response:
                if conditions and response.status_code == httpx.codes.NOT_MODIFIED:
                    return []
                self._check_status(response)
                self._write_body(response, path)
            label = f"{self._label}, page {len(pages) + 1}" if pages else self._label
            pages.append(LocalFile(path, label))

            find_next_page = self._format.find_next_page
            if find_next_page is None:
                self._store_validators(response)
                return pages
            next_url = find_next_page(response, path)
            if next_url is None:
                return pages
            url = response.url.join(next_url)
            if not self._is_same_origin(url):
                raise FeedError(f"{self._label}: the next page is on another origin")
        raise FeedError(f"{self._label}: paging repeats a page or exceeds {MAX_PAGES:,} pages")

    def _send_request(self, url: httpx.URL, conditions: Mapping[str, str]) -> httpx.Response:
        for _ in range(MAX_REDIRECTS + 1):
            headers, auth = dict(conditions), None
            if self._is_same_origin(url):
                headers |= self._downloader.headers
                auth = (self._url.username, self._url.password) if self._url.userinfo else None
            request = self._client.build_request("GET", url, headers=headers)
            response = self._client.send(request, auth=auth, stream=True)
            if response.next_request is None:
                return response
            response.close()
            url = response.next_request.url
        raise FeedError(f"{self._label}: more than {MAX_REDIRECTS} redirects")

    def _is_same_origin(self, url: httpx.URL) -> bool:
        return (url.scheme, url.netloc) == (self._url.scheme, self._url.netloc)

    def _check_status(self, response: httpx.Response) -> None:
        if response.status_code == httpx.codes.OK:
            return
        message = f"{self._label}: HTTP status {response.status_code}"
        if response.is_server_error or response.status_code in RETRIED_CLIENT_ERRORS:
            raise TransientFeedError(message)
        raise FeedError(message)

    def _write_body(self, response: httpx.Response, path: Path) -> None:
        declared_length = response.headers.get("Content-Length", "")
        self._check_limits(int(declared_length) if declared_length.isdecimal() else 0)
        with path.open("wb") as file:
            for chunk in response.iter_bytes():
                file.write(chunk)
                self._check_limits(file.tell())

    def _check_limits(self, byte_count: int) -> None:
        if byte_count > self._format.max_bytes:
            raise FeedError(
                f"{self._label}: exceeds the size limit of {self._format.max_bytes:,} bytes"
            )
        if time.monotonic() > self._deadline:
            raise TransientFeedError(
                f"{self._label}: timeout after {self._downloader.total_timeout_seconds:g} s"
            )

    def _store_validators(self, response: httpx.Response) -> None:
        self._downloader.validators[self.url_hash] = {
            request_header: response.headers[response_header]
            for response_header, request_header in CONDITIONAL_HEADERS.items()
            if response_header in response.headers
        }

"""Finds the next page of an OCPI locations response."""

from pathlib import Path

import httpx

from wayfill.chargers.parsers.ocpi import count_locations
from wayfill.feeds.errors import FeedError
from wayfill.feeds.readers.json import read_json_values


def find_next_ocpi_page(response: httpx.Response, body_path: Path) -> str | None:
    """Follow the `Link` header, else `X-Total-Count`, else the body's `next`."""
    if "next" in response.links:
        return response.links["next"]["url"]

    total_count = response.headers.get("X-Total-Count", "")
    offset = response.url.params.get("offset", "0")
    if total_count.isdecimal() and offset.isdecimal():
        # X-Limit is only an upper bound, so the page's own length gives the next offset.
        with body_path.open("rb") as body:
            next_offset = int(offset) + count_locations(body)
        if next_offset >= int(total_count):
            return None
        return str(response.url.copy_set_param("offset", next_offset))

    with body_path.open("rb") as body:
        # A compressed download is a complete export and has no further page.
        is_object = body.peek(1).lstrip().startswith(b"{")
        next_page = next(read_json_values(body, "next"), None) if is_object else None
    if not next_page:
        return None
    if not str(next_page).startswith(("http://", "https://", "/", "?")):
        # Importing this page alone would withdraw the stations of all other pages.
        raise FeedError("the response has more pages, but its next member is not a URL")
    return str(next_page)

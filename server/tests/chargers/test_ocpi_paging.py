import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qs, urlsplit

import pytest

from tests.support.chargers import build_location, list_station_ids
from wayfill.feeds.errors import FeedError

LOCATIONS = [build_location(location_id) for location_id in "abc"]


class PagingHandler(BaseHTTPRequestHandler):
    """Serves one location per page. The path selects how the next page is announced."""

    def do_GET(self):
        url = urlsplit(self.path)
        offset = int(parse_qs(url.query).get("offset", ["0"])[0])
        next_url = f"{url.path}?offset={offset + 1}" if offset + 1 < len(LOCATIONS) else None
        body = {"data": LOCATIONS[offset : offset + 1]}
        self.send_response(200)
        if url.path == "/link" and next_url:
            self.send_header("Link", f'<{next_url}>; rel="next"')
        elif url.path == "/count":
            self.send_header("X-Total-Count", str(len(LOCATIONS)))
            self.send_header("X-Limit", "100")
        elif url.path == "/body":
            body["next"] = next_url
        elif url.path == "/token":
            body["next"] = "opaque-token"
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@pytest.fixture
def publisher_url():
    with HTTPServer(("127.0.0.1", 0), PagingHandler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.mark.parametrize("path", ["/link", "/count", "/body"])
def test_every_page_is_imported(client, feed_importer, publisher_url, path):
    feed_importer.import_paths("ocpi", publisher_url + path)

    assert list_station_ids(client) == ["ocpi:a", "ocpi:b", "ocpi:c"]


def test_page_that_cannot_be_followed_is_refused(feed_importer, publisher_url):
    with pytest.raises(FeedError, match="more pages"):
        feed_importer.import_paths("ocpi", f"{publisher_url}/token")

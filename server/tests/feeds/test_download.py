from dataclasses import replace

import pytest

from tests.support.feed_server import Reply, run_feed_server
from wayfill.feeds.download import Downloader, NotModifiedError
from wayfill.feeds.errors import FeedError, TransientFeedError
from wayfill.feeds.registry import get_format

FORMAT = get_format("fuel-csv")
PAGED_FORMAT = replace(
    FORMAT, find_next_page=lambda response, path: response.links.get("next", {}).get("url")
)


@pytest.fixture
def download(tmp_path):
    def download_texts(*urls, downloader=None, feed_format=FORMAT):
        downloads = (downloader or Downloader()).download_all(urls, feed_format, tmp_path)
        return [file.path.read_text() for pages in downloads for file in pages]

    return download_texts


def reply_with_link(body, next_url):
    return Reply(body, headers=(("Link", f'<{next_url}>; rel="next"'),))


def test_an_unchanged_feed_is_not_downloaded_again(feed_server, download):
    url = feed_server.serve("/feed", Reply("a", headers=(("ETag", '"1"'),)))
    downloader = Downloader()
    assert download(url, downloader=downloader) == ["a"]
    with pytest.raises(NotModifiedError):
        download(url, downloader=downloader)


def test_all_files_are_downloaded_when_one_changed(feed_server, download):
    urls = (
        feed_server.serve("/stations", Reply("a", headers=(("ETag", '"1"'),))),
        feed_server.serve("/prices", Reply("b"), Reply("c")),
    )
    downloader = Downloader()
    download(*urls, downloader=downloader)
    assert download(*urls, downloader=downloader) == ["a", "c"]


def test_pages_are_followed(feed_server, download):
    url = feed_server.serve("/feed", reply_with_link("a", "/feed?offset=1"))
    feed_server.serve("/feed?offset=1", Reply("b"))
    assert download(url, feed_format=PAGED_FORMAT) == ["a", "b"]


def test_a_paging_loop_is_refused(feed_server, download):
    url = feed_server.serve("/feed", reply_with_link("a", "/feed"))
    with pytest.raises(FeedError, match="repeats a page"):
        download(url, feed_format=PAGED_FORMAT)


def test_a_next_page_on_another_origin_is_refused(feed_server, download):
    with run_feed_server() as other_server:
        url = feed_server.serve("/feed", reply_with_link("a", other_server.url))
        with pytest.raises(FeedError, match="another origin"):
            download(url, feed_format=PAGED_FORMAT)


def test_credentials_do_not_follow_a_redirect_to_another_origin(feed_server, download):
    with run_feed_server() as other_server:
        location = other_server.serve("/file", Reply("a"))
        url = feed_server.serve("/feed", Reply(status=302, headers=(("Location", location),)))
        assert download(url, downloader=Downloader({"X-API-Key": "secret"})) == ["a"]
    keys = [headers["X-API-Key"] for _, headers in feed_server.requests + other_server.requests]
    assert keys == ["secret", None]


@pytest.mark.parametrize(
    ("reply", "expected_type", "expected_message"),
    [
        (Reply(status=401), FeedError, "HTTP status 401"),
        (Reply(status=429), TransientFeedError, "HTTP status 429"),
        (Reply(status=503), TransientFeedError, "HTTP status 503"),
        (Reply("a", headers=(("Content-Length", "9"),)), TransientFeedError, "ProtocolError"),
        (Reply("a", headers=(("Content-Length", "9" * 12),)), FeedError, "size limit"),
    ],
)
def test_a_failure_names_its_cause(feed_server, download, reply, expected_type, expected_message):
    with pytest.raises(FeedError, match=expected_message) as failure:
        download(feed_server.serve("/feed", reply))
    assert failure.type is expected_type


def test_a_silent_publisher_times_out(feed_server, download):
    url = feed_server.serve("/feed", Reply(is_stalled=True))
    with pytest.raises(TransientFeedError, match="Timeout"):
        download(url, downloader=Downloader(idle_timeout_seconds=0.05))

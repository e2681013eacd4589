import logging
from threading import Thread

import pytest

from tests.basemap.map_tiles_mock import (
    API_KEY,
    CACHE_CONTROL,
    TILE_CONTENT,
    TILE_ETAG,
    MapTilesMock,
)
from wayfill.basemap.google import GoogleBasemap

TILE_PATH = "/basemap/tiles/12/2152/1429"
ATTRIBUTION_PATH = "/basemap/attribution?bbox=9.1,47.6,9.2,47.7&zoom=12.4"


@pytest.fixture
def google(clock):
    with MapTilesMock(clock) as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def start_map_client(start_client, google, clock):
    return lambda api_key=API_KEY, **settings: start_client(
        basemap=GoogleBasemap(api_key, clock, google.url), **settings
    )


@pytest.fixture
def map_client(start_map_client):
    return start_map_client()


def test_style_loads_tiles_from_this_server(map_client):
    style = map_client.get("/basemap/style?scheme=dark&language=de").json()

    assert style["sources"]["basemap"]["tiles"] == [
        "http://testserver/basemap/tiles/{z}/{x}/{y}?scheme=dark&language=de"
    ]


def test_tile_keeps_its_content_and_cache_headers(map_client):
    response = map_client.get(TILE_PATH)

    assert response.content == TILE_CONTENT
    assert response.headers["Cache-Control"] == CACHE_CONTROL
    assert response.headers["ETag"] == TILE_ETAG


def test_unchanged_tile_answers_304(map_client):
    assert map_client.get(TILE_PATH, headers={"If-None-Match": TILE_ETAG}).status_code == 304


def test_tiles_share_one_session(map_client, google):
    map_client.get(TILE_PATH)
    map_client.get(TILE_PATH)

    assert len(google.session_requests) == 1


def test_dark_scheme_has_its_own_styled_session(map_client, google):
    map_client.get(TILE_PATH, params={"scheme": "light"})
    map_client.get(TILE_PATH, params={"scheme": "dark"})

    light_session, dark_session = google.session_requests
    assert light_session["styles"] != dark_session["styles"]


def test_session_is_renewed_before_its_expiry(map_client, google, clock):
    map_client.get(TILE_PATH)
    clock.advance(days=13, hours=23, minutes=30)
    map_client.get(TILE_PATH)

    assert len(google.session_requests) == 2


def test_session_that_google_rejects_is_renewed(map_client, google):
    map_client.get(TILE_PATH)
    google.valid_sessions.clear()

    assert map_client.get(TILE_PATH).content == TILE_CONTENT


def test_exceeded_quota_pauses_upstream_requests(map_client, google):
    google.is_over_quota = True

    statuses = [map_client.get(TILE_PATH).status_code for _ in range(3)]

    assert statuses == [503, 503, 503]
    assert google.get_request_count == 1


def test_tiles_resume_after_the_backoff(map_client, google, clock):
    google.is_over_quota = True
    map_client.get(TILE_PATH)
    google.is_over_quota = False
    clock.advance(seconds=1)

    assert map_client.get(TILE_PATH).status_code == 200


def test_unreachable_provider_answers_503(client):
    assert client.get(TILE_PATH).json()["code"] == "BASEMAP_UNAVAILABLE"


def test_key_reaches_neither_response_nor_log(start_map_client, caplog):
    with caplog.at_level(logging.INFO):
        response = start_map_client(api_key="revoked-key").get(TILE_PATH)

    assert response.status_code == 503
    assert "revoked-key" not in response.text + caplog.text


def test_rate_limit_is_shared_between_api_instances(start_map_client):
    first, second = (start_map_client(tile_requests_per_minute=1) for _ in range(2))
    first.get(TILE_PATH)

    response = second.get(TILE_PATH)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


def test_rate_limit_resets_after_its_window(start_map_client, clock):
    map_client = start_map_client(tile_requests_per_minute=1)
    map_client.get(TILE_PATH)
    clock.advance(minutes=1)

    assert map_client.get(TILE_PATH).status_code == 200


def test_tile_outside_the_grid_is_refused(map_client):
    assert map_client.get("/basemap/tiles/1/2/0").json()["parameter"] == "x"


def test_attribution_without_a_logo_names_the_provider(map_client):
    assert map_client.get(ATTRIBUTION_PATH).json() == {
        "copyright": "Map data ©2027 Google",
        "provider": "Google Maps",
        "logoUrl": None,
    }


def test_attribution_links_the_operators_logo(start_map_client, tmp_path):
    logo_path = tmp_path / "logo.png"
    logo_path.write_bytes(b"logo")
    map_client = start_map_client(google_logo_path=logo_path)

    logo_url = map_client.get(ATTRIBUTION_PATH).json()["logoUrl"]

    assert map_client.get(logo_url).content == b"logo"


@pytest.mark.parametrize("bbox", ["1,2,3", "a,b,c,d", "nan,0,1,1", "2,0,1,1", "0,0,1,91"])
def test_invalid_bounding_box_is_named(map_client, bbox):
    response = map_client.get("/basemap/attribution", params={"bbox": bbox, "zoom": 5})

    assert (response.status_code, response.json()["parameter"]) == (422, "bbox")

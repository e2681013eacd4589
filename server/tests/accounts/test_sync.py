from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial

import pytest
from sqlalchemy import select

from tests.support.accounts import (
    build_favourite,
    map_concurrently,
    pull_changes,
    sign_in,
    upload_items,
)
from wayfill.sync.collections import FAVOURITES
from wayfill.sync.models import SyncedRecordRow

EARLIER = "2027-01-12T08:00:00Z"
LATER = "2027-01-12T09:30:00Z"
YEAR_AHEAD = "2028-01-12T10:00:00Z"
TOMBSTONE = {"key": "FUEL:station-1", "updatedAt": "2027-01-12T09:00:00Z", "deleted": True}


@pytest.fixture
def upload(mail_client, auth_headers):
    return partial(upload_items, mail_client, auth_headers)


@pytest.fixture
def pull(mail_client, auth_headers):
    return partial(pull_changes, mail_client, auth_headers)


def test_newer_version_replaces_the_stored_one(upload, pull):
    upload(build_favourite())
    renamed = build_favourite(label="Renamed", updatedAt=LATER)

    upload(renamed)

    assert pull()["items"] == [renamed]


def test_deletion_erases_the_content_from_the_database(upload, engine):
    upload(build_favourite())

    upload(build_favourite(deleted=True))

    with engine.connect() as connection:
        assert connection.scalars(select(SyncedRecordRow.document)).all() == [TOMBSTONE]


def test_newer_upload_replaces_a_tombstone(upload, pull):
    upload(build_favourite(deleted=True))

    upload(build_favourite(updatedAt=LATER))

    assert pull()["items"] == [build_favourite(updatedAt=LATER)]


def test_older_upload_does_not_revive_a_tombstone(upload):
    upload(build_favourite(deleted=True))

    [result] = upload(build_favourite(id="other-device", updatedAt=EARLIER))

    assert result == {"item": TOMBSTONE, "error": None}


@pytest.mark.parametrize("deleted_flags", [(True, False), (False, True)])
def test_deletion_wins_a_tie(upload, pull, deleted_flags):
    for deleted in deleted_flags:
        upload(build_favourite(deleted=deleted))

    assert pull()["items"] == [TOMBSTONE]


def test_one_target_with_two_ids_is_one_favourite(upload, pull):
    upload(build_favourite(id="phone"), build_favourite(id="tablet", updatedAt=LATER))

    assert [item["id"] for item in pull()["items"]] == ["tablet"]


def test_retry_produces_no_new_change(upload, pull):
    upload(build_favourite())
    cursor = pull()["nextCursor"]

    upload(build_favourite())

    assert pull(cursor=cursor)["items"] == []


def test_future_time_is_clamped_to_the_server_time(upload):
    [result] = upload(build_favourite(updatedAt=YEAR_AHEAD))

    assert result["item"]["updatedAt"] == "2027-01-12T10:00:00Z"


def test_retried_future_write_does_not_revive_a_later_deletion(upload, pull, clock):
    upload(build_favourite(updatedAt=YEAR_AHEAD))
    clock.advance(minutes=1)
    deleted_at = "2027-01-12T10:01:00Z"
    upload(build_favourite(deleted=True, updatedAt=deleted_at))
    clock.advance(minutes=1)

    upload(build_favourite(updatedAt=YEAR_AHEAD))

    assert pull()["items"] == [TOMBSTONE | {"updatedAt": deleted_at}]


def test_cursor_pages_through_all_changes(upload, pull):
    upload(*(build_favourite(targetId=name) for name in "abc"))

    first_page = pull(limit=2)
    second_page = pull(limit=2, cursor=first_page["nextCursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert [item["targetId"] for item in first_page["items"] + second_page["items"]] == list("abc")


def test_cursor_misses_no_concurrent_write(upload, pull):
    target_ids = {f"station-{index}" for index in range(40)}
    pulled_ids, cursor, is_last_pull = set(), pull()["nextCursor"], False

    with ThreadPoolExecutor() as executor:
        favourites = [build_favourite(targetId=target_id) for target_id in target_ids]
        uploads = executor.submit(map_concurrently, upload, favourites)
        while not is_last_pull:
            is_last_pull = uploads.done()
            page = pull(cursor=cursor)
            pulled_ids.update(item["targetId"] for item in page["items"])
            cursor = page["nextCursor"]

    assert pulled_ids == target_ids


def test_broken_cursor_is_rejected(mail_client, auth_headers):
    response = mail_client.get("/favourites", headers=auth_headers, params={"cursor": "broken"})

    assert (response.status_code, response.json()["parameter"]) == (422, "cursor")


def test_invalid_item_does_not_block_the_others(upload, pull):
    results = upload(build_favourite(targetId="invalid", lat=91), build_favourite())

    assert (results[0]["error"]["parameter"], results[1]["error"]) == ("lat", None)
    assert pull()["items"] == [build_favourite()]


def test_full_collection_accepts_a_record_only_after_a_deletion(upload, monkeypatch):
    monkeypatch.setattr("wayfill.sync.router.FAVOURITES", replace(FAVOURITES, max_record_count=1))
    upload(build_favourite())
    second = build_favourite(targetId="second")

    results = upload(second, build_favourite(deleted=True), second)

    assert (results[0]["error"]["code"], results[2]["item"]) == ("LIMIT_REACHED", second)


def test_users_with_the_same_record_id_are_isolated(upload, pull, mail_client, mailbox):
    upload(build_favourite())
    other_headers = sign_in(mail_client, mailbox, "other@example.com")
    assert pull_changes(mail_client, other_headers)["items"] == []

    upload_items(mail_client, other_headers, build_favourite(deleted=True, updatedAt=LATER))

    assert pull()["items"] == [build_favourite()]


def test_web_route_keeps_its_source_and_request(upload, pull):
    stops = [{"label": "A", "lat": 47.5, "lng": 9.5}, {"label": "B", "lat": 47.6, "lng": 9.7}]
    route = {
        "id": "route-1",
        "name": "Weekend",
        "request": {"stops": stops, "profile": {"type": "CAR"}, "avoidTolls": True},
        "createdAt": EARLIER,
        "updatedAt": EARLIER,
        "source": "WEB",
    }

    upload(route, path="/routes")

    [item] = pull(path="/routes")["items"]
    assert (item["source"], item["request"]["avoidTolls"]) == ("WEB", True)


def test_configured_origin_may_upload(start_client):
    client = start_client(cors_origins=["https://map.example.com"])
    headers = {
        "Origin": "https://map.example.com",
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    assert client.options("/routes", headers=headers).status_code == 200

import pytest
from sqlalchemy import insert

from tests.support.camping import KONSTANZ
from wayfill.club_sites.enums import ClubSiteKind
from wayfill.club_sites.models import ClubSite


@pytest.fixture
def club_sites(engine, clock):
    """One site per kind, whose id is the kind, in ascending distance from KONSTANZ."""
    rows = [
        {
            "id": kind,
            "source": "club",
            "name": kind.title(),
            "kind": kind,
            "lat": KONSTANZ["lat"] + index / 100,
            "lng": KONSTANZ["lng"],
            "opening_hours": "Mo-Fr 09:00-18:00",
            "time_zone": "Europe/Berlin",
            "phone": "+49 7531 100",
            "email": "branch@example.com",
            "updated_at": clock.now,
        }
        for index, kind in enumerate(ClubSiteKind)
    ]
    with engine.begin() as connection:
        connection.execute(insert(ClubSite), rows)


@pytest.mark.parametrize(
    ("kinds", "expected_ids"),
    [([], list(ClubSiteKind)), (["SAFETY_CENTRE", "BRANCH"], ["BRANCH", "SAFETY_CENTRE"])],
)
def test_list_and_pins_match_any_selected_kind(club_sites, client, kinds, expected_ids):
    viewport = {"layer": "clubSites", "bbox": "9,47.5,9.4,47.8", "zoom": 9}

    items = client.get("/club-sites", params={**KONSTANZ, "kind": kinds}).json()["items"]
    pins = client.get("/map/pins", params={**viewport, "kind": kinds}).json()["pins"]

    assert [item["id"] for item in items] == expected_ids
    assert {pin["id"] for pin in pins} == set(expected_ids)


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_status"),
    [
        (0, {"state": "OPEN", "nextChangeAt": "2027-01-12T18:00:00+01:00"}),
        (7, {"state": "CLOSED", "nextChangeAt": "2027-01-13T09:00:00+01:00"}),
    ],
)
def test_the_open_status_uses_local_time(club_sites, client, clock, elapsed_hours, expected_status):
    clock.advance(hours=elapsed_hours)

    assert client.get("/club-sites/BRANCH").json()["openStatus"] == expected_status


def test_the_detail_has_contacts_and_seven_days_of_hours(club_sites, client):
    detail = client.get("/club-sites/BRANCH").json()

    assert (detail["phone"], detail["email"]) == ("+49 7531 100", "branch@example.com")
    assert [len(day["periods"]) for day in detail["weeklyHours"]] == [1, 1, 1, 1, 0, 0, 1]


def test_an_unknown_id_is_not_found(client):
    assert client.get("/club-sites/missing").status_code == 404

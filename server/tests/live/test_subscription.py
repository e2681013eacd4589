from wayfill.live.events import AccountEvent, PlaceChange, PlacesEvent
from wayfill.live.subscription import MAX_PENDING_IDS, Subscription
from wayfill.schemas import BoundingBox


def create_subscription():
    subscription = Subscription()
    subscription.area = BoundingBox(west=9, south=47, east=10, north=48)
    subscription.user_id = "own-user"
    return subscription


def build_event(*ids, lat=47.5):
    return PlacesEvent(layer="fuel", changes=[PlaceChange(each, lat, 9.5) for each in ids])


async def test_unsent_events_merge_into_one_message():
    subscription = create_subscription()
    subscription.add_event(build_event("a", "b"))
    subscription.add_event(build_event("b", "c"))

    assert [message.ids for message in await subscription.take_messages()] == [["a", "b", "c"]]


async def test_changes_outside_the_area_are_dropped():
    subscription = create_subscription()
    subscription.add_event(build_event("outside", lat=50))
    subscription.add_event(build_event("inside"))

    assert [message.ids for message in await subscription.take_messages()] == [["inside"]]


async def test_backlog_of_a_slow_client_collapses_into_a_refresh():
    subscription = create_subscription()
    for index in range(MAX_PENDING_IDS * 3):
        subscription.add_event(build_event(f"station-{index}"))

    assert [message.type for message in await subscription.take_messages()] == ["refresh"]


async def test_another_users_change_is_dropped():
    subscription = create_subscription()
    subscription.add_event(AccountEvent(user_id="other-user"))
    subscription.add_event(build_event("a"))

    assert [message.type for message in await subscription.take_messages()] == ["placesChanged"]

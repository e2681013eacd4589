"""One client's interests and its unsent changes."""

import asyncio
from collections import defaultdict

from wayfill.live.events import AccountEvent, LiveEvent, PlacesEvent
from wayfill.live.schemas import (
    AccountChangedMessage,
    LiveLayer,
    LiveServerMessage,
    PlacesChangedMessage,
    RefreshMessage,
)
from wayfill.schemas import BoundingBox

MAX_PENDING_IDS = 500


class Subscription:
    """Coalesces events into bounded state, so that a slow client never blocks or grows a queue."""

    def __init__(self) -> None:
        self.area: BoundingBox | None = None
        self.token: str | None = None
        self.user_id: str | None = None
        self._changed_ids: defaultdict[LiveLayer, set[str]] = defaultdict(set)
        self._is_account_changed = False
        self._needs_refresh = False
        self._has_messages = asyncio.Event()

    def add_event(self, event: LiveEvent) -> None:
        match event:
            case PlacesEvent():
                self._add_place_changes(event)
            case AccountEvent() if event.user_id == self.user_id:
                self._announce_account_change()

    def set_token(self, token: str | None) -> None:
        """Replace the token. It is verified before each `accountChanged` message is sent."""
        self.token = token
        self.user_id = None
        if token is not None:
            self._announce_account_change()

    def request_refresh(self) -> None:
        self._needs_refresh = True
        self._changed_ids.clear()
        self._has_messages.set()

    async def take_messages(self) -> list[LiveServerMessage]:
        """Wait until changes are pending, then return and clear them."""
        await self._has_messages.wait()
        messages: list[LiveServerMessage] = [
            PlacesChangedMessage(type="placesChanged", layer=layer, ids=sorted(ids))
            for layer, ids in self._changed_ids.items()
        ]
        if self._is_account_changed:
            messages.append(AccountChangedMessage(type="accountChanged"))
        if self._needs_refresh:
            messages.append(RefreshMessage(type="refresh"))
        self._changed_ids.clear()
        self._is_account_changed = self._needs_refresh = False
        self._has_messages.clear()
        return messages

    def _announce_account_change(self) -> None:
        self._is_account_changed = True
        self._has_messages.set()

    def _add_place_changes(self, event: PlacesEvent) -> None:
        if self.area is None or self._needs_refresh:
            return
        for change in event.changes:
            if self.area.contains_position(change.lat, change.lng):
                self._changed_ids[event.layer].add(change.id)
                self._has_messages.set()
        if sum(map(len, self._changed_ids.values())) > MAX_PENDING_IDS:
            self.request_refresh()

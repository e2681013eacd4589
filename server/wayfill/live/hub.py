"""Listens for change events and hands them to this process's WebSocket clients."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from pydantic import ValidationError

from wayfill.database import CONNECT_TIMEOUT_S
from wayfill.live.events import CHANNEL, EVENT_ADAPTER
from wayfill.live.subscription import Subscription

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1


class LiveHub:
    def __init__(self, libpq_url: str) -> None:
        self._libpq_url = libpq_url
        self.subscriptions: set[Subscription] = set()
        self.is_listening = False

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    async def forward_events(self) -> None:
        """Forward events until cancelled, reconnecting whenever the database connection drops."""
        while True:
            try:
                await self._forward_until_disconnected()
            except psycopg.OperationalError:
                self.is_listening = False
                logger.warning("Lost the LISTEN connection; retrying in %d s", RECONNECT_DELAY_S)
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _forward_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._libpq_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S, keepalives_idle=30
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Events published while no connection was listening are lost.
            for subscription in self.subscriptions:
                subscription.request_refresh()
            self.is_listening = True
            async for notification in connection.notifies():
                self._forward_event(notification.payload)

    def _forward_event(self, payload: str) -> None:
        try:
            event = EVENT_ADAPTER.validate_json(payload)
        except ValidationError:
            # A worker of a newer release can announce a layer that this process does not know.
            logger.warning("Ignored an invalid event on channel %s", CHANNEL)
            return
        for subscription in self.subscriptions:
            subscription.add_event(event)

"""Change events, which travel from writers to all API processes through PostgreSQL NOTIFY.

PostgreSQL delivers a notification when its transaction commits, so a rollback announces nothing.
"""

from collections.abc import Iterable, Iterator
from typing import NamedTuple

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import Connection, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.live.schemas import LiveLayer

CHANNEL = "wayfill_live"

# A NOTIFY payload must be shorter than 8,000 bytes; the remainder is for the event's envelope.
MAX_BATCH_BYTES = 7_800


class PlaceChange(NamedTuple):
    id: str
    lat: float
    lng: float


class PlacesEvent(BaseModel):
    layer: LiveLayer
    changes: list[PlaceChange]


class AccountEvent(BaseModel):
    user_id: str


type LiveEvent = PlacesEvent | AccountEvent

EVENT_ADAPTER: TypeAdapter[LiveEvent] = TypeAdapter(LiveEvent)
CHANGE_ADAPTER = TypeAdapter(PlaceChange)


def split_into_batches(changes: Iterable[PlaceChange]) -> Iterator[list[PlaceChange]]:
    batch: list[PlaceChange] = []
    batch_bytes = 0
    for change in changes:
        change_bytes = len(CHANGE_ADAPTER.dump_json(change)) + len(",")
        if batch_bytes + change_bytes > MAX_BATCH_BYTES:
            yield batch
            batch, batch_bytes = [], 0
        batch.append(change)
        batch_bytes += change_bytes
    if batch:
        yield batch


def publish_place_changes(
    connection: Connection, layer: LiveLayer, changes: Iterable[PlaceChange]
) -> None:
    for batch in split_into_batches(changes):
        event = PlacesEvent(layer=layer, changes=batch)
        connection.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))


async def publish_account_change(connection: AsyncConnection, user_id: str) -> None:
    event = AccountEvent(user_id=user_id)
    await connection.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))

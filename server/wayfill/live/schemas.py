"""The messages of the /live WebSocket."""

from typing import Literal

from wayfill.schemas import ApiModel, BoundingBox

LiveLayer = Literal["fuel", "chargers", "camping", "clubSites", "traffic"]


class WatchMessage(ApiModel):
    """Client to server: replaces the watched area."""

    type: Literal["watch"]
    area: BoundingBox


class AuthenticateMessage(ApiModel):
    """Client to server: replaces the account whose changes are announced.

    The server answers with `accountChanged`, so that the client pulls what it missed.
    """

    type: Literal["authenticate"]
    token: str | None


class PlacesChangedMessage(ApiModel):
    """Server to client: these places in the watched area have a new price or status."""

    type: Literal["placesChanged"]
    layer: LiveLayer
    ids: list[str]


class AccountChangedMessage(ApiModel):
    """Server to client: the account's favourites or routes changed."""

    type: Literal["accountChanged"]


class RefreshMessage(ApiModel):
    """Server to client: changes were missed or are too many to list; reload everything shown."""

    type: Literal["refresh"]


type LiveClientMessage = WatchMessage | AuthenticateMessage
type LiveServerMessage = PlacesChangedMessage | AccountChangedMessage | RefreshMessage

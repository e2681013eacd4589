"""Every map layer. A new one adds its name, its filters, its pin and its instance here."""

from typing import Annotated, Any, Literal

from pydantic import Field

from wayfill.camping.enums import CampsiteKind
from wayfill.camping.schemas import CampingFilters
from wayfill.chargers.filters import ChargerFilters
from wayfill.club_sites.enums import ClubSiteKind
from wayfill.club_sites.schemas import ClubSiteFilters
from wayfill.fuel.schemas import FuelFilters
from wayfill.pins.layer import PinLayer
from wayfill.pins.layers.camping import CampingLayer, CampsitePin
from wayfill.pins.layers.chargers import ChargerLayer, ChargerPin
from wayfill.pins.layers.club_sites import ClubSiteLayer, ClubSitePin
from wayfill.pins.layers.fuel import FuelLayer, FuelPin

LayerName = Literal["fuel", "chargers", "camping", "clubSites"]


class LayerFilters(ChargerFilters, FuelFilters, CampingFilters, ClubSiteFilters):
    """The filters of all layers. A layer ignores those of the others."""

    # Two layers have a filter of this name, each with its own values.
    kind: list[CampsiteKind | ClubSiteKind] = Field(default=[], max_length=100)  # type: ignore[assignment]


Pin = Annotated[FuelPin | ChargerPin | CampsitePin | ClubSitePin, Field(discriminator="layer")]

LAYERS: dict[LayerName, PinLayer[LayerFilters, Any]] = {
    "fuel": FuelLayer(),
    "chargers": ChargerLayer(),
    "camping": CampingLayer(),
    "clubSites": ClubSiteLayer(),
}

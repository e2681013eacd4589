"""Every map layer. A new one adds its name, its filters, its pin and its instance here."""

from typing import Annotated, Any, Literal

from pydantic import Field

from wayfill.chargers.filters import ChargerFilters
from wayfill.fuel.schemas import FuelFilters
from wayfill.pins.layer import PinLayer
from wayfill.pins.layers.chargers import ChargerLayer, ChargerPin
from wayfill.pins.layers.fuel import FuelLayer, FuelPin

LayerName = Literal["fuel", "chargers"]


class LayerFilters(ChargerFilters, FuelFilters):
    """The filters of all layers. A layer ignores those of the others."""


Pin = Annotated[FuelPin | ChargerPin, Field(discriminator="layer")]

LAYERS: dict[LayerName, PinLayer[LayerFilters, Any]] = {
    "fuel": FuelLayer(),
    "chargers": ChargerLayer(),
}

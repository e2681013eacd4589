"""Dated toll tariffs, and the lookup of those that apply on one day."""

from collections.abc import Iterable
from datetime import date
from enum import StrEnum
from typing import Literal, Self

from pydantic import BaseModel, ConfigDict, Field, model_validator

from wayfill.schemas import CountryCode, Latitude, Longitude, ShortText
from wayfill.tolls.schemas import TollKind


class VehicleClass(StrEnum):
    CAR = "CAR"
    TRAILER = "TRAILER"
    MOTORHOME = "MOTORHOME"
    MOTORCYCLE = "MOTORCYCLE"
    HEAVY = "HEAVY"


class Tariff(BaseModel):
    """A price per kilometre, per passage or per vignette. Null is unknown, and 0 is exempt.

    A section covers the major toll roads within `radius_m` of (`lat`, `lng`).
    """

    model_config = ConfigDict(frozen=True, allow_inf_nan=False, from_attributes=True)

    country: CountryCode
    kind: Literal["DISTANCE", "SECTION", "VIGNETTE"]
    vehicle_class: VehicleClass
    name: ShortText | None = None
    price: float | None = Field(default=None, ge=0)
    currency: str = Field(default="EUR", pattern="^[A-Z]{3}$")
    units_per_eur: float = Field(default=1, gt=0)
    validity_days: int | None = Field(default=None, ge=1, le=1000)
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_m: int | None = Field(default=None, ge=1, le=100_000)
    valid_from: date | None = None
    source: ShortText | None = None

    @model_validator(mode="after")
    def check_required_fields(self) -> Self:
        if self.kind == TollKind.SECTION and None in (self.name, self.lat, self.lng, self.radius_m):
            raise ValueError("a SECTION tariff needs name, lat, lng and radius_m")
        if self.currency != "EUR" and "units_per_eur" not in self.model_fields_set:
            raise ValueError(f"a price in {self.currency} needs units_per_eur")
        return self

    @property
    def price_eur(self) -> float | None:
        return None if self.price is None else self.price / self.units_per_eur


class TariffTable:
    """The tariffs in force on `today` for one vehicle class.

    A row of any class defines a section or a vignette country; without a row of the vehicle's own
    class, its price is unknown.
    """

    def __init__(self, tariffs: Iterable[Tariff], vehicle_class: VehicleClass, today: date) -> None:
        started = [tariff for tariff in tariffs if (tariff.valid_from or date.min) <= today]
        started.sort(key=lambda tariff: tariff.valid_from or date.min)
        self.vehicle_class = vehicle_class
        self.vignette_countries = {
            tariff.country for tariff in started if tariff.kind == TollKind.VIGNETTE
        }
        self.sections = {
            (tariff.country, tariff.name): tariff
            for tariff in started
            if tariff.kind == TollKind.SECTION
        }.values()
        self._tariffs: dict[tuple[str, str, str | None], Tariff] = {
            (tariff.kind, tariff.country, tariff.name if tariff.kind == "SECTION" else None): tariff
            for tariff in started
            if tariff.vehicle_class is vehicle_class
        }

    def get_tariff(self, kind: TollKind, country: str, name: str | None = None) -> Tariff | None:
        return self._tariffs.get((kind.value, country, name))

    def is_vignette_exempt(self, country: str) -> bool:
        tariff = self.get_tariff(TollKind.VIGNETTE, country)
        return tariff is not None and tariff.price == 0

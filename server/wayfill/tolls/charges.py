"""Works out what a route costs in tolls.

The graph has one toll flag for every kind of charge, and vignette roads often lack it. Segments are
therefore classified by country, road class and the tariff table's sections.
"""

from collections.abc import Collection, Iterator
from dataclasses import dataclass

import numpy as np

from wayfill.routing.countries import CountryArray, list_countries
from wayfill.routing.geometry import Mask, find_spans, measure_distances_m
from wayfill.routing.route import Route
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.tolls.schemas import TollItem, TollKind
from wayfill.tolls.tariffs import Tariff, TariffTable, VehicleClass

MIN_PRICE_EUR = 0.01
# The least important road class that needs a vignette even without a toll flag. In the other
# vignette countries that class is the motorway.
UNFLAGGED_VIGNETTE_CLASSES = {
    "CH": messages.TRUNK,
    "SI": messages.TRUNK,
    "BG": messages.PRIMARY,
    "RO": messages.PRIMARY,
}


@dataclass(frozen=True, eq=False)
class Charge:
    """A toll item, and the segments that it covers."""

    item: TollItem
    mask: Mask

    @property
    def is_payable(self) -> bool:
        return self.item.price != 0


@dataclass(frozen=True)
class TollRules:
    tariffs: TariffTable
    owned_vignettes: Collection[str]

    def is_vignette_owned(self, country: str) -> bool:
        """A vignette is for light vehicles; it covers a heavy one only where a tariff says so."""
        is_covered = (
            self.tariffs.vehicle_class is not VehicleClass.HEAVY
            or self.tariffs.get_tariff(TollKind.VIGNETTE, country) is not None
        )
        return is_covered and country in self.owned_vignettes

    def list_payable_vignette_countries(self) -> set[str]:
        return {
            country
            for country in self.tariffs.vignette_countries
            if not (self.is_vignette_owned(country) or self.tariffs.is_vignette_exempt(country))
        }


def find_charges(route: Route, countries: CountryArray, rules: TollRules) -> list[Charge]:
    """Return the charges in route order. Each segment belongs to at most one."""
    is_flagged = route.segments["is_toll"]
    charges = list(find_section_charges(route, rules.tariffs)) if is_flagged.any() else []
    is_unassigned = np.ones_like(is_flagged)
    for charge in charges:
        is_unassigned &= ~charge.mask
    is_network_toll = select_network_tolls(route)
    for country in list_countries(countries):
        is_candidate = is_unassigned & (countries == country)
        charges += find_country_charges(route, country, is_candidate, is_network_toll, rules)
    return sorted(charges, key=lambda charge: int(charge.mask.argmax()))


def select_network_tolls(route: Route) -> Mask:
    """Select the flagged stretches that touch a motorway, an expressway or a ramp.

    The remaining toll roads, such as private mountain roads, have prices of their own.
    """
    is_network_road = route.select_roads(messages.TRUNK) | route.ramp_mask
    is_network_toll = np.zeros_like(is_network_road)
    for start, end in find_spans(route.segments["is_toll"] & ~route.ferry_mask):
        is_network_toll[start:end] = is_network_road[start:end].any()
    return is_network_toll


def find_section_charges(route: Route, tariffs: TariffTable) -> Iterator[Charge]:
    indexes = np.flatnonzero(route.segments["is_toll"] & route.select_roads(messages.PRIMARY))
    for section in tariffs.sections:
        centre = np.array([section.lng, section.lat])
        is_inside = measure_distances_m(route.midpoints[indexes], centre) <= (section.radius_m or 0)
        if is_inside.any():
            mask = np.zeros(len(route.segments), np.bool_)
            mask[indexes[is_inside]] = True
            indexes = indexes[~is_inside]
            tariff = tariffs.get_tariff(TollKind.SECTION, section.country, section.name)
            charge = build_charge(route, mask, TollKind.SECTION, section.country, tariff)
            charge.item.name = section.name
            yield charge


def find_country_charges(
    route: Route, country: str, is_candidate: Mask, is_network_toll: Mask, rules: TollRules
) -> Iterator[Charge]:
    network_kind = TollKind.DISTANCE
    is_network = is_network_toll
    if country in rules.tariffs.vignette_countries:
        network_kind = TollKind.VIGNETTE
        lowest_class = UNFLAGGED_VIGNETTE_CLASSES.get(country, messages.MOTORWAY)
        is_network = is_network | (route.select_roads(lowest_class) & ~route.ramp_mask)

    network_mask = is_candidate & is_network
    is_exempt = network_kind is TollKind.VIGNETTE and rules.tariffs.is_vignette_exempt(country)
    if network_mask.any() and not is_exempt:
        tariff = rules.tariffs.get_tariff(network_kind, country)
        charge = build_charge(route, network_mask, network_kind, country, tariff)
        if network_kind is TollKind.VIGNETTE and rules.is_vignette_owned(country):
            charge.item.is_owned = True
            charge.item.price = 0
        yield charge

    is_other_toll = is_candidate & route.segments["is_toll"] & ~is_network
    for kind, mask in (
        (TollKind.SECTION, is_other_toll & ~route.ferry_mask),
        (TollKind.FERRY, is_other_toll & route.ferry_mask),
    ):
        if mask.any():
            yield build_charge(route, mask, kind, country, tariff=None)


def build_charge(
    route: Route, mask: Mask, kind: TollKind, country: str, tariff: Tariff | None
) -> Charge:
    distance_m = route.measure_length_m(mask)
    price = tariff.price_eur if tariff else None
    if price:
        quantity = distance_m / 1000 if kind is TollKind.DISTANCE else 1
        price = max(round(price * quantity, 2), MIN_PRICE_EUR)
    item = TollItem(
        kind=kind,
        country=country or None,
        name=None,
        distance_m=round(distance_m),
        price=price,
        is_owned=False,
        validity_days=tariff.validity_days if tariff else None,
        tariff_date=tariff.valid_from if tariff else None,
    )
    return Charge(item, mask)

"""The avoid options as rules, verified against the segments of a route."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import Enum

import numpy as np

from wayfill.routing.countries import CountryArray
from wayfill.routing.geometry import Mask
from wayfill.routing.route import Route
from wayfill.routing.schemas.request import RouteRequest
from wayfill.routing.schemas.response import NoticeCode
from wayfill.routing.vehicle import is_motorised
from wayfill.tolls.charges import Charge
from wayfill.tolls.schemas import TollKind


class AvoidKind(Enum):
    """Each value is the notice for a route that violates the rule."""

    COUNTRY = NoticeCode.COUNTRY_NOT_AVOIDED
    FERRIES = NoticeCode.FERRIES_NOT_AVOIDED
    TUNNELS = NoticeCode.TUNNELS_NOT_AVOIDED
    VIGNETTES = NoticeCode.VIGNETTES_NOT_AVOIDED
    TOLLS = NoticeCode.TOLLS_NOT_AVOIDED


@dataclass(frozen=True)
class AvoidRule:
    kind: AvoidKind
    country: str | None = None


AVOID_FERRIES = AvoidRule(AvoidKind.FERRIES)
AVOID_TUNNELS = AvoidRule(AvoidKind.TUNNELS)
AVOID_VIGNETTES = AvoidRule(AvoidKind.VIGNETTES)
AVOID_TOLLS = AvoidRule(AvoidKind.TOLLS)


def list_rules(request: RouteRequest, avoidable_countries: Iterable[str]) -> list[AvoidRule]:
    """Return the rules that apply to the profile. Where rules conflict, the earlier one is kept."""
    has_motor = is_motorised(request.profile)
    is_requested = {
        AVOID_FERRIES: request.avoid_ferries and has_motor,
        AVOID_TUNNELS: request.avoid_tunnels,
        AVOID_VIGNETTES: request.avoid_vignettes and has_motor,
        AVOID_TOLLS: request.avoid_tolls and has_motor,
    }
    country_rules = [AvoidRule(AvoidKind.COUNTRY, country) for country in avoidable_countries]
    return country_rules + [rule for rule, is_set in is_requested.items() if is_set]


def find_violations(
    rules: Sequence[AvoidRule], route: Route, countries: CountryArray, charges: Sequence[Charge]
) -> dict[AvoidRule, Mask]:
    """Return the rules that `route` violates, each with the offending segments."""
    masks = {rule: select_avoided_segments(rule, route, countries, charges) for rule in rules}
    return {rule: mask for rule, mask in masks.items() if mask.any()}


def select_avoided_segments(
    rule: AvoidRule, route: Route, countries: CountryArray, charges: Sequence[Charge]
) -> Mask:
    match rule.kind:
        case AvoidKind.COUNTRY:
            return np.asarray(countries == rule.country)
        case AvoidKind.FERRIES:
            return route.ferry_mask
        case AvoidKind.TUNNELS:
            return route.segments["is_tunnel"]
        case AvoidKind.VIGNETTES:
            vignettes = [charge for charge in charges if charge.item.kind is TollKind.VIGNETTE]
            return select_payable_segments(route, vignettes)
        case AvoidKind.TOLLS:
            return select_payable_segments(route, charges)


def select_payable_segments(route: Route, charges: Iterable[Charge]) -> Mask:
    return route.merge_masks(charge.mask for charge in charges if charge.is_payable)

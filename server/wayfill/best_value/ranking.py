"""Ranks nearby stations by the cost of a fill-up and of the drive there and back."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, replace

from wayfill.best_value.schemas import FillUp, FillUpCost
from wayfill.best_value.selection import select_lowest
from wayfill.routing.energy import compute_rated_amount

MEASUREMENT_BATCH_SIZE = 25


@dataclass(frozen=True)
class Offer:
    id: str
    lat: float
    lng: float
    price: float
    is_stale: bool
    detour_m: float
    """To the station and back. It is the straight-line distance until it has been measured."""


type SortKey = tuple[bool, float, str]
type MeasureDetours = Callable[[Sequence[Offer]], Awaitable[list[float | None]]]


def compute_cost(offer: Offer, fill_up: FillUp) -> FillUpCost:
    fuel_cost = round(offer.price * fill_up.fill_amount, 2)
    detour_amount = compute_rated_amount(offer.detour_m, fill_up.consumption_per100)
    detour_cost = round(offer.price * detour_amount, 2)
    return FillUpCost(
        price_per_unit=offer.price,
        fuel_cost=fuel_cost,
        detour_m=round(offer.detour_m),
        detour_cost=detour_cost,
        total_cost=round(fuel_cost + detour_cost, 2),
    )


def compute_saving(offer: Offer, nearest: Offer, fill_up: FillUp) -> float:
    nearest_total = compute_cost(nearest, fill_up).total_cost
    return round(nearest_total - compute_cost(offer, fill_up).total_cost, 2)


def get_cost_key(offer: Offer, fill_up: FillUp) -> SortKey:
    """Fresh prices rank before stale ones, which may no longer hold."""
    return (offer.is_stale, compute_cost(offer, fill_up).total_cost, offer.id)


def get_detour_key(offer: Offer) -> SortKey:
    return (offer.is_stale, offer.detour_m, offer.id)


async def select_best_offers(
    offers: Sequence[Offer],
    count: int,
    get_key: Callable[[Offer], SortKey],
    measure_detours: MeasureDetours,
    after: SortKey | None = None,
) -> list[Offer]:
    """Return the `count` reachable offers with the lowest keys above `after`, with road detours.

    `get_key` must not decrease as the detour grows.
    """

    async def measure_batch(batch: Sequence[Offer]) -> list[Offer]:
        measured = [
            # Snapping to roads can make a measured detour shorter than the straight line.
            replace(offer, detour_m=max(detour_m, offer.detour_m))
            for offer, detour_m in zip(batch, await measure_detours(batch), strict=True)
            if detour_m is not None
        ]
        return [offer for offer in measured if after is None or get_key(offer) > after]

    batch_size = min(MEASUREMENT_BATCH_SIZE, count + 3)
    return await select_lowest(offers, count, get_key, measure_batch, batch_size)

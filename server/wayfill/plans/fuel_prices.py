"""How a fuel price and a detour's time are valued, for the plan and the stations ahead."""

from datetime import datetime, timedelta

from wayfill.fuel.filters import MAX_FRESH_AGE
from wayfill.plans.candidates import Candidate, FuelOffer
from wayfill.plans.detours import Detour
from wayfill.plans.planner import describe_station
from wayfill.plans.schemas import PricedStation

TIME_COST_PER_S = 12 / 3600
STALE_SURCHARGE = 0.02
STALE_SURCHARGE_PER_DAY = 0.01
MAX_STALE_SURCHARGE = 0.15


def compute_ranking_price(offer: FuelOffer, now: datetime) -> float:
    """Return the price plus a surcharge for the risk that a stale price has risen."""
    stale_days = (now - offer.price_updated_at - MAX_FRESH_AGE) / timedelta(days=1)
    if stale_days <= 0:
        return offer.price
    surcharge = STALE_SURCHARGE + STALE_SURCHARGE_PER_DAY * stale_days
    return offer.price + min(surcharge, MAX_STALE_SURCHARGE)


def describe_purchase(
    candidate: Candidate[FuelOffer],
    detour: Detour,
    amount: float,
    arrives_at: datetime,
    now: datetime,
) -> PricedStation:
    offer = candidate.station
    return PricedStation(
        **dict(describe_station(candidate, detour, arrives_at)),
        price=offer.price,
        price_updated_at=offer.price_updated_at,
        price_level=offer.price_level,
        is_price_stale=now - offer.price_updated_at > MAX_FRESH_AGE,
        amount=round(amount, 2),
        cost=round(amount * offer.price, 2),
    )

from dataclasses import replace
from functools import partial
from random import Random

import pytest

from wayfill.best_value.ranking import Offer, compute_cost, get_cost_key, select_best_offers
from wayfill.best_value.schemas import FillUp

FILL_UP = FillUp(fuel_type="E10", fill_amount=40, consumption_per100=8)
get_key = partial(get_cost_key, fill_up=FILL_UP)


class FakeRoads:
    """Random offers whose road detours are up to three times the straight line."""

    def __init__(self, seed):
        random = Random(seed)
        self.offers = [
            Offer(
                str(index), 0, 0, random.uniform(1.6, 2), index % 9 == 0, random.uniform(0, 30_000)
            )
            for index in range(200)
        ]
        self.detours_m = {
            offer.id: None if random.random() < 0.1 else offer.detour_m * random.uniform(1, 3)
            for offer in self.offers
        }
        self.measured_count = 0

    async def measure_detours(self, offers):
        self.measured_count += len(offers)
        return [self.detours_m[offer.id] for offer in offers]

    def rank_exhaustively(self):
        reachable = [offer for offer in self.offers if self.detours_m[offer.id] is not None]
        measured = [replace(offer, detour_m=self.detours_m[offer.id]) for offer in reachable]
        return sorted(measured, key=get_key)


def test_cost_is_the_fill_up_plus_the_fuel_of_the_detour():
    cost = compute_cost(Offer("a", 0, 0, price=2.0, is_stale=False, detour_m=10_000), FILL_UP)

    assert (cost.fuel_cost, cost.detour_cost, cost.total_cost) == (80, 1.6, 81.6)


@pytest.mark.parametrize("seed", range(10))
async def test_two_pages_equal_an_exhaustive_ranking(seed):
    roads = FakeRoads(seed)

    first = await select_best_offers(roads.offers, 10, get_key, roads.measure_detours)
    second = await select_best_offers(
        roads.offers, 10, get_key, roads.measure_detours, after=get_key(first[-1])
    )

    assert first + second == roads.rank_exhaustively()[:20]


async def test_offers_that_cannot_win_are_not_measured():
    roads = FakeRoads(seed=0)

    await select_best_offers(roads.offers, 10, get_key, roads.measure_detours)

    assert roads.measured_count < len(roads.offers) / 2


def test_stale_price_ranks_after_a_higher_fresh_one():
    stale = Offer("stale", 0, 0, price=1.5, is_stale=True, detour_m=0)
    fresh = Offer("fresh", 0, 0, price=1.9, is_stale=False, detour_m=0)

    assert get_key(fresh) < get_key(stale)

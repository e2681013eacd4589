"""Time-weighted arithmetic on a price that changes in steps."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import numpy as np
from numpy.typing import NDArray

from wayfill.price_history.schemas import PriceStatistics, PriceStep

MIN_STATISTICS_DURATION = timedelta(hours=1)


def clip_steps(steps: Sequence[PriceStep], start: datetime) -> list[PriceStep]:
    """Return the steps from `start`, beginning with the price that held at `start`."""
    earlier = [step for step in steps if step.starts_at <= start]
    later = [step for step in steps if step.starts_at > start]
    return [PriceStep(starts_at=start, price=step.price) for step in earlier[-1:]] + later


def split_into_arrays(
    steps: Sequence[PriceStep], end: datetime
) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the POSIX times of the step boundaries, and each step's price or NaN."""
    boundaries = np.array([*(step.starts_at.timestamp() for step in steps), end.timestamp()])
    return boundaries, np.array([step.price for step in steps], dtype=np.float64)


def compute_statistics(steps: Sequence[PriceStep], end: datetime) -> PriceStatistics | None:
    boundaries, prices = split_into_arrays(steps, end)
    is_priced = ~np.isnan(prices)
    prices, durations_s = prices[is_priced], np.diff(boundaries)[is_priced]
    if durations_s.sum() < MIN_STATISTICS_DURATION.total_seconds():
        return None
    mean = round(float(np.average(prices, weights=durations_s)), 3)
    return PriceStatistics(minimum=prices.min(), mean=mean, maximum=prices.max())


def compute_interval_means(
    steps: Sequence[PriceStep], end: datetime, edges: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return the mean price between consecutive `edges`; NaN where part of it is unknown."""
    boundaries, prices = split_into_arrays(steps, end)

    def integrate(values: NDArray[np.float64]) -> NDArray[np.float64]:
        cumulative = np.concatenate([[0], np.cumsum(values * np.diff(boundaries))])
        at_edges: NDArray[np.float64] = np.interp(edges, boundaries, cumulative)
        return np.diff(at_edges)

    known_s = integrate(np.isfinite(prices).astype(np.float64))
    is_complete = (known_s > 0) & np.isclose(known_s, np.diff(edges))
    means = np.full(len(known_s), np.nan)
    np.divide(integrate(np.nan_to_num(prices)), known_s, out=means, where=is_complete)
    return means

"""Selects the best stations by a key that depends on the road detour, measuring few detours."""

from collections.abc import Awaitable, Callable, Iterable, Sequence
from itertools import batched

type SortKey = tuple[float | str, ...]


async def select_lowest[ItemT](
    bounds: Iterable[ItemT],
    count: int,
    get_key: Callable[[ItemT], SortKey],
    measure_batch: Callable[[Sequence[ItemT]], Awaitable[list[ItemT]]],
    batch_size: int,
    max_measurement_count: int | None = None,
) -> list[ItemT]:
    """Return the `count` measured items with the lowest keys.

    `measure_batch` returns the usable items of a batch with their road detours, and must not lower
    a key. Each key of `bounds` is then a lower bound, and measuring stops when no remaining item
    can enter the result.
    """
    best: list[ItemT] = []
    for batch in batched(sorted(bounds, key=get_key)[:max_measurement_count], batch_size):
        contenders = [
            item for item in batch if len(best) < count or get_key(item) < get_key(best[-1])
        ]
        if not contenders:
            break
        best = sorted([*best, *await measure_batch(contenders)], key=get_key)[:count]
    return best

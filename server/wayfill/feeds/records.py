"""What a parser yields: records (NamedTuple instances) and rejections."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from wayfill.feeds.errors import RecordError

type Record = tuple[object, ...]

MAX_VALUE_LENGTH = 80


@dataclass(frozen=True, slots=True)
class Rejection:
    """A skipped record. `locator` finds it in the file, such as "line 12" or "station 4375"."""

    reason: str
    locator: str
    column: str | None = None
    value: str | None = None
    row_number: int | None = None

    @classmethod
    def from_error(
        cls, error: RecordError, locator: str, row_number: int | None = None
    ) -> "Rejection":
        value = None if error.value is None else str(error.value)[:MAX_VALUE_LENGTH]
        return cls(error.reason, locator, error.column, value, row_number)

    def __str__(self) -> str:
        value = "" if self.value is None else f": {self.value!r}"
        return f"{self.reason} ({self.locator}{value})"


type ParsedItem = Record | Rejection


def parse_or_reject[RawT](
    parse: Callable[[RawT], Iterable[ParsedItem]], raw_record: RawT, locator: str
) -> list[ParsedItem]:
    """Return all items of `parse(raw_record)`, or one rejection if it raises `RecordError`."""
    try:
        return list(parse(raw_record))
    except RecordError as error:
        return [Rejection.from_error(error, locator)]

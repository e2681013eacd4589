"""Streams the rows of a UTF-8 CSV file, whatever its delimiter, line ends and header case."""

import csv
import io
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from typing import BinaryIO, NamedTuple

from wayfill.feeds.errors import FileFormatError, RecordError
from wayfill.feeds.records import ParsedItem, Rejection

MAX_HEADER_LINE_NUMBER = 30
MAX_LINE_LENGTH = 1_000_000

type CsvRow = dict[str, str]
"""Cells by case-folded column name."""


@dataclass(frozen=True)
class CsvLayout:
    required_columns: tuple[str, ...]
    """Case-folded names. The header is the first line that has them all."""
    delimiters: str = ",;\t|"
    unquoted_delimiters: str = ""
    """If a header without quotes has one of these, quotation marks in rows are literal text."""
    repair_row: Callable[[list[str]], list[str]] | None = None
    """Applied to rows with more cells than the header."""


class _Dialect(NamedTuple):
    delimiter: str
    is_quoted: bool


class _Header(NamedTuple):
    columns: list[str]
    dialect: _Dialect


class _LineReader(Iterator[str]):
    """Decodes lines and tracks the position, for messages and the truncation check."""

    def __init__(self, stream: BinaryIO) -> None:
        self._text = io.TextIOWrapper(stream, encoding="utf-8-sig", newline="")
        self.line_number = 0
        self.last_line = ""

    def __next__(self) -> str:
        line = self._text.readline(MAX_LINE_LENGTH)
        if not line:
            raise StopIteration
        self.line_number += 1
        if len(line) == MAX_LINE_LENGTH:
            raise FileFormatError(
                f"line {self.line_number} exceeds {MAX_LINE_LENGTH:,} characters; expected CSV"
            )
        self.last_line = line
        return line


def parse_csv(
    stream: BinaryIO, layout: CsvLayout, parse_row: Callable[[CsvRow], Iterable[ParsedItem]]
) -> Iterator[ParsedItem]:
    """Yield the items of `parse_row` for each row, or a rejection if it raises `RecordError`."""
    lines = _LineReader(stream)
    try:
        yield from _parse_rows(lines, _find_header(lines, layout), layout, parse_row)
    except UnicodeDecodeError as error:
        raise FileFormatError("the file is not UTF-8 text; save it as CSV in UTF-8") from error
    except csv.Error as error:
        raise FileFormatError(
            f"the file is truncated or has invalid quoting at line {lines.line_number}: {error}"
        ) from error


def _find_header(lines: _LineReader, layout: CsvLayout) -> _Header:
    fewest_missing = list(layout.required_columns)
    dialects = [
        *(_Dialect(delimiter, is_quoted=False) for delimiter in layout.unquoted_delimiters),
        *(_Dialect(delimiter, is_quoted=True) for delimiter in layout.delimiters),
    ]
    for line in islice(lines, MAX_HEADER_LINE_NUMBER):
        for dialect in dialects:
            cells = next(_read_cells([line], dialect, is_strict=False), [])
            columns = [cell.strip().casefold() for cell in cells]
            missing = [name for name in layout.required_columns if name not in columns]
            if not missing:
                _check_unique_columns(columns, layout)
                return _Header(columns, dialect)
            fewest_missing = min(fewest_missing, missing, key=len)
    raise FileFormatError(
        f"no header row has the columns {', '.join(fewest_missing)} "
        f"(accepted delimiters: {', '.join(map(repr, layout.delimiters))})"
    )


def _check_unique_columns(columns: list[str], layout: CsvLayout) -> None:
    for name in layout.required_columns:
        if columns.count(name) > 1:
            raise FileFormatError(f"the header has the column {name} more than once")


def _read_cells(lines: Iterable[str], dialect: _Dialect, *, is_strict: bool) -> Iterator[list[str]]:
    return csv.reader(
        lines,
        delimiter=dialect.delimiter,
        quoting=csv.QUOTE_MINIMAL if dialect.is_quoted else csv.QUOTE_NONE,
        skipinitialspace=True,
        strict=is_strict,
    )


def _parse_rows(
    lines: _LineReader,
    header: _Header,
    layout: CsvLayout,
    parse_row: Callable[[CsvRow], Iterable[ParsedItem]],
) -> Iterator[ParsedItem]:
    has_rows = False
    for cells in _read_cells(lines, header.dialect, is_strict=True):
        if not any(map(str.strip, cells)):
            continue
        has_rows = True
        try:
            yield from list(parse_row(_build_row(cells, header.columns, layout)))
        except RecordError as error:
            is_cut_short = len(cells) < len(header.columns) or error.column == header.columns[-1]
            if is_cut_short and not lines.last_line.endswith(("\n", "\r")):
                raise FileFormatError(
                    f"the file is truncated in line {lines.line_number}: {error.reason}"
                ) from error
            yield Rejection.from_error(error, f"line {lines.line_number}")
    if not has_rows:
        raise FileFormatError("the file has a header but no rows")


def _build_row(cells: list[str], columns: list[str], layout: CsvLayout) -> CsvRow:
    if len(cells) > len(columns):
        if not any(cells[len(columns) :]):
            cells = cells[: len(columns)]
        elif layout.repair_row is not None:
            cells = layout.repair_row(cells)
    if len(cells) != len(columns):
        raise RecordError(f"row does not have the header's {len(columns)} cells", len(cells))
    return dict(zip(columns, cells, strict=True))

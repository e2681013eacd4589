"""Streams the rows of a UTF-8 CSV file, whatever its delimiter, line ends and header case."""

import csv
import io
import re
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from typing import BinaryIO, NamedTuple, cast

from wayfill.feeds.errors import FileFormatError, RecordError
from wayfill.feeds.records import MAX_VALUE_LENGTH, ParsedItem, Rejection

MAX_HEADER_LINE_NUMBER = 30
MAX_LINE_LENGTH = 1_000_000


class CsvRow(dict[str, str]):
    """Cells by case-folded column name."""

    __slots__ = ("number",)
    number: int
    """As a spreadsheet counts rows: a cell with line breaks does not start a new one."""


@dataclass(frozen=True)
class CsvLayout:
    required_columns: tuple[str, ...]
    """Case-folded names. The header is the first line that has them all."""
    delimiters: str = ",;\t|"
    unquoted_delimiters: str = ""
    """If a header without quotes has one of these, quotation marks in rows are literal text."""
    repair_row: Callable[[list[str]], list[str]] | None = None
    """Applied to rows with more cells than the header."""
    template_columns: tuple[str, ...] = ()
    """All columns of a file that people edit. Its header may have spaces for underscores, and its
    rows may omit empty cells at their end."""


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
    """Yield the items of `parse_row` for each row, or a rejection per `RecordError` raised."""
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
            columns = [_normalize_column(cell, layout) for cell in cells]
            missing = [name for name in layout.required_columns if name not in columns]
            if not missing and _has_template_column(columns, layout):
                _check_columns(columns, layout)
                return _Header(columns, dialect)
            fewest_missing = min(fewest_missing, missing, key=len)
    raise FileFormatError(
        f"no header row has the columns {', '.join(fewest_missing or layout.template_columns)} "
        f"(accepted delimiters: {', '.join(map(repr, layout.delimiters))})"
    )


def _normalize_column(cell: str, layout: CsvLayout) -> str:
    name = cell.strip().casefold()
    for template_column in layout.template_columns:
        if re.sub(r"[\W_]", "", name) == template_column.replace("_", ""):
            return template_column
    return name


def _has_template_column(columns: list[str], layout: CsvLayout) -> bool:
    """Tells the header from a title if all of a template's columns are optional."""
    return not layout.template_columns or not set(columns).isdisjoint(layout.template_columns)


def _check_columns(columns: list[str], layout: CsvLayout) -> None:
    absent = [name for name in layout.template_columns if name not in columns]
    unknown = [name for name in columns if name and name not in layout.template_columns]
    # Otherwise a misspelt optional column would be dropped without notice.
    if absent and unknown:
        raise FileFormatError(
            f"the header has the unknown column {unknown[0][:MAX_VALUE_LENGTH]!r} and lacks "
            f"{', '.join(absent)}; rename or remove that column, or add the missing ones"
        )
    for name in (*layout.required_columns, *layout.template_columns):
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
    rows = _read_cells(lines, header.dialect, is_strict=True)
    for row_number, cells in enumerate(rows, start=lines.line_number + 1):
        if not any(map(str.strip, cells)):
            continue
        has_rows = True
        try:
            row = _build_row(cells, header.columns, layout)
            row.number = row_number
            yield from list(parse_row(row))
        except* RecordError as group:
            for error in cast("tuple[RecordError, ...]", group.exceptions):
                _check_truncation(error, cells, header.columns, lines, layout)
                yield Rejection.from_error(error, f"line {lines.line_number}", row_number)
    if not has_rows:
        raise FileFormatError("the file has a header but no rows")


def _check_truncation(
    error: RecordError, cells: list[str], columns: list[str], lines: _LineReader, layout: CsvLayout
) -> None:
    # In a file that people edit, an invalid last cell is more likely a typing error.
    is_last_cell_cut = error.column == columns[-1] and not layout.template_columns
    is_cut_short = len(cells) < len(columns) or is_last_cell_cut
    if is_cut_short and not lines.last_line.endswith(("\n", "\r")):
        raise FileFormatError(f"the file is truncated in line {lines.line_number}: {error.reason}")


def _build_row(cells: list[str], columns: list[str], layout: CsvLayout) -> CsvRow:
    if len(cells) > len(columns):
        if not any(cells[len(columns) :]):
            cells = cells[: len(columns)]
        elif layout.repair_row is not None:
            cells = layout.repair_row(cells)
    if layout.template_columns:
        cells = cells + [""] * (len(columns) - len(cells))
        # An unquoted decimal comma shifts a value into the empty columns that spreadsheets append.
        if len(cells) > len(columns) or (not columns[-1] and _has_unnamed_value(cells, columns)):
            raise RecordError(
                "row has a value after the header's last column; "
                "a cell that contains the delimiter needs quotation marks"
            )
    if len(cells) != len(columns):
        raise RecordError(f"row does not have the header's {len(columns)} cells", len(cells))
    return CsvRow(zip(columns, cells, strict=True))


def _has_unnamed_value(cells: list[str], columns: list[str]) -> bool:
    last_named_index = max(index for index, name in enumerate(columns) if name)
    return any(map(str.strip, cells[last_named_index + 1 :]))

"""Reads CSV files that people maintain in a spreadsheet, validating each row with a model."""

import re
import unicodedata
from collections.abc import Callable, Iterable, Iterator
from typing import BinaryIO

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import clean_text
from wayfill.feeds.readers.csv import MAX_LINE_LENGTH, CsvLayout, CsvRow, parse_csv
from wayfill.feeds.records import ParsedItem, Record

# The two ways to keep a spreadsheet from reading a cell as a number: ="007" and '007.
_TEXT_MARKER = re.compile(r"""="(.*)"|'([+0-9].*)""")
_FORMULA_ERROR = re.compile(r"#([A-Z/0]+[!?]|N/A|NV|#+)")
_INVISIBLE = re.compile(r"[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")


def parse_spreadsheet[RowT: BaseModel](
    streams: Iterator[BinaryIO],
    row_model: type[RowT],
    build_records: Callable[[RowT, int], Iterable[Record]],
) -> Iterator[ParsedItem]:
    """The fields of `row_model` are the columns, and an empty cell stands for a field's default.

    `build_records` takes a valid row and its number. Each invalid cell gives one rejection.
    """
    fields = row_model.model_fields
    layout = CsvLayout(
        required_columns=tuple(name for name, field in fields.items() if field.is_required()),
        template_columns=tuple(fields),
    )

    def parse_row(row: CsvRow) -> Iterable[Record]:
        cells = {name: text for name in fields if (text := _clean_cell(row.get(name, ""), name))}
        try:
            return build_records(row_model.model_validate(cells), row.number)
        except ValidationError as error:
            errors = [_convert_error(details, cells) for details in error.errors()]
            raise ExceptionGroup(f"row {row.number} is invalid", errors) from None

    for stream in streams:
        yield from parse_csv(stream, layout, parse_row)


def _clean_cell(cell: str, column: str) -> str | None:
    if not cell.isascii():
        cell = unicodedata.normalize("NFC", _INVISIBLE.sub("", cell))
    text = clean_text(cell, MAX_LINE_LENGTH)
    if text is None:
        return None
    if "\N{REPLACEMENT CHARACTER}" in text:
        raise RecordError(f"{column} has a character lost to a wrong encoding", text, column)
    if _FORMULA_ERROR.fullmatch(text):
        raise RecordError(f"{column} is a spreadsheet error value", text, column)
    marked = _TEXT_MARKER.fullmatch(text)
    return (marked[1] or marked[2]) if marked else text


def _convert_error(details: ErrorDetails, cells: dict[str, str]) -> RecordError:
    column = str(details["loc"][0]) if details["loc"] else None
    if details["type"] == "missing":
        predicate = "is empty"
    elif details["type"] == "value_error":
        predicate = str(details["ctx"]["error"])
    else:
        predicate = re.sub("^(Input|String) ", "", details["msg"])
    if column is None:
        return RecordError(predicate)
    return RecordError(f"{column} {predicate}", cells.get(column), column)

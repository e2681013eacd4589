"""Streams values out of a UTF-8 JSON document."""

import codecs
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import islice, pairwise
from typing import Any, BinaryIO

import ijson  # type: ignore[import-untyped]

from wayfill.feeds.errors import FileFormatError

type JsonObject = dict[str, Any]

MAX_OUTLINE_EVENTS = 100_000


@contextmanager
def _read_from_start(stream: BinaryIO) -> Iterator[None]:
    stream.seek(0)
    if stream.read(len(codecs.BOM_UTF8)) != codecs.BOM_UTF8:
        stream.seek(0)
    try:
        yield
    except (ijson.JSONError, UnicodeDecodeError) as error:
        cause = error.args[0]
        if isinstance(cause, bytes):
            cause = cause.decode(errors="replace")
        raise FileFormatError(
            f"the file is truncated or not UTF-8 JSON: {str(cause).splitlines()[0]}"
        ) from error


def read_json_values(stream: BinaryIO, prefix: str) -> Iterator[Any]:
    """Yield the values at an ijson `prefix`, such as "data.item", from the start of `stream`."""
    with _read_from_start(stream):
        yield from ijson.items(stream, prefix, use_float=True)


def read_json_outline(stream: BinaryIO) -> JsonObject | None:
    """Return the root object's members with arrays and objects left empty; None for another root.

    Only the first `MAX_OUTLINE_EVENTS` tokens are read, so members after a long one are missing.
    """
    outline: JsonObject = {}
    with _read_from_start(stream):
        events = islice(ijson.parse(stream, use_float=True), MAX_OUTLINE_EVENTS)
        if next(events)[1] != "start_map":
            return None
        for (prefix, event, key), (_, next_event, value) in pairwise(events):
            if (prefix, event) == ("", "map_key"):
                outline[key] = {"start_array": [], "start_map": {}}.get(next_event, value)
    return outline


def read_json_objects(stream: BinaryIO, prefix: str) -> Iterator[JsonObject]:
    """Like `read_json_values`, but refuses a file whose values at `prefix` are not objects."""
    for value in read_json_values(stream, prefix):
        if not isinstance(value, dict):
            raise FileFormatError(f"expected objects at {prefix!r}, found {type(value).__name__}")
        yield value

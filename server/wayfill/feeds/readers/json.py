"""Streams values out of a UTF-8 JSON document."""

import codecs
from collections.abc import Iterator
from typing import Any, BinaryIO

import ijson  # type: ignore[import-untyped]

from wayfill.feeds.errors import FileFormatError

type JsonObject = dict[str, Any]


def read_json_values(stream: BinaryIO, prefix: str) -> Iterator[Any]:
    """Yield the values at an ijson `prefix`, such as "data.item", from the start of `stream`."""
    stream.seek(0)
    if stream.read(len(codecs.BOM_UTF8)) != codecs.BOM_UTF8:
        stream.seek(0)
    try:
        yield from ijson.items(stream, prefix, use_float=True)
    except (ijson.JSONError, UnicodeDecodeError) as error:
        cause = error.args[0]
        if isinstance(cause, bytes):
            cause = cause.decode(errors="replace")
        raise FileFormatError(
            f"the file is truncated or not UTF-8 JSON: {str(cause).splitlines()[0]}"
        ) from error


def read_json_objects(stream: BinaryIO, prefix: str) -> Iterator[JsonObject]:
    """Like `read_json_values`, but refuses a file whose values at `prefix` are not objects."""
    for value in read_json_values(stream, prefix):
        if not isinstance(value, dict):
            raise FileFormatError(f"expected objects at {prefix!r}, found {type(value).__name__}")
        yield value

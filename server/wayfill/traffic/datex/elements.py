"""Reads DATEX II elements by local name, since versions and publishers differ in namespace."""

from datetime import datetime

from wayfill.feeds.fields import parse_iso_time
from wayfill.feeds.readers.xml import XmlElement

XSI_TYPE = "{http://www.w3.org/2001/XMLSchema-instance}type"


def find_elements(parent: XmlElement, *names: str) -> list[XmlElement]:
    """Return the descendants with one of the local `names`, in document order."""
    return list(parent.iterdescendants(*(f"{{*}}{name}" for name in names)))


def find_element(parent: XmlElement, *names: str) -> XmlElement | None:
    return next(parent.iterdescendants(*(f"{{*}}{name}" for name in names)), None)


def find_texts(parent: XmlElement, *names: str) -> list[str]:
    return [text for each in find_elements(parent, *names) if (text := (each.text or "").strip())]


def find_text(parent: XmlElement | None, *names: str) -> str | None:
    return None if parent is None else next(iter(find_texts(parent, *names)), None)


def find_time(parent: XmlElement | None, *names: str) -> datetime | None:
    text = find_text(parent, *names)
    return None if text is None else parse_iso_time(text, names[0])


def is_flag_set(parent: XmlElement | None, *names: str) -> bool:
    return parent is not None and not {"true", "1"}.isdisjoint(find_texts(parent, *names))


def get_type_name(element: XmlElement) -> str:
    return element.get(XSI_TYPE, "").rpartition(":")[2]

"""Streams DATEX II v2 and v3 publications: situations, site tables and measured data."""

from collections.abc import Iterator
from functools import partial
from typing import BinaryIO

from lxml import etree

from wayfill.feeds.errors import FileFormatError, RecordError
from wayfill.feeds.fields import clean_text, parse_iso_time
from wayfill.feeds.readers.xml import XmlElement, read_xml_elements
from wayfill.feeds.records import ParsedItem, parse_or_reject
from wayfill.traffic.datex.elements import find_texts, get_type_name
from wayfill.traffic.datex.measurements import parse_measurements, parse_site
from wayfill.traffic.datex.situations import PublicationHeader, parse_situation
from wayfill.traffic.records import PublicationKind, PublicationRecord

MAX_PUBLISHER_LENGTH = 32
ROOT_NAMES = ("Envelope", "d2LogicalModel", "messageContainer", "payload")
PUBLICATION_KINDS = {
    "SituationPublication": PublicationKind.INCIDENTS,
    "MeasurementSiteTablePublication": PublicationKind.SITES,
    "MeasuredDataPublication": PublicationKind.READINGS,
}
RECORD_PARSERS = {
    "situation": (PublicationKind.INCIDENTS, parse_situation),
    "measurementSiteRecord": (PublicationKind.SITES, parse_site),
    "measurementSite": (PublicationKind.SITES, parse_site),
    "siteMeasurements": (PublicationKind.READINGS, parse_measurements),
}
ELEMENT_NAMES = ("publicationTime", "publicationCreator", *RECORD_PARSERS)


def parse_datex(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    for stream in streams:
        yield from _parse_document(stream)


def _parse_document(stream: BinaryIO) -> Iterator[ParsedItem]:
    header = PublicationHeader()
    kinds: set[PublicationKind] = set()
    for element in read_xml_elements(stream, ROOT_NAMES, ELEMENT_NAMES):
        name = etree.QName(element).localname
        if name in RECORD_PARSERS:
            kind, parse = RECORD_PARSERS[name]
            kinds.add(kind)
            locator = f"line {element.sourceline}, {name} {element.get('id', '')}".strip()
            yield from parse_or_reject(partial(parse, header=header), element, locator)
            continue
        _update_header(header, element)
        # A publication without records is a valid snapshot, and only its type tells of what.
        type_name = get_type_name(next(element.iterancestors()))
        if type_name in PUBLICATION_KINDS:
            kinds.add(PUBLICATION_KINDS[type_name])
    if not kinds:
        raise FileFormatError(f"expected a DATEX II {' or '.join(PUBLICATION_KINDS)}")
    yield from (PublicationRecord(kind, header.publisher) for kind in kinds)


def _update_header(header: PublicationHeader, element: XmlElement) -> None:
    if etree.QName(element).localname == "publicationCreator":
        names = find_texts(element, "country", "nationalIdentifier")
        header.publisher = clean_text("-".join(names), MAX_PUBLISHER_LENGTH) or ""
        return
    try:
        header.published_at = parse_iso_time(element.text or "", "publicationTime")
    except RecordError as error:
        raise FileFormatError(error.reason) from error

"""Streams elements out of an XML document, without DTDs, entities or network access."""

from collections.abc import Collection, Iterator
from typing import BinaryIO

from lxml import etree

from wayfill.feeds.errors import FileFormatError

type XmlElement = etree._Element


def read_xml_elements(
    stream: BinaryIO, root_names: Collection[str], element_names: Collection[str]
) -> Iterator[XmlElement]:
    """Yield each element with one of the local names `element_names`, in any namespace.

    An element and its preceding siblings are freed when the next one is requested, so the
    named elements must not contain each other.
    """
    try:
        _check_root(stream, root_names)
        stream.seek(0)
        for _, element in etree.iterparse(
            stream,
            tag=[f"{{*}}{name}" for name in element_names],
            resolve_entities=False,
            no_network=True,
            remove_comments=True,
        ):
            yield element
            element.clear()
            parent = element.getparent()
            while parent is not None and element.getprevious() is not None:
                del parent[0]
    except etree.XMLSyntaxError as error:
        raise FileFormatError(f"the file is truncated or not XML: {error.msg}") from error


def _check_root(stream: BinaryIO, root_names: Collection[str]) -> None:
    stream.seek(0)
    _, root = next(
        etree.iterparse(stream, events=("start",), resolve_entities=False, no_network=True)
    )
    if root.getroottree().docinfo.doctype:
        raise FileFormatError("XML with a DOCTYPE declaration is not accepted")
    root_name = etree.QName(root).localname
    if root_name not in root_names:
        raise FileFormatError(
            f"the XML root element is <{root_name}>; expected <{'> or <'.join(root_names)}>"
        )

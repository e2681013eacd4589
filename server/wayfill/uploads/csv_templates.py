"""The CSV templates, each a header and example rows."""

from pathlib import Path

from wayfill.uploads.enums import UploadKind


def get_template_path(kind: UploadKind) -> Path:
    """The files start with a BOM, without which Excel does not read them as UTF-8."""
    return Path(__file__).with_name("templates") / f"{kind}.csv"

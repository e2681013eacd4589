"""Keyset pagination of lists around a position."""

from base64 import urlsafe_b64decode, urlsafe_b64encode

from pydantic import BaseModel, Field

from wayfill.errors import InvalidParameterError
from wayfill.schemas import ApiModel, Position

MAX_PAGE_SIZE = 200
MAX_RADIUS_KM = 200


class NearbyQuery(Position):
    """The query parameters that all lists share. Each domain adds its filters in a subclass."""

    radius_km: float = Field(default=25, gt=0, le=MAX_RADIUS_KM)
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = Field(default=None, max_length=1000)


class Page[ItemT](ApiModel):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: BaseModel) -> str:
    """Encode the sort key of a page's last item as an opaque string."""
    return urlsafe_b64encode(sort_key.model_dump_json().encode()).decode()


def decode_cursor[SortKeyT: BaseModel](cursor: str, sort_key_class: type[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_class.model_validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidParameterError("cursor", "expected the nextCursor of a page") from None

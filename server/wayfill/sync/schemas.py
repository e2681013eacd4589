from abc import abstractmethod
from datetime import datetime
from typing import Annotated, Literal

from pydantic import (
    AwareDatetime,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from wayfill.errors import ErrorResponse, InvalidParameterError
from wayfill.routing.schemas.request import RouteRequest
from wayfill.schemas import ApiModel, Latitude, Longitude, RequiredShortText, ShortText

MAX_UPLOAD_SIZE = 100


class Tombstone(ApiModel):
    """What remains of a deleted record: enough to reject an older upload of it."""

    key: str = Field(description="`<targetType>:<targetId>` or `ROUTE:<id>`")
    updated_at: AwareDatetime
    deleted: Literal[True]

    def get_key(self) -> str:
        return self.key


class SyncedRecord(ApiModel):
    id: RequiredShortText
    updated_at: AwareDatetime
    deleted: bool = False

    @abstractmethod
    def get_key(self) -> str:
        """Return what identifies the record within one user's collection."""


class Favourite(SyncedRecord):
    """A starred place. Its target identifies it, so two ids for one target are one favourite."""

    target_type: Literal["FUEL", "CHARGER", "CAMPSITE", "CLUB_SITE", "ADDRESS"]
    target_id: RequiredShortText
    label: RequiredShortText
    address: ShortText | None = None
    lat: Latitude
    lng: Longitude

    def get_key(self) -> str:
        return f"{self.target_type}:{self.target_id}"


class SavedRoute(SyncedRecord):
    name: RequiredShortText
    request: RouteRequest
    created_at: AwareDatetime
    source: Literal["APP", "WEB"]

    def get_key(self) -> str:
        return f"ROUTE:{self.id}"


def capture_validation_error(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Return the error in place of an invalid item, so that it does not fail the other items."""
    try:
        return validate(value)
    except ValidationError as error:
        detail = error.errors()[0]
        parameter = ".".join(map(str, detail["loc"])) or "items"
        return InvalidParameterError(parameter, detail["msg"]).body


class Upload[RecordT](ApiModel):
    items: list[Annotated[RecordT, WrapValidator(capture_validation_error)]] = Field(
        max_length=MAX_UPLOAD_SIZE
    )


class UploadResult[RecordT](ApiModel):
    item: RecordT | Tombstone | None = Field(description="The version that the server now holds")
    error: ErrorResponse | None = Field(description="Why the item was rejected")


class UploadResponse[RecordT](ApiModel):
    results: list[UploadResult[RecordT]] = Field(description="One per item, in the same order")


class ChangePage[RecordT](ApiModel):
    items: list[RecordT | Tombstone]
    next_cursor: str = Field(description="Send it with the next pull, also after the last page")
    has_more: bool
    server_time: datetime

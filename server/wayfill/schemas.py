"""Building blocks of every request and response schema."""

from typing import Annotated, Literal, Self

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, model_validator
from pydantic.alias_generators import to_camel

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
Language = Literal["en", "de", "fr", "es", "pt", "it"]

# PostgreSQL's text type cannot store NUL characters.
NO_NUL_PATTERN = r"^[^\x00]*$"
ShortText = Annotated[str, StringConstraints(max_length=200, pattern=NO_NUL_PATTERN)]
RequiredShortText = Annotated[ShortText, StringConstraints(min_length=1)]


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON names."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class BoundingBox(ApiModel):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.west > self.east or self.south > self.north:
            raise ValueError("west must not exceed east, and south must not exceed north")
        return self

    def contains_position(self, lat: float, lng: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lng <= self.east

"""The feeds that the operator configures in the FEEDS environment variable."""

import json
from datetime import timedelta
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, SecretStr, field_validator
from pydantic_settings import NoDecode

from wayfill.feeds.registry import FORMATS
from wayfill.feeds.sources import SOURCE_NAME_PATTERN
from wayfill.settings import DatabaseSettings


class Feed(BaseModel):
    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)

    name: str = Field(pattern=SOURCE_NAME_PATTERN)
    """Also the name of the source that the feed writes."""
    format: str
    urls: list[SecretStr] = Field(min_length=1)
    headers: dict[str, SecretStr] = {}
    interval_seconds: int = Field(ge=30)
    timeout_seconds: int = Field(default=600, gt=0)
    attribution: str | None = None

    @property
    def interval(self) -> timedelta:
        return timedelta(seconds=self.interval_seconds)

    @field_validator("format")
    @classmethod
    def check_format(cls, format_name: str) -> str:
        known_names = [feed_format.name for feed_format in FORMATS]
        if format_name not in known_names:
            raise ValueError(f"expected one of {', '.join(known_names)}")
        return format_name


class FeedSettings(DatabaseSettings):
    feeds: Annotated[list[Feed], NoDecode] = Field(default=[])

    @field_validator("feeds", mode="before")
    @classmethod
    def decode_feeds(cls, value: object) -> object:
        """Decode here, so that invalid JSON is reported like any other invalid setting."""
        return json.loads(value) if isinstance(value, str) else value

    @field_validator("feeds")
    @classmethod
    def check_unique_names(cls, feeds: list[Feed]) -> list[Feed]:
        if len({feed.name for feed in feeds}) < len(feeds):
            raise ValueError("each feed needs its own name")
        return feeds

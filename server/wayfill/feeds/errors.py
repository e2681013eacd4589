"""Errors of an import. Their messages are shown to operators and contain no credentials."""


class FeedError(Exception):
    """The import is refused as a whole and changes nothing."""


class FileFormatError(FeedError):
    """The file being read is empty, truncated, too large or of another format."""


class TransientFeedError(FeedError):
    """The download failed in a way that a retry may fix."""


class SourceBusyError(FeedError):
    """Another import of the same source is running."""


class RecordError(ValueError):
    """One record is invalid. `reason` is free of values, so that rejections can be counted."""

    def __init__(self, reason: str, value: object = None, column: str | None = None) -> None:
        super().__init__(reason)
        self.reason = reason
        self.value = value
        self.column = column

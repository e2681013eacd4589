from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import ConfigDict, Field

from wayfill.schemas import ApiModel
from wayfill.uploads.enums import UploadKind, UploadStatus

MAX_UPLOAD_BYTES = 32 * 1024**2


class UploadOptions(ApiModel):
    dry_run: bool = Field(default=False, description="Report the result and change nothing")
    replace: bool = Field(default=False, description="Delete the stored rows that the file lacks")


class UploadQuery(UploadOptions):
    # A misspelt dryRun must not apply the file.
    model_config = ConfigDict(extra="forbid", validate_by_name=False)


class UploadError(ApiModel):
    row: int | None = Field(description="As a spreadsheet numbers it; null for the whole file")
    column: str | None
    value: str | None
    message: str


class UploadResult(ApiModel):
    imported_counts: dict[str, int] = Field(default={})
    deleted_counts: dict[str, int] = Field(default={})
    error_count: int = 0
    errors: list[UploadError] = Field(default=[], description="At most 100 of `errorCount`")

    @classmethod
    def from_file_error(cls, message: str) -> Self:
        error = UploadError(row=None, column=None, value=None, message=message)
        return cls(error_count=1, errors=[error])


class UploadJob(ApiModel):
    id: UUID
    kind: UploadKind
    file_name: str
    dry_run: bool
    replace: bool
    uploaded_by: str
    status: UploadStatus
    result: UploadResult | None = Field(description="Null until the job has finished")
    created_at: datetime
    finished_at: datetime | None


class UploadJobList(ApiModel):
    items: list[UploadJob]

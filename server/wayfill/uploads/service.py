"""Queues upload jobs and reads their status."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.uploads.enums import UploadKind, UploadStatus
from wayfill.uploads.models import UploadRow
from wayfill.uploads.schemas import UploadJob, UploadOptions

MAX_LISTED_JOBS = 100

_JOB_COLUMNS = [UploadRow.__table__.c[name] for name in UploadJob.model_fields]


async def queue_upload(
    connection: AsyncConnection,
    kind: UploadKind,
    options: UploadOptions,
    *,
    file_name: str,
    content: bytes,
    uploaded_by: str,
    now: datetime,
) -> UploadJob:
    """The stored row is all that the worker needs, so no broker is involved."""
    result = await connection.execute(
        insert(UploadRow)
        .values(
            id=uuid4(),
            kind=kind,
            file_name=file_name,
            content=content,
            uploaded_by=uploaded_by,
            status=UploadStatus.QUEUED,
            created_at=now,
            **options.model_dump(),
        )
        .returning(*_JOB_COLUMNS)
    )
    return UploadJob.model_validate(result.mappings().one())


async def find_job(connection: AsyncConnection, job_id: UUID) -> UploadJob | None:
    result = await connection.execute(select(*_JOB_COLUMNS).where(UploadRow.id == job_id))
    row = result.mappings().one_or_none()
    return None if row is None else UploadJob.model_validate(row)


async def list_recent_jobs(connection: AsyncConnection) -> list[UploadJob]:
    result = await connection.execute(
        select(*_JOB_COLUMNS).order_by(UploadRow.sequence_number.desc()).limit(MAX_LISTED_JOBS)
    )
    return [UploadJob.model_validate(row) for row in result.mappings()]

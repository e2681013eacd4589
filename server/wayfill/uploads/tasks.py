"""The worker's side of uploads.

The queue is the `uploads` table, which beat has a worker poll. A lost message therefore loses no
job. A job's data and result commit together, so a job whose worker died runs again.
"""

from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from celery import Celery
from sqlalchemy import Connection, Engine, delete, func, select, update

from wayfill.clock import Clock
from wayfill.feeds.errors import SourceBusyError
from wayfill.uploads.applying import apply_upload
from wayfill.uploads.enums import UploadKind, UploadStatus
from wayfill.uploads.models import UploadRow
from wayfill.uploads.schemas import UploadOptions, UploadResult

POLL_INTERVAL_SECONDS = 2
POLL_EXPIRY_SECONDS = 600
MAX_ATTEMPTS = 5
JOB_RETENTION = timedelta(days=30)
QUEUE_LOCK_KEY = func.hashtextextended("upload-queue", 0)


def add_upload_tasks(app: Celery, engine: Engine, clock: Clock) -> None:
    @app.task(name="uploads.process", shared=False)
    def process_uploads() -> None:
        process_queue(engine, clock)

    app.add_periodic_task(POLL_INTERVAL_SECONDS, process_uploads.s(), expires=POLL_EXPIRY_SECONDS)


def process_queue(engine: Engine, clock: Clock) -> None:
    """Run the unfinished jobs in the order of their upload, unless another worker is doing so."""
    with engine.connect() as connection:
        # PostgreSQL releases a session lock when its holder dies.
        with connection.begin():
            if not connection.scalar(select(func.pg_try_advisory_lock(QUEUE_LOCK_KEY))):
                return
        try:
            with suppress(SourceBusyError):
                while job_id := _start_next_job(connection):
                    _run_job(connection, job_id, clock)
        finally:
            with connection.begin():
                connection.execute(select(func.pg_advisory_unlock(QUEUE_LOCK_KEY)))


def _start_next_job(connection: Connection) -> UUID | None:
    """Commit the attempt first, so that a file that kills its worker cannot block the queue."""
    next_id = (
        select(UploadRow.id)
        .where(UploadRow.finished_at.is_(None))
        .order_by(UploadRow.sequence_number)
        .limit(1)
        .scalar_subquery()
    )
    with connection.begin():
        return connection.scalar(
            update(UploadRow)
            .where(UploadRow.id == next_id)
            .values(status=UploadStatus.RUNNING, attempt_count=UploadRow.attempt_count + 1)
            .returning(UploadRow.id)
        )


def _run_job(connection: Connection, job_id: UUID, clock: Clock) -> None:
    update_job = update(UploadRow).where(UploadRow.id == job_id)
    try:
        with connection.begin():
            result = _apply_job(connection, job_id, clock())
            connection.execute(
                update_job.values(
                    status=UploadStatus.FAILED if result.error_count else UploadStatus.SUCCEEDED,
                    result=result.model_dump(),
                    content=None,
                    finished_at=clock(),
                )
            )
    except SourceBusyError:
        with connection.begin():
            connection.execute(
                update_job.values(
                    status=UploadStatus.QUEUED, attempt_count=UploadRow.attempt_count - 1
                )
            )
        raise


def _apply_job(connection: Connection, job_id: UUID, now: datetime) -> UploadResult:
    job = connection.execute(select(UploadRow).where(UploadRow.id == job_id)).one()
    if job.attempt_count > MAX_ATTEMPTS:
        return UploadResult.from_file_error(
            f"the import was interrupted {MAX_ATTEMPTS} times; the worker's log has the cause"
        )
    options = UploadOptions(dry_run=job.dry_run, replace=job.replace)
    with TemporaryDirectory(prefix="wayfill-upload-") as directory:
        path = Path(directory) / f"{job.kind}.csv"
        path.write_bytes(job.content)
        return apply_upload(connection, UploadKind(job.kind), path, options, now)


def delete_old_jobs(connection: Connection, now: datetime) -> None:
    connection.execute(delete(UploadRow).where(UploadRow.finished_at < now - JOB_RETENTION))

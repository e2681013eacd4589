from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import DBAPIError

from tests.support.uploads import MEMBER_HEADER, MEMBER_LIST, post_upload, read_rows
from wayfill.uploads import tasks
from wayfill.uploads.applying import apply_upload
from wayfill.uploads.enums import UploadKind
from wayfill.uploads.models import UploadRow
from wayfill.uploads.schemas import UploadOptions


def read_jobs(engine):
    with engine.connect() as connection:
        return connection.execute(select(UploadRow).order_by(UploadRow.sequence_number)).all()


@pytest.fixture
def interrupt_worker(engine, clock, monkeypatch):
    """Runs a worker that loses its connection after the import and before the commit."""

    def apply_and_disconnect(connection, *arguments):
        apply_upload(connection, *arguments)
        connection.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    def run_worker():
        with monkeypatch.context() as patch, pytest.raises(DBAPIError):  # noqa: PT012
            patch.setattr(tasks, "apply_upload", apply_and_disconnect)
            tasks.process_queue(engine, clock)
        # The terminated backend holds its lock until it has exited.
        with engine.begin() as connection:
            connection.execute(select(func.pg_advisory_xact_lock(tasks.QUEUE_LOCK_KEY)))

    return run_worker


def test_an_interrupted_job_runs_again(admin_client, engine, clock, interrupt_worker):
    post_upload(admin_client)
    interrupt_worker()
    assert read_rows(engine, "members") == []

    tasks.process_queue(engine, clock)

    assert [job.status for job in read_jobs(engine)] == ["SUCCEEDED"]
    assert len(read_rows(engine, "members")) == 1


def test_a_job_that_always_crashes_frees_the_queue(admin_client, engine, clock, interrupt_worker):
    post_upload(admin_client)
    post_upload(admin_client)
    for _ in range(tasks.MAX_ATTEMPTS):
        interrupt_worker()
    tasks.process_queue(engine, clock)
    assert [job.status for job in read_jobs(engine)] == ["FAILED", "SUCCEEDED"]


def test_concurrent_workers_apply_each_job_once_and_in_order(admin_client, engine, clock):
    for name in "ABC":
        post_upload(admin_client, content=f"{MEMBER_HEADER}a@example.com,1,{name},2027-12-31\n")
    with ThreadPoolExecutor() as executor:
        list(executor.map(tasks.process_queue, [engine] * 3, [clock] * 3))
    assert [job.attempt_count for job in read_jobs(engine)] == [1, 1, 1]
    assert [row.holder_name for row in read_rows(engine, "members")] == ["C"]


def test_a_job_waits_for_an_import_of_its_kind(admin_client, engine, clock, tmp_path):
    post_upload(admin_client)
    path = tmp_path / "members.csv"
    path.write_text(MEMBER_LIST)
    with engine.begin() as connection:
        apply_upload(connection, UploadKind.MEMBERS, path, UploadOptions(), clock())
        tasks.process_queue(engine, clock)
    assert [(job.status, job.attempt_count) for job in read_jobs(engine)] == [("QUEUED", 0)]


def test_a_finished_job_keeps_no_file(admin_client, engine, clock):
    post_upload(admin_client)
    tasks.process_queue(engine, clock)
    assert [job.content for job in read_jobs(engine)] == [None]


def test_cleanup_deletes_only_finished_jobs(admin_client, engine, clock):
    post_upload(admin_client)
    tasks.process_queue(engine, clock)
    post_upload(admin_client)
    clock.advance(days=31)
    with engine.begin() as connection:
        tasks.delete_old_jobs(connection, clock())
    assert [job.status for job in read_jobs(engine)] == ["QUEUED"]

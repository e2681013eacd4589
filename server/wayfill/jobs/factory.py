"""Assembles the Celery application: the feeds, uploads and the periodic clean-up."""

from collections.abc import Callable
from datetime import datetime, timedelta

from celery import Celery
from celery.schedules import crontab
from pydantic import Field, SecretStr
from sqlalchemy import Connection

from wayfill.auth.cleanup import delete_expired_rows
from wayfill.clock import Clock, get_system_time
from wayfill.database import create_batch_engine
from wayfill.feeds.settings import FeedSettings
from wayfill.feeds.tasks import add_feed_tasks
from wayfill.fuel.history import delete_old_price_changes
from wayfill.rate_limits.service import delete_expired_counters
from wayfill.uploads.tasks import add_upload_tasks, delete_old_jobs

CLEANUP_STEPS: tuple[Callable[[Connection, datetime], None], ...] = (
    delete_expired_counters,
    delete_expired_rows,
    delete_old_jobs,
)
"""Run hourly, each in its own transaction."""


class JobSettings(FeedSettings):
    celery_broker_url: SecretStr
    price_history_days: int = Field(default=90, ge=1)


def create_celery_app(settings: JobSettings, clock: Clock = get_system_time) -> Celery:
    app = Celery("wayfill", broker=settings.celery_broker_url.get_secret_value())
    app.conf.update(
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        # A short task must not wait in the prefetch buffer of a process that runs a long import.
        worker_prefetch_multiplier=1,
    )
    # The engine connects on first use, which is after the worker has forked.
    engine = create_batch_engine(settings.database_url)
    add_feed_tasks(app, engine, settings.feeds, clock)
    add_upload_tasks(app, engine, clock)

    @app.task(name="cleanup.expired_rows", shared=False)
    def delete_expired_rows() -> None:
        for run_step in CLEANUP_STEPS:
            with engine.begin() as connection:
                run_step(connection, clock())

    @app.task(name="cleanup.price_history", shared=False)
    def trim_price_history() -> None:
        cutoff = clock() - timedelta(days=settings.price_history_days)
        with engine.begin() as connection:
            delete_old_price_changes(connection, cutoff)

    app.add_periodic_task(crontab(minute=17), delete_expired_rows.s())
    app.add_periodic_task(crontab(hour=2, minute=47), trim_price_history.s())
    return app

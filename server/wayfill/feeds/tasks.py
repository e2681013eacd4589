"""The Celery tasks that keep the configured feeds current."""

import logging
from collections.abc import Sequence

from celery import Celery
from sqlalchemy import Engine

from wayfill.clock import Clock
from wayfill.feeds.errors import TransientFeedError
from wayfill.feeds.schedule import claim_due_feeds, run_feed
from wayfill.feeds.settings import Feed

DISPATCH_INTERVAL_SECONDS = 10
MAX_RETRIES = 4
FIRST_RETRY_DELAY_SECONDS = 30
LOAD_TIME_LIMIT_SECONDS = 1800


def add_feed_tasks(app: Celery, engine: Engine, feeds: Sequence[Feed], clock: Clock) -> None:
    """Messages carry only a feed's name, so that credentials never reach the broker."""
    feeds_by_name = {feed.name: feed for feed in feeds}
    # httpx logs each request's URL at level INFO.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    logging.getLogger("httpcore").setLevel(logging.WARNING)

    @app.task(
        name="feeds.import",
        shared=False,
        autoretry_for=(TransientFeedError,),
        max_retries=MAX_RETRIES,
        retry_backoff=FIRST_RETRY_DELAY_SECONDS,
        retry_jitter=False,
    )
    def import_configured_feed(feed_name: str) -> None:
        run_feed(engine, feeds_by_name[feed_name], clock())

    # Beat would run a daily feed only a day after it started. So due times are in the database.
    @app.task(name="feeds.dispatch", shared=False)
    def dispatch_due_feeds() -> None:
        with engine.begin() as connection:
            due_feeds = claim_due_feeds(connection, feeds, clock())
        for feed in due_feeds:
            import_configured_feed.apply_async(
                (feed.name,),
                expires=feed.interval_seconds,
                soft_time_limit=feed.timeout_seconds * len(feed.urls) + LOAD_TIME_LIMIT_SECONDS,
            )

    if feeds:
        app.add_periodic_task(
            DISPATCH_INTERVAL_SECONDS, dispatch_due_feeds.s(), expires=DISPATCH_INTERVAL_SECONDS
        )

"""Decides which configured feeds are due, runs one, and records the outcome."""

import logging
import re
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Connection, Engine, select
from sqlalchemy.dialects.postgresql import insert

from wayfill.feeds.context import ImportOptions
from wayfill.feeds.download import Downloader, NotModifiedError
from wayfill.feeds.errors import FeedError, SourceBusyError
from wayfill.feeds.importer import import_feed
from wayfill.feeds.models import FeedState
from wayfill.feeds.settings import Feed

logger = logging.getLogger(__name__)

_DATE_PLACEHOLDER = re.compile(r"\{(today|yesterday):([^}]+)\}")


def claim_due_feeds(connection: Connection, feeds: Sequence[Feed], now: datetime) -> list[Feed]:
    """Return the feeds that are new or whose interval has passed, and mark them as dispatched."""
    return [feed for feed in feeds if _claim_if_due(connection, feed, now)]


def _claim_if_due(connection: Connection, feed: Feed, now: datetime) -> bool:
    claim = (
        insert(FeedState)
        .values(name=feed.name, dispatched_at=now)
        .on_conflict_do_update(
            index_elements=[FeedState.name],
            set_={"dispatched_at": now},
            where=FeedState.dispatched_at.is_(None)
            | (FeedState.dispatched_at <= now - feed.interval),
        )
        .returning(FeedState.name)
    )
    return connection.scalar(claim) is not None


def run_feed(engine: Engine, feed: Feed, now: datetime) -> None:
    """Import `feed` unless it is running already. A failure is recorded, then raised again."""
    try:
        with engine.begin() as connection:
            _import_if_modified(connection, feed, now)
    except SourceBusyError:
        logger.info("Feed %s is still running; skipped", feed.name)
    except Exception as error:
        # Only FeedError messages are known to be free of credentials.
        message = str(error) if isinstance(error, FeedError) else type(error).__name__
        with engine.begin() as connection:
            _save_state(connection, feed, failed_at=now, error=message)
        raise


def _import_if_modified(connection: Connection, feed: Feed, now: datetime) -> None:
    validators = connection.scalar(select(FeedState.validators).where(FeedState.name == feed.name))
    downloader = Downloader(
        headers={name: value.get_secret_value() for name, value in feed.headers.items()},
        total_timeout_seconds=feed.timeout_seconds,
        validators=validators or {},
    )
    urls = [expand_dates(url.get_secret_value(), now) for url in feed.urls]
    options = ImportOptions(now=now, source=feed.name, attribution=feed.attribution)
    try:
        report = import_feed(connection, feed.format, urls, options, downloader)
    except NotModifiedError:
        logger.info("Feed %s is not modified", feed.name)
    else:
        validators = downloader.validators
        logger.info(
            "Feed %s: %d records imported, %d rejected",
            feed.name,
            report.imported_counts.total(),
            report.rejected_counts.total(),
        )
    _save_state(
        connection, feed, succeeded_at=now, failed_at=None, error=None, validators=validators
    )


def expand_dates(url: str, now: datetime) -> str:
    """Replace `{today:FORMAT}` and `{yesterday:FORMAT}`, for feeds with one file per day."""
    days = {"today": now, "yesterday": now - timedelta(days=1)}
    return _DATE_PLACEHOLDER.sub(lambda match: days[match[1]].strftime(match[2]), url)


def _save_state(connection: Connection, feed: Feed, **values: object) -> None:
    connection.execute(
        insert(FeedState)
        .values(name=feed.name, **values)
        .on_conflict_do_update(index_elements=[FeedState.name], set_=values)
    )

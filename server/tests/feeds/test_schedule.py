import json
import logging

import pytest
from celery.signals import task_retry
from typer.testing import CliRunner

from tests.support.feed_server import Reply
from tests.support.fuel import build_row, format_price_list, read_stations
from wayfill.cli import cli
from wayfill.feeds.errors import FeedError
from wayfill.feeds.schedule import expand_dates, run_feed
from wayfill.feeds.settings import Feed, FeedSettings
from wayfill.jobs.factory import JobSettings, create_celery_app
from wayfill.settings import SettingsError, load_settings

SECRET = "s3cr3t"
PATH = f"/{SECRET}/feed?key={SECRET}"
PRICE_LIST = Reply(format_price_list(build_row("a")), headers=(("ETag", '"1"'),))


@pytest.fixture
def feed_config(feed_server):
    return {
        "name": "club",
        "format": "fuel-csv",
        "urls": [f"{feed_server.url}{PATH}"],
        "headers": {"Authorization": f"Token {SECRET}"},
        "interval_seconds": 600,
    }


@pytest.fixture
def celery_app(database_url, feed_config, clock):
    settings = JobSettings(
        database_url=database_url, celery_broker_url="memory://", feeds=[feed_config]
    )
    app = create_celery_app(settings, clock)
    app.conf.task_always_eager = True
    return app


@pytest.fixture
def get_status(database_url, feed_config):
    environment = {"DATABASE_URL": database_url, "FEEDS": json.dumps([feed_config])}
    return lambda: CliRunner().invoke(cli, ["feeds", "status"], env=environment)


def dispatch_feeds(celery_app):
    celery_app.tasks["feeds.dispatch"].apply().get(disable_sync_subtasks=False)


def test_a_feed_runs_at_once_and_then_after_each_interval(celery_app, feed_server, clock, engine):
    feed_server.serve(PATH, PRICE_LIST)
    request_counts = []
    for seconds in (0, 599, 1):
        clock.advance(seconds=seconds)
        dispatch_feeds(celery_app)
        request_counts.append(len(feed_server.requests))

    assert request_counts == [1, 1, 2]
    assert read_stations(engine).keys() == {"club:a"}
    _, headers = feed_server.requests[-1]
    assert (headers["Authorization"], headers["If-None-Match"]) == (f"Token {SECRET}", '"1"')


def test_every_task_in_the_beat_schedule_runs(celery_app, feed_server):
    feed_server.serve(PATH, PRICE_LIST)
    celery_app.finalize()
    task_names = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]
    assert {name: celery_app.tasks[name].apply().state for name in task_names} == {
        "feeds.dispatch": "SUCCESS",
        "uploads.process": "SUCCESS",
        "cleanup.expired_rows": "SUCCESS",
        "cleanup.price_history": "SUCCESS",
    }


def test_a_transient_failure_is_retried_with_back_off(celery_app, feed_server, engine):
    feed_server.serve(PATH, Reply(status=503), Reply(status=503), PRICE_LIST)
    delays = []

    def record_delay(reason, **_):
        delays.append(reason.when)

    task_retry.connect(record_delay)
    dispatch_feeds(celery_app)
    task_retry.disconnect(record_delay)

    assert delays == [30, 60]
    assert read_stations(engine).keys() == {"club:a"}


def test_a_refusal_is_not_retried(celery_app, feed_server):
    feed_server.serve(PATH, Reply(status=401))
    dispatch_feeds(celery_app)
    assert len(feed_server.requests) == 1


def test_credentials_reach_neither_logs_nor_status(celery_app, feed_server, get_status, caplog):
    feed_server.serve(PATH, Reply(status=503), Reply("<html>"))
    with caplog.at_level(logging.DEBUG):
        dispatch_feeds(celery_app)
    output = caplog.text + get_status().output
    assert "no header row" in output
    assert SECRET not in output


def test_a_refused_download_is_requested_again(feed_server, feed_config, engine, clock):
    feed_server.serve(PATH, PRICE_LIST._replace(body="<html>"), PRICE_LIST)
    with pytest.raises(FeedError):
        run_feed(engine, Feed(**feed_config), clock())
    run_feed(engine, Feed(**feed_config), clock())
    assert read_stations(engine).keys() == {"club:a"}


def test_status_shows_the_last_success_counts_and_error(celery_app, feed_server, get_status, clock):
    feed_server.serve(PATH, PRICE_LIST, Reply(status=404), PRICE_LIST)
    assert "last success: never" in get_status().output
    results = []
    for _ in range(3):
        dispatch_feeds(celery_app)
        results.append(get_status())
        clock.advance(minutes=10)

    assert [result.exit_code for result in results] == [0, 1, 0]
    assert results[1].output.splitlines() == [
        "club (fuel-csv)",
        "  last success: 2027-01-12 10:00:00+00:00",
        "  imported: 1 fuel prices; 1 fuel stations",
        "  rejected: none",
        "  error at 2027-01-12 10:10:00+00:00: URL 1 (127.0.0.1): HTTP status 404",
    ]


def test_dates_in_a_url_are_expanded(clock):
    assert expand_dates("/{yesterday:%Y/%m-%d}.csv?{a}", clock()) == "/2027/01-11.csv?{a}"


@pytest.mark.parametrize("value", [f'[{{"urls": ["{SECRET}"', f'[{{"urls": ["{SECRET}"]}}]'])
def test_invalid_feed_settings_name_the_variable_but_not_its_value(monkeypatch, value):
    monkeypatch.setenv("FEEDS", value)
    with pytest.raises(SettingsError, match="FEEDS") as failure:
        load_settings(FeedSettings)
    assert SECRET not in str(failure.value)

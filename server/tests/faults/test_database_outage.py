from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest
from anyio.from_thread import start_blocking_portal
from sqlalchemy import make_url

from dev.processes import LOOPBACK_HOST
from tests.support.accounts import build_favourite, pull_changes, sign_in
from tests.support.live import wait_until
from tests.support.tcp_proxy import TcpProxy

WRITER_COUNT = 4
MAX_WRITES_PER_WRITER = 140


class InterruptibleDatabase:
    def __init__(self, database_url, portal):
        url = make_url(database_url)
        self._portal = portal
        self._proxy = TcpProxy(url.host, url.port or 5432)
        self.url = url.set(host=LOOPBACK_HOST, port=self._proxy.port).render_as_string(False)

    def start(self):
        self._portal.call(self._proxy.start)

    def stop(self):
        self._portal.call(self._proxy.stop)


@pytest.fixture
def database(database_url):
    with start_blocking_portal() as portal:
        database = InterruptibleDatabase(database_url, portal)
        database.start()
        yield database
        database.stop()


@pytest.fixture
def api(database, start_mail_client):
    return start_mail_client(database_url=database.url)


@contextmanager
def run_writers(api, headers):
    """Upload favourites from several threads. Yields the response status by target id."""
    statuses = {}
    is_done = Event()

    def upload_until_done(writer_index):
        for write_index in range(MAX_WRITES_PER_WRITER):
            target_id = f"{writer_index}-{write_index}"
            body = {"items": [build_favourite(id=target_id, targetId=target_id)]}
            statuses[target_id] = api.put("/favourites", headers=headers, json=body).status_code
            if is_done.wait(0 if statuses[target_id] == 200 else 0.2):
                return

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = executor.map(upload_until_done, range(WRITER_COUNT))
        try:
            yield statuses
        finally:
            is_done.set()
        list(writers)


def wait_for_more(statuses, status):
    expected_count = list(statuses.values()).count(status) + WRITER_COUNT
    wait_until(lambda: list(statuses.values()).count(status) >= expected_count)


def test_no_acknowledged_write_is_lost_in_an_outage(api, database, mailbox):
    headers = sign_in(api, mailbox)
    with run_writers(api, headers) as statuses:
        wait_for_more(statuses, 200)
        database.stop()
        wait_for_more(statuses, 503)
        database.start()
        wait_for_more(statuses, 200)

    stored_ids = {item["targetId"] for item in pull_changes(api, headers)["items"]}
    assert set(statuses.values()) == {200, 503}
    assert stored_ids >= {target_id for target_id, status in statuses.items() if status == 200}


def test_endpoints_without_data_answer_during_an_outage(api, database):
    database.stop()

    assert api.get("/health").status_code == 200
    assert api.get("/basemap/style").status_code == 200

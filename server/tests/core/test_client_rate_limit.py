from wayfill.rate_limits.client_limit import BATCH_SIZE

PATH = "/basemap/style"
LIMIT = 2 * BATCH_SIZE


def send_requests(client, request_count, path=PATH):
    return [client.get(path).status_code for _ in range(request_count)]


def test_requests_up_to_the_limit_succeed(start_client):
    assert set(send_requests(start_client(requests_per_minute=LIMIT), LIMIT)) == {200}


def test_every_request_is_refused_from_one_batch_past_the_limit(start_client):
    client = start_client(requests_per_minute=LIMIT)
    send_requests(client, LIMIT + BATCH_SIZE)

    assert send_requests(client, 3) == [429, 429, 429]


def test_api_instances_share_the_count(start_client):
    send_requests(start_client(requests_per_minute=LIMIT), LIMIT)

    assert send_requests(start_client(requests_per_minute=LIMIT), BATCH_SIZE)[-1] == 429


def test_limit_resets_after_a_minute(start_client, clock):
    client = start_client(requests_per_minute=LIMIT)
    send_requests(client, LIMIT + BATCH_SIZE)
    clock.advance(minutes=1)

    assert set(send_requests(client, LIMIT)) == {200}


def test_health_checks_are_not_limited(start_client):
    assert set(send_requests(start_client(requests_per_minute=1), LIMIT, "/health")) == {200}

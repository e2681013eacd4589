import pytest
from fastapi import FastAPI, Request
from fastapi.testclient import TestClient

from wayfill.body_limit import DEFAULT_MAX_BODY_BYTES, BodyLimitMiddleware
from wayfill.errors import add_error_handlers


@pytest.fixture
def echo_client():
    app = FastAPI()
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_prefix={"/small": 10})

    @app.post("/{name}")
    async def count_bytes(request: Request):
        return len(await request.body())

    return TestClient(app)


def test_body_at_the_limit_is_accepted(echo_client):
    response = echo_client.post("/any", content=bytes(DEFAULT_MAX_BODY_BYTES))

    assert response.json() == DEFAULT_MAX_BODY_BYTES


def test_body_past_the_limit_is_refused(echo_client):
    response = echo_client.post("/any", content=bytes(DEFAULT_MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "BODY_TOO_LARGE")


def test_chunked_body_is_counted_against_the_limit_of_its_path(echo_client):
    assert echo_client.post("/small", content=iter([bytes(6), bytes(6)])).status_code == 413

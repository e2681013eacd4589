"""Sends generated requests, valid and invalid, to every operation on the demo region."""

from contextlib import ExitStack
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.database import get_database_url
from dev.demo.landmarks import DEFAULT_POSITION
from dev.stack.databases import copy_template_database, run_steps
from dev.stack.regions import select_region
from tests.support.accounts import run_smtp_server, sign_in
from tests.support.api_client import create_test_client
from wayfill.clock import get_system_time
from wayfill.openapi import build_openapi_document

schema = schemathesis.openapi.from_dict(build_openapi_document())


@pytest.fixture(scope="module")
def demo_api(demo_valhalla_url):
    region = select_region(None)
    with ExitStack() as stack:
        database_url = stack.enter_context(copy_template_database(get_database_url(), region))
        run_steps(database_url, region.startup_steps)
        mailbox = stack.enter_context(run_smtp_server())
        client = create_test_client(
            database_url,
            get_system_time,
            valhalla_url=demo_valhalla_url,
            sign_in_requests_per_client_per_hour=100_000,
            **mailbox.settings,
        )
        yield stack.enter_context(client), mailbox


@pytest.fixture
def session_headers(demo_api):
    return sign_in(*demo_api, email=f"{uuid4().hex}@example.com")


@schema.parametrize()
@settings(
    max_examples=10,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_matches_the_schema_and_is_no_500(case, demo_api, session_headers):
    client, _ = demo_api
    # Generated positions are almost never near the data, which would leave every list empty.
    if case.query and {"lat", "lng"} <= case.query.keys() and case.meta.generation.mode.is_positive:
        case.query["lat"], case.query["lng"] = DEFAULT_POSITION

    request = case.as_transport_kwargs(base_url=str(client.base_url), headers=session_headers)
    request.pop("cookies", None)
    if isinstance(request.get("data"), bytes | str):
        request["content"] = request.pop("data")
    response = client.request(**request)

    assert response.status_code != 500
    case.validate_response(response, checks=[response_schema_conformance])

import logging
from collections import Counter

import pytest
from sqlalchemy import select

from tests.support.accounts import EMAIL, map_concurrently, request_code, sign_in, verify_code
from wayfill.auth.models import SignInCodeRow


@pytest.fixture
def code(mail_client, mailbox):
    request_code(mail_client)
    return mailbox.get_latest_code()


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_code_yields_a_token_for_the_account(mail_client, code):
    token = verify_code(mail_client, code).json()["token"]

    account = mail_client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()

    assert (account["email"], account["displayName"]) == (EMAIL, "driver")


def test_address_ignores_case_and_surrounding_spaces(mail_client, mailbox, auth_headers):
    other_headers = sign_in(mail_client, mailbox, "  Driver@EXAMPLE.com ")

    first_account = mail_client.get("/account", headers=auth_headers).json()
    assert mail_client.get("/account", headers=other_headers).json() == first_account


@pytest.mark.parametrize(
    "email", ["", "driver", "a@example.com\r\nBcc: b@example.com", "\0@a.de", "=?utf-8?q?a?=@a.de"]
)
def test_invalid_address_is_rejected(mail_client, mailbox, email):
    response = request_code(mail_client, email)

    assert (response.status_code, response.json()["parameter"]) == (422, "email")
    assert mailbox.messages == []


def test_code_is_not_stored_in_plain_text(engine, code):
    with engine.connect() as connection:
        assert code.encode() not in connection.scalar(select(SignInCodeRow.code_hash))


@pytest.mark.parametrize(("age_s", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(mail_client, clock, code, age_s, expected_status):
    clock.advance(seconds=age_s)

    assert verify_code(mail_client, code).status_code == expected_status


def test_code_is_bound_to_its_address(mail_client, code):
    assert verify_code(mail_client, code, "other@example.com").status_code == 400


def test_code_works_once_under_concurrent_requests(mail_client, code):
    responses = map_concurrently(lambda _: verify_code(mail_client, code), range(5))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_locks_after_five_wrong_attempts(
    mail_client, code, wrong_code, wrong_count, expected_status
):
    for _ in range(wrong_count):
        verify_code(mail_client, wrong_code)

    assert verify_code(mail_client, code).status_code == expected_status


def test_concurrent_requests_share_five_attempts(mail_client, wrong_code):
    responses = map_concurrently(lambda _: verify_code(mail_client, wrong_code), range(20))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"CODE_INCORRECT": 5, "CODE_EXPIRED": 15}


def test_new_code_unlocks_the_address(mail_client, mailbox, wrong_code):
    for _ in range(5):
        verify_code(mail_client, wrong_code)

    request_code(mail_client)

    assert verify_code(mail_client, mailbox.get_latest_code()).status_code == 200


def test_address_limit_is_shared_by_api_instances(start_mail_client):
    clients = [start_mail_client(), start_mail_client()]

    statuses = [request_code(clients[index % 2]).status_code for index in range(6)]

    assert statuses == [204] * 5 + [429]


def test_client_limit_covers_different_addresses(start_mail_client):
    client = start_mail_client(sign_in_requests_per_client_per_hour=2)

    statuses = [request_code(client, f"user{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


@pytest.mark.usefixtures("auth_headers")
def test_response_does_not_reveal_an_existing_account(mail_client):
    existing, unknown = request_code(mail_client), request_code(mail_client, "new@example.com")

    assert (existing.status_code, existing.content) == (unknown.status_code, unknown.content)


def test_code_and_token_are_not_logged(mail_client, mailbox, caplog):
    caplog.set_level(logging.WARNING, logger="mail.log")
    caplog.set_level(logging.DEBUG)

    headers = sign_in(mail_client, mailbox)
    mail_client.get("/account", headers=headers)

    assert mailbox.get_latest_code() not in caplog.text
    assert headers["Authorization"].removeprefix("Bearer ") not in caplog.text

import pytest
from sqlalchemy import func, select

from dev.demo.members import load_members
from tests.support.accounts import (
    EMAIL,
    build_favourite,
    pull_changes,
    request_code,
    sign_in,
    upload_items,
)
from wayfill.auth.cleanup import delete_expired_rows
from wayfill.auth.models import SessionRow, SignInCodeRow
from wayfill.sync.models import SyncedRecordRow


def count_rows(engine, model):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_account_endpoints_require_a_token(client, headers):
    paths = ["/account", "/account/export", "/favourites", "/routes", "/member-card"]

    assert {client.get(path, headers=headers).status_code for path in paths} == {401}


def test_token_signed_with_another_key_is_rejected(start_client, auth_headers):
    client = start_client(secret_key="another-secret-key-" * 2)

    assert client.get("/account", headers=auth_headers).status_code == 401


def test_token_expires(mail_client, auth_headers, clock):
    clock.advance(days=365)

    assert mail_client.get("/account", headers=auth_headers).status_code == 401


def test_sign_out_revokes_only_that_token(mail_client, mailbox, auth_headers):
    other_device_headers = sign_in(mail_client, mailbox)

    mail_client.post("/auth/sign-out", headers=auth_headers)

    assert mail_client.get("/account", headers=auth_headers).status_code == 401
    assert mail_client.get("/account", headers=other_device_headers).status_code == 200


def test_export_holds_the_account_and_its_records(mail_client, auth_headers):
    upload_items(mail_client, auth_headers, build_favourite())

    export = mail_client.get("/account/export", headers=auth_headers).json()

    assert (export["user"]["email"], export["favourites"]) == (EMAIL, [build_favourite()])


def test_deletion_removes_sessions_and_records(mail_client, mailbox, auth_headers, engine):
    upload_items(mail_client, auth_headers, build_favourite())

    mail_client.delete("/account", headers=auth_headers)

    assert (count_rows(engine, SessionRow), count_rows(engine, SyncedRecordRow)) == (0, 0)
    assert pull_changes(mail_client, sign_in(mail_client, mailbox))["items"] == []


@pytest.mark.usefixtures("auth_headers")
def test_cleanup_deletes_only_expired_rows(mail_client, engine, clock):
    request_code(mail_client)
    clock.advance(hours=1)

    with engine.begin() as connection:
        delete_expired_rows(connection, clock())

    assert (count_rows(engine, SignInCodeRow), count_rows(engine, SessionRow)) == (0, 1)


@pytest.mark.parametrize(
    ("email", "expected_valid_until"),
    [("Member@example.com", "2028-12-31"), ("expired@example.com", "2026-06-30")],
)
def test_member_card_follows_the_address(
    mail_client, mailbox, engine, clock, email, expected_valid_until
):
    with engine.begin() as connection:
        load_members(connection, clock())

    response = mail_client.get("/member-card", headers=sign_in(mail_client, mailbox, email))

    assert response.json()["validUntil"] == expected_valid_until


def test_account_without_membership_has_no_card(mail_client, auth_headers):
    response = mail_client.get("/member-card", headers=auth_headers)

    assert (response.status_code, response.json()["code"]) == (404, "NO_MEMBERSHIP")

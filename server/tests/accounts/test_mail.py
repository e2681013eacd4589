import ssl
import subprocess
from typing import get_args

import pytest
from aiosmtpd.smtp import AuthResult

from tests.support.accounts import EMAIL, request_code, run_smtp_server
from tests.support.api_client import CLOSED_PORT
from wayfill.schemas import Language


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    command = "openssl req -x509 -newkey ed25519 -nodes -subj /CN=test -addext"
    arguments = ["subjectAltName=IP:127.0.0.1", "-keyout", path, "-out", path]
    subprocess.run([*command.split(), *arguments], check=True, capture_output=True)
    return path


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


def test_each_language_has_its_own_mail(mail_client, mailbox):
    for language in get_args(Language):
        request_code(mail_client, f"{language}@example.com", language=language)

    assert [mail["Content-Language"] for mail in mailbox.messages] == list(get_args(Language))
    assert len({mail["Subject"] for mail in mailbox.messages}) == 6
    assert "läuft in 10 Minuten ab" in mailbox.messages[1].get_content()


def test_default_settings_use_starttls_and_credentials(
    start_client, tls_context, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"wayfill", b"smtp-secret"))

    options = {"authenticator": check_credentials, "auth_required": True, "require_starttls": True}
    with run_smtp_server(tls_context=tls_context, **options) as mailbox:
        del mailbox.settings["smtp_security"]
        credentials = {"smtp_username": "wayfill", "smtp_password": "smtp-secret"}
        request_code(start_client(**mailbox.settings, **credentials))

    assert mailbox.recipients == [EMAIL]


def test_default_settings_refuse_a_server_without_tls(start_client, mailbox):
    del mailbox.settings["smtp_security"]

    response = request_code(start_client(**mailbox.settings))

    assert (response.status_code, mailbox.messages) == (503, [])


def test_untrusted_certificate_is_refused(start_client, tls_context):
    with run_smtp_server(tls_context=tls_context) as mailbox:
        response = request_code(start_client(**mailbox.settings | {"smtp_security": "starttls"}))

    assert (response.status_code, mailbox.messages) == (503, [])


def test_implicit_tls_delivers_to_a_trusted_server(
    start_client, tls_context, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    with run_smtp_server(ssl_context=tls_context) as mailbox:
        request_code(start_client(**mailbox.settings | {"smtp_security": "tls"}))

    assert mailbox.recipients == [EMAIL]


def test_implicit_tls_refuses_an_untrusted_certificate(start_client, tls_context):
    with run_smtp_server(ssl_context=tls_context) as mailbox:
        response = request_code(start_client(**mailbox.settings | {"smtp_security": "tls"}))

    assert (response.status_code, mailbox.messages) == (503, [])


def test_unreachable_server_is_reported(start_mail_client):
    response = request_code(start_mail_client(smtp_port=CLOSED_PORT))

    assert (response.status_code, response.json()["code"]) == (503, "MAIL_UNAVAILABLE")

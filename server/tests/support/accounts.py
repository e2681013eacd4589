import re
import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

EMAIL = "driver@example.com"


class Mailbox:
    def __init__(self, port):
        self.settings = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}
        self.messages = []
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"

    def get_latest_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content())[0]


@contextmanager
def run_smtp_server(**options):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    mailbox = Mailbox(port)
    controller = Controller(mailbox, "127.0.0.1", port, ready_timeout=30, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/code", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, mailbox, email=EMAIL):
    """Return the request headers of a new session."""
    request_code(client, email).raise_for_status()
    token = verify_code(client, mailbox.get_latest_code(), email).json()["token"]
    return {"Authorization": f"Bearer {token}"}


def map_concurrently(function, arguments):
    with ThreadPoolExecutor(max_workers=10) as executor:
        return list(executor.map(function, arguments))


def build_favourite(**overrides):
    return {
        "id": "favourite-1",
        "targetType": "FUEL",
        "targetId": "station-1",
        "label": "Harbour station",
        "address": None,
        "lat": 47.5,
        "lng": 9.5,
        "updatedAt": "2027-01-12T09:00:00Z",
        "deleted": False,
    } | overrides


def upload_items(client, headers, *items, path="/favourites"):
    response = client.put(path, headers=headers, json={"items": items})
    return response.raise_for_status().json()["results"]


def pull_changes(client, headers, path="/favourites", **parameters):
    return client.get(path, headers=headers, params=parameters).raise_for_status().json()

from tests.support.accounts import build_favourite, upload_items
from tests.support.live import watch_area

ACCOUNT_CHANGED = {"type": "accountChanged"}


def authenticate(websocket, headers):
    """Send the token and wait for the message that confirms its processing."""
    token = headers["Authorization"].removeprefix("Bearer ")
    websocket.send_json({"type": "authenticate", "token": token})
    assert websocket.receive_json() == ACCOUNT_CHANGED


def get_subscribed_user_ids(client):
    return [subscription.user_id for subscription in client.app.state.live_hub.subscriptions]


def test_upload_notifies_a_device_on_another_instance(start_client, mail_client, auth_headers):
    with watch_area(start_client()) as websocket:
        authenticate(websocket, auth_headers)

        upload_items(mail_client, auth_headers, build_favourite())

        assert websocket.receive_json() == ACCOUNT_CHANGED


def test_revoked_token_subscribes_to_no_account(mail_client, auth_headers):
    mail_client.post("/auth/sign-out", headers=auth_headers)

    with watch_area(mail_client) as websocket:
        authenticate(websocket, auth_headers)

        assert get_subscribed_user_ids(mail_client) == [None]


def test_sign_out_ends_the_subscription_of_an_open_socket(mail_client, auth_headers):
    with watch_area(mail_client) as websocket:
        authenticate(websocket, auth_headers)

        mail_client.post("/auth/sign-out", headers=auth_headers)

        assert websocket.receive_json() == ACCOUNT_CHANGED
        assert get_subscribed_user_ids(mail_client) == [None]

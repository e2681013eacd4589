from fastapi import WebSocket

from wayfill.auth.sessions import find_session
from wayfill.dependencies import get_current_time, get_engine, get_settings, open_connection
from wayfill.live.subscription import Subscription


async def verify_subscription(websocket: WebSocket, subscription: Subscription) -> None:
    """Set the subscription's user from its token, or clear it if the token is not valid."""
    token = subscription.token
    if token is None:
        return
    settings = await get_settings(websocket)
    now = await get_current_time(websocket)
    async with open_connection(await get_engine(websocket)) as connection:
        session = await find_session(connection, settings.secret_key, token, now)
    # The client may have sent another token during the query.
    if subscription.token == token:
        subscription.user_id = str(session.user_id) if session else None

from datetime import datetime

from sqlalchemy import Connection, delete

from wayfill.auth.models import SessionRow, SignInCodeRow
from wayfill.sync.models import ClampedWriteRow


def delete_expired_rows(connection: Connection, now: datetime) -> None:
    for model in (SignInCodeRow, SessionRow, ClampedWriteRow):
        connection.execute(delete(model).where(model.expires_at <= now))

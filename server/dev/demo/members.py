"""Demo memberships. Sign in with one of the addresses; the mail catcher prints the code."""

from datetime import datetime

from sqlalchemy import Connection

from dev.demo.importing import import_demo_text


def load_members(connection: Connection, now: datetime) -> None:
    content = (
        "email,member_number,holder_name,valid_until\n"
        f"member@example.com,4711 0815 2026,Demo Member,{now.year + 1}-12-31\n"
        f"expired@example.com,4711 0042 2019,Former Member,{now.year - 1}-06-30\n"
    )
    # Partial, so that members uploaded during development survive a restart.
    import_demo_text(connection, "members", content, now, is_partial=True)

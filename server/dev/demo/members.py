"""Demo memberships. Sign in with one of the addresses; the mail catcher prints the code."""

from datetime import date, datetime

from sqlalchemy import Connection

from wayfill.members.schemas import Membership
from wayfill.members.service import save_memberships


def load_members(connection: Connection, now: datetime) -> None:
    valid_membership = Membership(
        email="member@example.com",
        member_number="4711 0815 2026",
        holder_name="Demo Member",
        valid_until=date(now.year + 1, 12, 31),
        barcode_value="471108152026",
    )
    expired_membership = Membership(
        email="expired@example.com",
        member_number="4711 0042 2019",
        holder_name="Former Member",
        valid_until=date(now.year - 1, 6, 30),
        barcode_value="471100422019",
    )
    save_memberships(connection, [valid_membership, expired_membership])

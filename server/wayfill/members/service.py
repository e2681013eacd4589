from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.auth.models import UserRow
from wayfill.members.models import MembershipRow
from wayfill.members.schemas import MemberCard, Membership, MembershipDetails


async def find_member_card(
    connection: AsyncConnection, user_id: UUID, now: datetime
) -> MemberCard | None:
    result = await connection.execute(
        select(MembershipRow)
        .join(UserRow, UserRow.email == MembershipRow.email)
        .where(UserRow.id == user_id)
    )
    row = result.mappings().one_or_none()
    if row is None:
        return None
    return MemberCard.model_validate({**row, "user_id": user_id, "fetched_at": now})


def save_memberships(connection: Connection, memberships: Sequence[Membership]) -> None:
    """Insert `memberships`, replacing those with the same address."""
    if not memberships:
        return
    statement = insert(MembershipRow)
    connection.execute(
        statement.on_conflict_do_update(
            index_elements=[MembershipRow.email],
            set_={name: statement.excluded[name] for name in MembershipDetails.model_fields},
        ),
        [membership.model_dump() for membership in memberships],
    )

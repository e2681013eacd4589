from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.auth.models import UserRow
from wayfill.members.models import MembershipRow
from wayfill.members.schemas import MemberCard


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

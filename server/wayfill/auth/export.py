"""Everything that the server stores about one user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.auth.models import SessionRow
from wayfill.auth.schemas import User
from wayfill.auth.users import get_user
from wayfill.members.schemas import MemberCard
from wayfill.members.service import find_member_card
from wayfill.schemas import ApiModel
from wayfill.sync.collections import FAVOURITES, ROUTES
from wayfill.sync.pull import list_records
from wayfill.sync.schemas import Favourite, SavedRoute, Tombstone


class AccountExport(ApiModel):
    exported_at: datetime
    user: User
    signed_in_at: list[datetime]
    member_card: MemberCard | None
    favourites: list[Favourite | Tombstone]
    routes: list[SavedRoute | Tombstone]


async def build_account_export(
    connection: AsyncConnection, user_id: UUID, now: datetime
) -> AccountExport:
    sign_in_times = await connection.scalars(
        select(SessionRow.created_at)
        .where(SessionRow.user_id == user_id)
        .order_by(SessionRow.created_at)
    )
    return AccountExport(
        exported_at=now,
        user=await get_user(connection, user_id),
        signed_in_at=list(sign_in_times),
        member_card=await find_member_card(connection, user_id, now),
        favourites=await list_records(connection, FAVOURITES, user_id),
        routes=await list_records(connection, ROUTES, user_id),
    )

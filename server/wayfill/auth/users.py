from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.auth.models import UserRow
from wayfill.auth.schemas import User
from wayfill.auth.sessions import UnauthorizedError
from wayfill.live.events import publish_account_change
from wayfill.members.models import MembershipRow


async def get_or_create_user_id(connection: AsyncConnection, email: str, now: datetime) -> UUID:
    result = await connection.execute(
        insert(UserRow)
        .values(id=uuid4(), email=email, created_at=now)
        # DO NOTHING would return no row for an existing user.
        .on_conflict_do_update(index_elements=[UserRow.email], set_={"email": email})
        .returning(UserRow.id)
    )
    return result.scalar_one()


async def get_user(connection: AsyncConnection, user_id: UUID) -> User:
    display_name = func.coalesce(MembershipRow.holder_name, func.split_part(UserRow.email, "@", 1))
    result = await connection.execute(
        select(UserRow.id, UserRow.email, UserRow.created_at, display_name.label("display_name"))
        .outerjoin(MembershipRow, MembershipRow.email == UserRow.email)
        .where(UserRow.id == user_id)
    )
    row = result.mappings().one_or_none()
    if row is None:
        raise UnauthorizedError
    return User.model_validate(row)


async def delete_user(connection: AsyncConnection, user_id: UUID) -> None:
    """Delete the user with all sessions and synced records. The club's membership row stays."""
    await connection.execute(delete(UserRow).where(UserRow.id == user_id))
    await publish_account_change(connection, str(user_id))

from http import HTTPStatus

from fastapi import APIRouter

from wayfill.auth.dependencies import CurrentSession
from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.errors import ApiError
from wayfill.members.schemas import MemberCard
from wayfill.members.service import find_member_card

router = APIRouter(tags=["accounts"])


@router.get("/member-card")
async def get_member_card(
    session: CurrentSession, connection: DatabaseConnection, now: CurrentTime
) -> MemberCard:
    """Return the card of the account's membership, also when it has expired."""
    card = await find_member_card(connection, session.user_id, now)
    if card is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "NO_MEMBERSHIP", "The account has no membership")
    return card

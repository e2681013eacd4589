from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy.dialects.postgresql import insert

from wayfill.dependencies import ClientAddress, CurrentTime, DatabaseConnection
from wayfill.feedback.models import FeedbackRow
from wayfill.feedback.schemas import FeedbackRequest
from wayfill.rate_limits.service import RateLimit, enforce_rate_limit

router = APIRouter(tags=["feedback"])

FEEDBACK_LIMIT = RateLimit("feedback", max_requests=30, window=timedelta(hours=1))


@router.post("/feedback", status_code=HTTPStatus.NO_CONTENT)
async def send_feedback(
    feedback: FeedbackRequest,
    connection: DatabaseConnection,
    client_address: ClientAddress,
    now: CurrentTime,
) -> None:
    await enforce_rate_limit(connection, FEEDBACK_LIMIT, client_address, now)
    await connection.execute(
        insert(FeedbackRow)
        .values(id=feedback.id, text=feedback.text, created_at=now)
        .on_conflict_do_nothing()
    )

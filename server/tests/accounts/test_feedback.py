from uuid import uuid4

import pytest
from sqlalchemy import select

from wayfill.feedback.models import FeedbackRow


def test_repeated_request_stores_the_feedback_once(client, engine):
    feedback = {"id": str(uuid4()), "text": "Larger buttons, please"}

    statuses = [client.post("/feedback", json=feedback).status_code for _ in range(2)]

    assert statuses == [204, 204]
    with engine.connect() as connection:
        assert connection.scalars(select(FeedbackRow.text)).all() == [feedback["text"]]


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 204), (1001, 422)])
def test_length_is_counted_in_code_points(client, length, expected_status):
    assert client.post("/feedback", json={"text": "🚗" * length}).status_code == expected_status


@pytest.mark.parametrize("text", ["", " \n", "a\0b"])
def test_blank_or_unstorable_text_is_rejected(client, text):
    assert client.post("/feedback", json={"text": text}).json()["parameter"] == "text"

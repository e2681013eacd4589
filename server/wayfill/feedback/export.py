"""Writes feedback as CSV that is safe to open in a spreadsheet."""

import csv
import io
from collections.abc import Iterable
from typing import Any

from sqlalchemy import Row, select

from wayfill.feedback.models import FeedbackRow

SELECT_FEEDBACK = select(FeedbackRow).order_by(FeedbackRow.created_at, FeedbackRow.id)


def format_feedback_csv(rows: Iterable[Row[*tuple[Any, ...]]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    # The text comes first: a spreadsheet that expects semicolons honours only the first cell's
    # quotation marks, and would start a new cell at a semicolon or line break in a later one.
    writer.writerow(("text", "created_at", "id"))
    for row in rows:
        writer.writerow((_escape_formula(row.text), row.created_at.isoformat(), row.id))
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(text: str) -> str:
    """No formula starts with a letter or a digit, so this also covers full-width signs."""
    return text if text[:1].isalnum() else f"'{text}"

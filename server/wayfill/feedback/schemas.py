from uuid import UUID, uuid4

from pydantic import Field, field_validator

from wayfill.schemas import NO_NUL_PATTERN, ApiModel

# In Unicode code points, as the app counts them.
MAX_FEEDBACK_LENGTH = 1000


class FeedbackRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id stores nothing new")
    text: str = Field(max_length=MAX_FEEDBACK_LENGTH, pattern=NO_NUL_PATTERN)

    @field_validator("text")
    @classmethod
    def reject_blank_text(cls, text: str) -> str:
        if not text.strip():
            raise ValueError("expected text other than whitespace")
        return text

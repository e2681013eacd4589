from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints

from wayfill.schemas import ApiModel, Language

CODE_LENGTH = 6


def normalize_email(address: str) -> str:
    """Return `address` in lower case with an ASCII domain. Raises `ValueError` if invalid."""
    validated = validate_email(address.strip(), check_deliverability=False, allow_smtputf8=False)
    # Mail headers would decode such a local part into a different address.
    if "=?" in validated.normalized:
        raise ValueError('expected an address without the encoded-word marker "=?"')
    return f"{validated.ascii_local_part}@{validated.ascii_domain}".lower()


EmailAddress = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    language: Language = "en"


class SignInRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")]


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    created_at: datetime


class SignInResponse(ApiModel):
    token: str
    user: User

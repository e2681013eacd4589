from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from wayfill.auth.schemas import EmailAddress
from wayfill.schemas import ApiModel, RequiredShortText

# Printable ASCII, which Code 128 encodes. Longer values get too dense to scan from a phone.
BarcodeValue = Annotated[str, StringConstraints(pattern=r"^[ -~]{1,24}$")]


class MembershipDetails(ApiModel):
    member_number: RequiredShortText
    holder_name: RequiredShortText
    valid_until: date
    barcode_value: BarcodeValue


class Membership(MembershipDetails):
    email: EmailAddress


class MemberCard(MembershipDetails):
    user_id: UUID
    fetched_at: datetime

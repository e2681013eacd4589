from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from wayfill.schemas import ApiModel, RequiredShortText

# Printable ASCII, which Code 128 encodes. Longer values get too dense to scan from a phone.
MAX_BARCODE_LENGTH = 24
BarcodeValue = Annotated[str, StringConstraints(pattern=rf"^[ -~]{{1,{MAX_BARCODE_LENGTH}}}$")]


class MemberCard(ApiModel):
    member_number: RequiredShortText
    holder_name: RequiredShortText
    valid_until: date
    barcode_value: BarcodeValue
    user_id: UUID
    fetched_at: datetime

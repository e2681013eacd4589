from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class MembershipRow(Base):
    """A club membership. It exists independently of an account with the same address."""

    __tablename__ = "memberships"

    email: Mapped[str] = mapped_column(primary_key=True)
    member_number: Mapped[str]
    holder_name: Mapped[str]
    valid_until: Mapped[date]
    barcode_value: Mapped[str]

from datetime import date

from sqlalchemy import Identity
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class TollTariff(Base):
    """The operator's tariffs, with the fields of `Tariff`. While empty, the defaults apply."""

    __tablename__ = "toll_tariffs"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    country: Mapped[str]
    kind: Mapped[str]
    vehicle_class: Mapped[str]
    name: Mapped[str | None]
    price: Mapped[float | None]
    currency: Mapped[str]
    units_per_eur: Mapped[float]
    validity_days: Mapped[int | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    radius_m: Mapped[int | None]
    valid_from: Mapped[date | None]
    source: Mapped[str | None]

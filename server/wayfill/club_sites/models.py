"""The club's branches, travel agencies, safety centres and mobility partners."""

from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from wayfill.database import Base
from wayfill.places.models import PlaceColumns


class ClubSite(PlaceColumns, Base):
    """The club assigns `id`; favourites refer to it."""

    __tablename__ = "club_sites"
    __table_args__ = (Index("ix_club_sites_location", "location", postgresql_using="gist"),)

    name: Mapped[str]
    kind: Mapped[str]
    """A `ClubSiteKind`."""
    updated_at: Mapped[datetime]

"""Keeps `Campsite.rating` equal to the club's rating."""

from sqlalchemy import Connection, select, update

from wayfill.camping.models import Campsite, CampsiteRating


def copy_ratings_to_campsites(connection: Connection) -> None:
    """Run by every merge of the import target `camping`, whose lock serializes them."""
    rating = (
        select(CampsiteRating.rating)
        .where(CampsiteRating.campsite_id == Campsite.id)
        .scalar_subquery()
    )
    connection.execute(
        update(Campsite).where(Campsite.rating.is_distinct_from(rating)).values(rating=rating)
    )

"""Create the campsites, their ratings and the club sites."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0010"
down_revision = "0009"


def create_place_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("source", sa.Text, nullable=False, index=True),
        *columns,
        *(
            sa.Column(column_name, sa.Text)
            for column_name in ("street", "postcode", "city", "phone", "email", "website")
        ),
        sa.Column("opening_hours", sa.Text),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Index(f"ix_{name}_location", "location", postgresql_using="gist"),
    )


def upgrade() -> None:
    create_place_table(
        "campsites",
        sa.Column("name", sa.Text),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("facilities", ARRAY(sa.Text), nullable=False),
        sa.Column("country", sa.Text),
        sa.Column("pitch_count", sa.Integer),
        sa.Column("is_free", sa.Boolean),
        sa.Column("rating", sa.Double),
    )
    op.create_table(
        "campsite_ratings",
        sa.Column("campsite_id", sa.Text, primary_key=True),
        sa.Column("rating", sa.Double, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "pin_campsite_signatures",
        sa.Column("id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("rollup_index", sa.SmallInteger, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("rating", sa.Double),
        sa.Column("facilities", ARRAY(sa.Text)),
    )
    create_place_table(
        "club_sites",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("club_sites")
    op.drop_table("pin_campsite_signatures")
    op.drop_table("campsite_ratings")
    op.drop_table("campsites")

"""Create the traffic tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects.postgresql import JSONB

revision = "0009"
down_revision = "0008"


def build_shared_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("source", sa.Text, nullable=False, index=True),
        sa.Column("publisher", sa.Text, nullable=False),
        sa.Column("geometry", Geometry(srid=4326, spatial_index=False), nullable=False),
        sa.Column("bearing", sa.Double),
        sa.Column("bearing_tolerance", sa.Double),
        sa.Column("is_bidirectional", sa.Boolean, nullable=False),
        sa.Column("is_ramp", sa.Boolean, nullable=False),
        sa.Column("speed_kmh", sa.Double),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
    ]


def upgrade() -> None:
    op.create_table(
        "traffic_incidents",
        *build_shared_columns(),
        sa.Column("digest", sa.Text, nullable=False),
        sa.Column("event", sa.Text, nullable=False),
        sa.Column("road", sa.Text),
        sa.Column("texts", JSONB, nullable=False),
        sa.Column("is_blocking", sa.Boolean, nullable=False),
        sa.Column("is_supplementary", sa.Boolean, nullable=False),
        sa.Column("delay_s", sa.Double),
        sa.Column("length_m", sa.Double),
        sa.Column("period_starts", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("period_ends", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "location",
            Geography("POINT", 4326, spatial_index=False),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(None, "traffic_incidents", ["geometry"], postgresql_using="gist")
    op.create_index(None, "traffic_incidents", ["location"], postgresql_using="gist")
    op.create_table(
        "traffic_flow_sites",
        *build_shared_columns(),
        sa.Column("length_m", sa.Double, nullable=False),
        sa.Column("free_flow_speed_kmh", sa.Double),
        sa.Column("highest_speed_kmh", sa.Double),
    )
    op.create_index(None, "traffic_flow_sites", ["geometry"], postgresql_using="gist")


def downgrade() -> None:
    op.drop_table("traffic_flow_sites")
    op.drop_table("traffic_incidents")

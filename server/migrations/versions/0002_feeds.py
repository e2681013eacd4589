"""Create the tables of data sources, feed states and country borders."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "data_sources",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("format", sa.Text, nullable=False),
        sa.Column("attribution", sa.Text, nullable=False),
        sa.Column("is_demo", sa.Boolean, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True)),
        sa.Column("imported_counts", JSONB, nullable=False, server_default="{}"),
        sa.Column("rejected_counts", JSONB, nullable=False, server_default="{}"),
        *(
            sa.Column(name, sa.Double)
            for name in ("west", "south", "east", "north", "center_lat", "center_lng")
        ),
    )
    op.create_table(
        "feed_states",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("dispatched_at", sa.DateTime(timezone=True)),
        sa.Column("succeeded_at", sa.DateTime(timezone=True)),
        sa.Column("failed_at", sa.DateTime(timezone=True)),
        sa.Column("error", sa.Text),
        sa.Column("validators", JSONB, nullable=False, server_default="{}"),
    )
    op.create_table(
        "countries",
        sa.Column("code", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("is_exact", sa.Boolean, nullable=False),
        sa.Column(
            "geometry", Geometry("MULTIPOLYGON", srid=4326, spatial_index=False), nullable=False
        ),
    )
    op.create_table(
        "country_parts",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column(
            "code",
            sa.Text,
            sa.ForeignKey("countries.code", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("is_exact", sa.Boolean, nullable=False),
        sa.Column("geometry", Geometry(srid=4326, spatial_index=False), nullable=False),
        sa.Index("ix_country_parts_geometry", "geometry", postgresql_using="gist"),
    )


def downgrade() -> None:
    for table_name in ("country_parts", "countries", "feed_states", "data_sources"):
        op.drop_table(table_name)

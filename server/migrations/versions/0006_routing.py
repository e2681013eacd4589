"""Create the routing tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "toll_tariffs",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("country", sa.Text, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("vehicle_class", sa.Text, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("price", sa.Double),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("units_per_eur", sa.Double, nullable=False),
        sa.Column("validity_days", sa.Integer),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("radius_m", sa.Integer),
        sa.Column("valid_from", sa.Date),
        sa.Column("source", sa.Text),
    )
    op.create_table(
        "road_limits",
        sa.Column("way_id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("source", sa.Text, nullable=False, index=True),
        sa.Column("max_height_m", sa.Double),
        sa.Column("max_weight_t", sa.Double),
    )
    op.create_table(
        "border_roads",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("source", sa.Text, nullable=False, index=True),
        sa.Column("is_drivable", sa.Boolean, nullable=False),
        sa.Column("geometry", Geometry("LINESTRING", 4326, spatial_index=False), nullable=False),
    )
    op.create_index(None, "border_roads", ["geometry"], postgresql_using="gist")
    op.create_table(
        "border_crossings",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("country", sa.Text, nullable=False, index=True),
        sa.Column("is_drivable", sa.Boolean, nullable=False),
        sa.Column("location", Geometry("POINT", 4326, spatial_index=False), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("border_crossings", "border_roads", "road_limits", "toll_tariffs"):
        op.drop_table(table_name)

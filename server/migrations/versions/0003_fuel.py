"""Create the fuel tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.schema import SchemaItem

revision = "0003"
down_revision = "0002"


def create_station_table(table_name: str, *extra_columns: SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("source", sa.Text, nullable=False, index=True),
        *(
            sa.Column(name, sa.Text)
            for name in ("name", "operator", "operator_key", "street", "postcode", "city")
        ),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("opening_hours", sa.Text),
        sa.Column("time_zone", sa.Text, nullable=False),
        *extra_columns,
        sa.Index(f"ix_{table_name}_location", "location", postgresql_using="gist"),
    )


def upgrade() -> None:
    create_station_table(
        "fuel_station_records",
        sa.Column("is_osm", sa.Boolean, nullable=False),
        sa.Column("station_id", sa.Text, nullable=False, index=True),
    )
    create_station_table(
        "fuel_stations",
        sa.Column("benefit_programme", sa.Boolean, nullable=False, server_default="false"),
    )
    op.create_table(
        "fuel_prices",
        sa.Column(
            "station_id",
            sa.Text,
            sa.ForeignKey("fuel_stations.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("fuel_type", sa.Text, primary_key=True),
        sa.Column("price", sa.Double, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("level", sa.Text, nullable=False, server_default="MID"),
    )
    # Free space in each page lets price updates skip the index (heap-only tuples).
    op.execute("ALTER TABLE fuel_prices SET (fillfactor = 50)")
    op.create_table(
        "fuel_price_changes",
        sa.Column("station_id", sa.Text, primary_key=True),
        sa.Column("fuel_type", sa.Text, primary_key=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("price", sa.Double),
    )
    op.create_table(
        "fuel_benefit_memberships",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("operator_key", sa.Text),
        sa.Column("station_id", sa.Text),
        sa.CheckConstraint("num_nonnulls(operator_key, station_id) = 1", name="one_subject"),
    )


def downgrade() -> None:
    for table_name in (
        "fuel_benefit_memberships",
        "fuel_price_changes",
        "fuel_prices",
        "fuel_stations",
        "fuel_station_records",
    ):
        op.drop_table(table_name)

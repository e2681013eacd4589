"""Create the charger records, stations and operators."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR

revision = "0004"
down_revision = "0003"


def build_site_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("operator", sa.Text),
        sa.Column("operator_key", sa.Text),
        sa.Column("street", sa.Text),
        sa.Column("postcode", sa.Text),
        sa.Column("city", sa.Text),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("opening_hours", sa.Text),
        sa.Column("usage_cost", sa.Text),
        sa.Column("payment_methods", ARRAY(sa.Text), nullable=False),
        sa.Column("charge_points", JSONB, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True)),
    ]


def upgrade() -> None:
    op.create_table(
        "charger_records",
        *build_site_columns(),
        sa.Column("station_id", sa.Text, index=True),
        sa.Column("priority", sa.SmallInteger, nullable=False),
        sa.Column("scope", sa.Text, nullable=False),
        sa.Column("site_key", sa.Text),
        sa.Column("operator_stem", sa.Text),
        sa.Column("credit", sa.Text),
        sa.Index("ix_charger_records_source", "source"),
        sa.Index("ix_charger_records_location", "location", postgresql_using="gist"),
    )
    op.create_table(
        "charge_stations",
        *build_site_columns(),
        sa.Column("plug_powers", JSONB, nullable=False),
        sa.Column("filter_tokens", TSVECTOR, nullable=False),
        sa.Index("ix_charge_stations_operator_key", "operator_key"),
        sa.Index(
            "ix_charge_stations_location", "location", "filter_tokens", postgresql_using="gist"
        ),
    )
    op.create_table(
        "charger_operators",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("station_count", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("charger_operators", "charge_stations", "charger_records"):
        op.drop_table(table_name)

"""Create the precomputed cluster counts of the map."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0005"
down_revision = "0004"


def create_signature_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("rollup_index", sa.SmallInteger, nullable=False),
        sa.Column("operator_key", sa.Text),
        *columns,
        sa.Index(f"ix_{name}_rollup_index_operator_key", "rollup_index", "operator_key"),
    )


def upgrade() -> None:
    op.create_table(
        "pin_grid_cells",
        sa.Column("signature_id", sa.BigInteger),
        sa.Column("level", sa.SmallInteger),
        sa.Column("x", sa.Integer),
        sa.Column("y", sa.Integer),
        sa.Column("place_count", sa.Integer, nullable=False),
        sa.Column("lat_sum", sa.BigInteger, nullable=False),
        sa.Column("lng_sum", sa.BigInteger, nullable=False),
        sa.PrimaryKeyConstraint(
            *("signature_id", "level", "x", "y"),
            postgresql_include=["place_count", "lat_sum", "lng_sum"],
        ),
    )
    op.create_table(
        "pin_grid_members",
        sa.Column("layer", sa.Text, primary_key=True),
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("signature_ids", ARRAY(sa.BigInteger), nullable=False),
    )
    create_signature_table("pin_fuel_signatures", sa.Column("benefit_programme", sa.Boolean))
    create_signature_table(
        "pin_charger_signatures",
        sa.Column("plug_powers", JSONB),
        sa.Column("payment_methods", ARRAY(sa.Text)),
    )


def downgrade() -> None:
    for name in ("charger_signatures", "fuel_signatures", "grid_members", "grid_cells"):
        op.drop_table(f"pin_{name}")

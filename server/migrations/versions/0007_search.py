"""Create the search tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "search_entries",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("target_id", sa.Text, nullable=False),
        sa.Column("fingerprint", sa.Text),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("category", sa.Text),
        sa.Column("names", ARRAY(sa.Text), nullable=False),
        sa.Column("street", sa.Text),
        sa.Column("house_number", sa.Text),
        sa.Column("postcode", sa.Text),
        sa.Column("town", sa.Text),
        sa.Column("context_words", ARRAY(sa.Text), nullable=False),
        sa.Column("importance", sa.Double, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("shape", Geography(srid=4326, spatial_index=False), nullable=False),
        sa.Column("keys", TSVECTOR, nullable=False),
    )
    op.create_index("ix_search_entries_source", "search_entries", ["source", "target_id"])
    op.create_index(
        "ix_search_entries_keys",
        "search_entries",
        ["keys"],
        postgresql_using="gin",
    )
    op.create_index("ix_search_entries_shape", "search_entries", ["shape"], postgresql_using="gist")
    op.create_index(
        "ix_search_entries_town_shape",
        "search_entries",
        ["shape"],
        postgresql_using="gist",
        postgresql_where=sa.text("kind = 'TOWN'"),
    )
    op.create_table(
        "search_addresses",
        sa.Column("entry_id", sa.BigInteger, primary_key=True),
        sa.Column("number_key", sa.Text(collation="C"), primary_key=True),
        sa.Column("house_number", sa.Text, nullable=False),
        sa.Column("postcode", sa.Text),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("location", Geography("POINT", srid=4326, spatial_index=False), nullable=False),
    )
    op.create_index(
        "ix_search_addresses_location", "search_addresses", ["location"], postgresql_using="gist"
    )
    op.create_table(
        "search_words",
        sa.Column("word", sa.Text(collation="C"), primary_key=True),
        sa.Column("source", sa.Text, primary_key=True),
    )


def downgrade() -> None:
    for table in ("search_words", "search_addresses", "search_entries"):
        op.drop_table(table)

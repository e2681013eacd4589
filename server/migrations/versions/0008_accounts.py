"""Create the tables of accounts, memberships, synced records and feedback."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"

TIMESTAMP = sa.DateTime(timezone=True)


def build_user_id_column(*, primary_key: bool) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, foreign_key, primary_key=primary_key, nullable=False)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("sync_revision", sa.BigInteger, nullable=False, server_default="0"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("code_hash", sa.LargeBinary, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_user_id_column(primary_key=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Index("ix_sessions_user_id", "user_id"),
    )
    op.create_table(
        "memberships",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("member_number", sa.Text, nullable=False),
        sa.Column("holder_name", sa.Text, nullable=False),
        sa.Column("valid_until", sa.Date, nullable=False),
        sa.Column("barcode_value", sa.Text, nullable=False),
    )
    op.create_table(
        "synced_records",
        build_user_id_column(primary_key=True),
        sa.Column("collection", sa.Text, primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("document", JSONB, nullable=False),
        sa.UniqueConstraint("user_id", "collection", "revision"),
    )
    op.create_table(
        "clamped_writes",
        build_user_id_column(primary_key=True),
        sa.Column("record_hash", sa.LargeBinary, primary_key=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("feedback")
    op.drop_table("clamped_writes")
    op.drop_table("synced_records")
    op.drop_table("memberships")
    op.drop_table("sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("users")

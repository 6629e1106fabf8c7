"""Create the rate-limit windows and the daily request counts."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_window",
        sa.Column("client_key", sa.LargeBinary(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "daily_request_count",
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("endpoint", sa.String(), primary_key=True),
        sa.Column("status_code", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("request_count", sa.BigInteger(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("daily_request_count")
    op.drop_table("rate_limit_window")

"""Track damaged files, stored bytes and job runs"""

import sqlalchemy as sa
from alembic import op

revision = "a3c85e20f7d1"
down_revision = "a63e08b5d7c4"


def upgrade() -> None:
    op.add_column(
        "stored_files",
        sa.Column("is_damaged", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column(
        "accounts", sa.Column("stored_bytes", sa.BigInteger(), nullable=False, server_default="0")
    )
    op.execute(
        "UPDATE accounts SET stored_bytes ="
        " (SELECT coalesce(sum(byte_count), 0) FROM stored_files WHERE account_id = accounts.id)"
    )
    op.add_column(
        "snapshots", sa.Column("patch_bytes", sa.Integer(), nullable=False, server_default="0")
    )
    op.create_table(
        "job_runs",
        sa.Column("job_name", sa.Text(), primary_key=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("job_runs")
    op.drop_column("snapshots", "patch_bytes")
    op.drop_column("accounts", "stored_bytes")
    op.drop_column("stored_files", "is_damaged")

"""Create the pending revocations table"""

import sqlalchemy as sa
from alembic import op

revision = "c41d7be09a63"
down_revision = "598fa9278c12"


def upgrade() -> None:
    op.create_table(
        "pending_revocations",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("authorization_code", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_pending_revocations")),
    )


def downgrade() -> None:
    op.drop_table("pending_revocations")

"""Create the deleted account tables"""

import sqlalchemy as sa
from alembic import op

revision = "e59c3f17ab08"
down_revision = "7be2a90d41c5"


def upgrade() -> None:
    op.create_table("deleted_accounts", sa.Column("id", sa.Uuid(), primary_key=True))
    op.create_table(
        "deleted_account_tokens",
        sa.Column("token_hash", sa.Text(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("deleted_account_tokens")
    op.drop_table("deleted_accounts")

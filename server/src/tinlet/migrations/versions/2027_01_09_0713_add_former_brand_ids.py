"""Add the former ids of merged brands"""

import sqlalchemy as sa
from alembic import op

revision = "b18f4c6a20d9"
down_revision = "7d3a95e1b4c2"


def upgrade() -> None:
    op.add_column(
        "brands", sa.Column("former_ids", sa.ARRAY(sa.Text()), nullable=False, server_default="{}")
    )
    op.alter_column("brands", "former_ids", server_default=None)


def downgrade() -> None:
    op.drop_column("brands", "former_ids")

"""Add makers' swatches, named colors, same-color links and chart pairs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "4f92c7d1e8a3"
down_revision = "b18f4c6a20d9"


def upgrade() -> None:
    op.add_column("paints", sa.Column("maker_hex", sa.Text()))
    op.add_column("paints", sa.Column("named_color", sa.Text()))
    op.add_column(
        "paints",
        sa.Column("same_color_ids", sa.ARRAY(sa.Text()), nullable=False, server_default="{}"),
    )
    op.add_column("paints", sa.Column("chart_pairs", JSONB(), nullable=False, server_default="{}"))
    op.alter_column("paints", "same_color_ids", server_default=None)
    op.alter_column("paints", "chart_pairs", server_default=None)


def downgrade() -> None:
    for column_name in ["maker_hex", "named_color", "same_color_ids", "chart_pairs"]:
        op.drop_column("paints", column_name)

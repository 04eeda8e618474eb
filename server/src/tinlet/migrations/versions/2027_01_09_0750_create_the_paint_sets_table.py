"""Create the paint_sets table"""

import sqlalchemy as sa
from alembic import op

revision = "a63e08b5d7c4"
down_revision = "4f92c7d1e8a3"


def upgrade() -> None:
    op.create_table(
        "paint_sets",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("brand_id", sa.Text(), nullable=False),
        sa.Column("code", sa.Text()),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("barcodes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("paint_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("other_items", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("paint_sets")

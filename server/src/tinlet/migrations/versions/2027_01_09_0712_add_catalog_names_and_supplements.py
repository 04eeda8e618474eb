"""Add the localized names, merged types and supplements of the catalog"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "7d3a95e1b4c2"
down_revision = "e59c3f17ab08"

# (table, column, type, the value of existing rows until the next import)
REQUIRED_COLUMNS = (
    ("paint_types", "aliases", sa.ARRAY(sa.Text()), "{}"),
    ("paint_types", "former_ids", sa.ARRAY(sa.Text()), "{}"),
    ("paint_types", "code_prefixes", sa.ARRAY(sa.Text()), "{}"),
    ("paint_types", "is_main", sa.Boolean(), "true"),
    ("paints", "localized_names", JSONB(), "{}"),
    ("paints", "name_aliases", sa.ARRAY(sa.Text()), "{}"),
)


def upgrade() -> None:
    op.create_table(
        "catalog_supplements",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_catalog_supplements")),
    )
    op.add_column("paints", sa.Column("qualifier", sa.Text(), nullable=True))
    for table_name, column_name, column_type, initial_value in REQUIRED_COLUMNS:
        op.add_column(
            table_name,
            sa.Column(column_name, column_type, nullable=False, server_default=initial_value),
        )
        op.alter_column(table_name, column_name, server_default=None)


def downgrade() -> None:
    for table_name, column_name, _, _ in REQUIRED_COLUMNS:
        op.drop_column(table_name, column_name)
    op.drop_column("paints", "qualifier")
    op.drop_table("catalog_supplements")

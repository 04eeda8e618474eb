"""Add staff sessions and the changed fields of a correction"""

import sqlalchemy as sa
from alembic import op

revision = "d60b19f4c8e2"
down_revision = "a3c85e20f7d1"

# The values that the visitor saw are unknown, so a pending correction is compared with its shop.
SET_CHANGED_FIELDS = """
UPDATE shop_suggestions AS suggestion
SET changed_fields = ARRAY(
    SELECT field
    FROM unnest('{name,country,address,websites,phone,has_webshop,lat,lon}'::text[]) AS field
    WHERE to_jsonb(suggestion) -> field <> to_jsonb(shop) -> field
)
FROM shops AS shop
WHERE shop.id = suggestion.corrected_shop_id
"""


def upgrade() -> None:
    op.drop_column("staff_users", "session_key")
    op.create_table(
        "staff_sessions",
        sa.Column("token_hash", sa.Text(), primary_key=True),
        sa.Column(
            "email",
            sa.Text(),
            sa.ForeignKey("staff_users.email", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column(
        "shop_suggestions",
        sa.Column("changed_fields", sa.ARRAY(sa.Text()), nullable=False, server_default="{}"),
    )
    op.execute(SET_CHANGED_FIELDS)


def downgrade() -> None:
    op.drop_column("shop_suggestions", "changed_fields")
    op.drop_table("staff_sessions")
    random_key = sa.text("gen_random_uuid()")
    op.add_column(
        "staff_users",
        sa.Column("session_key", sa.Text(), nullable=False, unique=True, server_default=random_key),
    )

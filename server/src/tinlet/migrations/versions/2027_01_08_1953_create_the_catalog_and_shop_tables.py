"""Create the catalog and shop tables"""

import sqlalchemy as sa
from alembic import op

revision = "598fa9278c12"
down_revision = "8ca820efa352"


def upgrade() -> None:
    op.create_table(
        "brands",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("popularity_rank", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
    )
    op.create_table(
        "catalog_imports",
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("standards_notice", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("imported_at", name=op.f("pk_catalog_imports")),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(
        op.f("ix_outgoing_mails_next_attempt_at"),
        "outgoing_mails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(op.f("ix_rate_limit_events_key"), "rate_limit_events", ["key"], unique=False)
    op.create_table(
        "shops",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("websites", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("has_webshop", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shops")),
    )
    op.create_index(op.f("ix_shops_updated_at"), "shops", ["updated_at"], unique=False)
    op.create_table(
        "staff_users",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("session_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_staff_users")),
        sa.UniqueConstraint("session_key", name=op.f("uq_staff_users_session_key")),
    )
    op.create_table(
        "standards",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("hex", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_standards")),
    )
    op.create_table(
        "paint_types",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("brand_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_paint_types_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_paint_types")),
    )
    op.create_table(
        "shop_suggestions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("corrected_shop_id", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("sender_email", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "published",
                "rejected",
                name="suggestionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("websites", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("has_webshop", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["corrected_shop_id"], ["shops.id"], name=op.f("fk_shop_suggestions_corrected_shop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_suggestions")),
    )
    op.create_table(
        "paints",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("brand_id", sa.Text(), nullable=False),
        sa.Column("type_id", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("hex", sa.Text(), nullable=True),
        sa.Column("lab", sa.ARRAY(sa.Double()), nullable=True),
        sa.Column("standards", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("binder", sa.Text(), nullable=True),
        sa.Column("attribute_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("appearance_category", sa.Text(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("volume_ml", sa.Integer(), nullable=True),
        sa.Column("variant_group_id", sa.Text(), nullable=False),
        sa.Column("is_discontinued", sa.Boolean(), nullable=False),
        sa.Column("replacement_id", sa.Text(), nullable=True),
        sa.Column("code_aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("barcodes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_paints_brand_id")),
        sa.ForeignKeyConstraint(["type_id"], ["paint_types.id"], name=op.f("fk_paints_type_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_paints")),
    )
    op.create_index(op.f("ix_paints_type_id"), "paints", ["type_id"], unique=False)
    op.create_index(
        op.f("ix_paints_updated_at_type_id_sort_index_id"),
        "paints",
        ["updated_at", "type_id", "sort_index", "id"],
        unique=False,
    )
    op.create_table(
        "paint_removals",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("replacement_id", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["replacement_id"], ["paints.id"], name=op.f("fk_paint_removals_replacement_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_paint_removals")),
    )
    op.create_index(
        op.f("ix_paint_removals_replacement_id"), "paint_removals", ["replacement_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_paint_removals_replacement_id"), table_name="paint_removals")
    op.drop_table("paint_removals")
    op.drop_index(op.f("ix_paints_updated_at_type_id_sort_index_id"), table_name="paints")
    op.drop_index(op.f("ix_paints_type_id"), table_name="paints")
    op.drop_table("paints")
    op.drop_table("shop_suggestions")
    op.drop_table("paint_types")
    op.drop_table("standards")
    op.drop_table("staff_users")
    op.drop_index(op.f("ix_shops_updated_at"), table_name="shops")
    op.drop_table("shops")
    op.drop_index(op.f("ix_rate_limit_events_key"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_index(op.f("ix_outgoing_mails_next_attempt_at"), table_name="outgoing_mails")
    op.drop_table("outgoing_mails")
    op.drop_table("catalog_imports")
    op.drop_table("brands")

"""Store snapshots with patches"""

import gzip
import hashlib
import json

import sqlalchemy as sa
from alembic import op

revision = "7be2a90d41c5"
down_revision = "c41d7be09a63"


def upgrade() -> None:
    create_tables()
    # Each existing row becomes a full snapshot that has the row's primary key as its id.
    op.execute(
        "INSERT INTO full_snapshots (id, account_id, content_hash, compressed_content)"
        " SELECT account_id, account_id, content_hash, compressed_content FROM snapshots"
    )
    copy_version_contents()
    point_to_full_snapshots("snapshots", id_column="account_id")
    point_to_full_snapshots("snapshot_versions", id_column="id")
    op.alter_column("snapshots", "content_hash", new_column_name="state_hash")
    op.add_column("snapshot_versions", sa.Column("edit_id", sa.Text(), nullable=True))


def downgrade() -> None:
    raise NotImplementedError("only a device can apply patches; restore a database backup instead")


def create_tables() -> None:
    op.create_table(
        "full_snapshots",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("compressed_content", sa.LargeBinary(), nullable=False),
    )
    op.create_table(
        "snapshot_patches",
        sa.Column(
            "full_snapshot_id",
            sa.Uuid(),
            sa.ForeignKey("full_snapshots.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("sequence", sa.Integer(), primary_key=True),
        sa.Column("state_hash", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
    )


def copy_version_contents() -> None:
    """Versions had no content_hash. They are read one at a time to bound the memory in use."""
    connection = op.get_bind()
    content_query = sa.text("SELECT compressed_content FROM snapshot_versions WHERE id = :id")
    insert_statement = sa.text(
        "INSERT INTO full_snapshots (id, account_id, content_hash, compressed_content)"
        " SELECT id, account_id, :content_hash, compressed_content FROM snapshot_versions"
        " WHERE id = :id"
    )
    for version_id in connection.scalars(sa.text("SELECT id FROM snapshot_versions")).all():
        compressed_content = connection.scalars(content_query, {"id": version_id}).one()
        content = json.loads(gzip.decompress(compressed_content))["content"]
        content_hash = hashlib.sha256(content.encode()).hexdigest()
        connection.execute(insert_statement, {"id": version_id, "content_hash": content_hash})


def point_to_full_snapshots(table_name: str, *, id_column: str) -> None:
    op.add_column(
        table_name,
        sa.Column("full_snapshot_id", sa.Uuid(), sa.ForeignKey("full_snapshots.id"), index=True),
    )
    op.add_column(table_name, sa.Column("patch_count", sa.Integer()))
    table = sa.table(table_name, sa.column("full_snapshot_id"), sa.column("patch_count"))
    op.execute(table.update().values(full_snapshot_id=sa.column(id_column), patch_count=0))
    op.alter_column(table_name, "full_snapshot_id", nullable=False)
    op.alter_column(table_name, "patch_count", nullable=False)
    op.drop_column(table_name, "compressed_content")

from datetime import datetime
from uuid import UUID

from pydantic import Field

from tinlet.models.snapshot import SnapshotVersionKind
from tinlet.schemas.base import Schema
from tinlet.schemas.files import ContentHash

MAX_REFERENCED_HASH_COUNT = 100_000


class SnapshotContent(Schema):
    content: str = Field(min_length=1, description="The serialized inventory, stored unparsed.")


class SnapshotUpload(SnapshotContent):
    referenced_hashes: list[ContentHash] = Field(
        max_length=MAX_REFERENCED_HASH_COUNT,
        fail_fast=True,
        description="The files that content references. The server never purges these.",
    )


class SnapshotVersionSummary(Schema):
    id: UUID
    kind: SnapshotVersionKind
    saved_at: datetime
    byte_count: int

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tinlet.models.snapshot import SnapshotVersionKind
from tinlet.schemas.base import Schema
from tinlet.schemas.files import ContentHash

MAX_REFERENCED_HASH_COUNT = 100_000
MAX_PATCH_LENGTH = 100_000

ContentHashes = Annotated[
    list[ContentHash], Field(max_length=MAX_REFERENCED_HASH_COUNT, fail_fast=True)
]


class SnapshotContent(Schema):
    content: str = Field(min_length=1, description="The serialized inventory, stored unparsed.")


class SnapshotWrite(Schema):
    version_kind: Literal["beforeImport", "beforeRemoval", "beforeRestore"] | None = Field(
        default=None, description="Keeps the replaced state as a version of this kind."
    )
    edit_id: Annotated[str, Field(max_length=100, pattern=r"^[!-~]+$")] | None = Field(
        default=None, description="Stored with that version, so that the device can recognize it."
    )


class SnapshotMetadata(SnapshotWrite):
    referenced_hashes: ContentHashes = Field(
        description="The files that content references. The server never purges these."
    )


class SnapshotUpload(SnapshotMetadata, SnapshotContent):
    pass


class PatchUpload(SnapshotWrite):
    content: str = Field(
        min_length=1,
        max_length=MAX_PATCH_LENGTH,
        description="The serialized difference from the previous state, stored unparsed.",
    )
    added_hashes: ContentHashes = Field(description="The files that become referenced.")
    removed_hashes: ContentHashes = Field(description="The files that are no longer referenced.")


class PatchList(Schema):
    patches: list[str] = Field(description="The content of each patch, oldest first.")


class SnapshotChanges(PatchList):
    full_snapshot_etag: str | None = Field(
        description="The full snapshot that patches apply to. Null if they follow `If-None-Match`."
    )


class SnapshotVersionSummary(Schema):
    id: UUID
    kind: SnapshotVersionKind
    edit_id: str | None
    saved_at: datetime
    byte_count: int

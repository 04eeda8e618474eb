from typing import Annotated

from pydantic import StringConstraints

from tinlet.schemas.base import Schema

ContentHash = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
"""A SHA-256 digest in lowercase hexadecimal."""


class FileSummary(Schema):
    content_hash: ContentHash
    byte_count: int


class Usage(Schema):
    used_bytes: int
    quota_bytes: int
    file_count: int

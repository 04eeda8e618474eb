"""Reads the bodies of snapshot writes. FastAPI would read a declared body before authentication."""

import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypedDict, TypeVar, cast

import msgspec
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from tinlet.api.body_limit import set_body_limit
from tinlet.api.uploads import BINARY_SCHEMA
from tinlet.errors import ContentTooLargeError, InvalidInputError
from tinlet.schemas.snapshots import (
    MAX_PATCH_LENGTH,
    MAX_REFERENCED_HASH_COUNT,
    PatchUpload,
    SnapshotMetadata,
    SnapshotUpload,
    SnapshotWrite,
)
from tinlet.services.snapshot_content import CompressedContent, compress_content
from tinlet.services.snapshots import SnapshotTooLargeError
from tinlet.settings import Settings

# A media type, because React Native on Android removes Content-Encoding from a binary request.
GZIP_MEDIA_TYPE = "application/gzip"
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
MAX_JSON_BYTES_PER_CHARACTER = 12
MAX_JSON_BYTES_PER_HASH = 70
MAX_HASH_LIST_BYTES = MAX_REFERENCED_HASH_COUNT * MAX_JSON_BYTES_PER_HASH
MAX_PATCH_BODY_BYTES = MAX_PATCH_LENGTH * MAX_JSON_BYTES_PER_CHARACTER + MAX_HASH_LIST_BYTES

SNAPSHOT_REQUEST_BODY = {
    "required": True,
    "description": f"The JSON, or the gzip-compressed JSON as `{GZIP_MEDIA_TYPE}`.",
    "content": {
        "application/json": {"schema": SnapshotUpload.model_json_schema()},
        GZIP_MEDIA_TYPE: {"schema": BINARY_SCHEMA},
    },
}
PATCH_REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": PatchUpload.model_json_schema()}},
}

UploadT = TypeVar("UploadT", bound=SnapshotWrite)


class UnparsedFields(TypedDict, total=False):
    """The fields of both uploads. msgspec skips any other field without allocating its value."""

    content: msgspec.Raw
    versionKind: msgspec.Raw
    editId: msgspec.Raw
    referencedHashes: msgspec.Raw
    addedHashes: msgspec.Raw
    removedHashes: msgspec.Raw


async def read_snapshot_body(request: Request, settings: Settings) -> bytes:
    # Escaping JSON text as a JSON string at most doubles its size.
    max_body_bytes = 2 * settings.max_snapshot_bytes + MAX_HASH_LIST_BYTES
    set_body_limit(request, max_bytes=max_body_bytes, error=SnapshotTooLargeError(settings))
    return await request.body()


def parse_snapshot_body(
    request: Request, body: bytes, settings: Settings
) -> tuple[CompressedContent, SnapshotMetadata]:
    if request.headers.get("Content-Type") == GZIP_MEDIA_TYPE:
        body = decompress_body(body, settings)
    with translate_parse_errors():
        fields = split_fields(body)
        content = compress_content(fields.pop("content", msgspec.Raw()))
        return content, validate_fields(SnapshotMetadata, fields)


async def read_patch_body(request: Request) -> bytes:
    error = ContentTooLargeError(
        "patch_too_large", f"the body exceeds the limit of {MAX_PATCH_BODY_BYTES} bytes"
    )
    set_body_limit(request, max_bytes=MAX_PATCH_BODY_BYTES, error=error)
    return await request.body()


def parse_patch_body(body: bytes) -> PatchUpload:
    with translate_parse_errors():
        return validate_fields(PatchUpload, split_fields(body))


def decompress_body(body: bytes, settings: Settings) -> bytes:
    max_bytes = 2 * settings.max_expanded_snapshot_bytes + MAX_HASH_LIST_BYTES
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    try:
        expanded_body = decompressor.decompress(body, max_bytes + 1)
    except zlib.error as error:
        raise InvalidInputError("invalid_request", f"the body is not gzip data: {error}") from error
    if len(expanded_body) > max_bytes:
        raise SnapshotTooLargeError(settings)
    if not decompressor.eof:
        raise InvalidInputError("invalid_request", "the gzip data of the body is truncated")
    return expanded_body


def parse_field(name: str, value: msgspec.Raw) -> object:
    if name == "content":
        return msgspec.json.decode(value, type=str)
    if len(value) > MAX_HASH_LIST_BYTES or bytes(value).count(b",") >= MAX_REFERENCED_HASH_COUNT:
        raise ValueError(
            f"{name} exceeds {MAX_REFERENCED_HASH_COUNT} items or {MAX_HASH_LIST_BYTES} bytes"
        )
    return msgspec.json.decode(value, type=list[str] | str | None)


def split_fields(body: bytes) -> dict[str, msgspec.Raw]:
    """Pydantic's own parser first builds every JSON value, at up to 40 times the body's size."""
    return cast(dict[str, msgspec.Raw], msgspec.json.decode(body, type=UnparsedFields))


def validate_fields(schema: type[UploadT], fields: dict[str, msgspec.Raw]) -> UploadT:
    return schema.model_validate({name: parse_field(name, value) for name, value in fields.items()})


@contextmanager
def translate_parse_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        raise RequestValidationError(error.errors(include_input=False)) from error
    except (msgspec.DecodeError, RecursionError, ValueError) as error:
        raise InvalidInputError("invalid_request", f"body: {error}") from error

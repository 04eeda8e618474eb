"""Receives the body of a file upload."""

from collections.abc import AsyncIterator

from starlette.datastructures import UploadFile
from starlette.requests import Request

from tinlet.api.body_limit import set_body_limit
from tinlet.errors import InvalidInputError
from tinlet.services.file_uploads import UploadLimit
from tinlet.storage.file_storage import CHUNK_BYTES

BINARY_MEDIA_TYPE = "application/octet-stream"
MULTIPART_MEDIA_TYPE = "multipart/form-data"
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        MULTIPART_MEDIA_TYPE: {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": BINARY_SCHEMA},
            }
        },
        BINARY_MEDIA_TYPE: {"schema": BINARY_SCHEMA},
    },
}


def is_multipart(request: Request) -> bool:
    return request.headers.get("Content-Type", "").startswith(MULTIPART_MEDIA_TYPE)


def limit_upload(request: Request, limit: UploadLimit) -> None:
    overhead_bytes = MAX_MULTIPART_OVERHEAD_BYTES if is_multipart(request) else 0
    set_body_limit(request, max_bytes=limit.max_bytes + overhead_bytes, error=limit.error)


def read_upload(request: Request, limit: UploadLimit) -> AsyncIterator[bytes]:
    """Return the chunks of the file. Reading them raises limit.error as soon as it applies."""
    limit_upload(request, limit)
    return read_file_part(request, limit) if is_multipart(request) else request.stream()


async def read_file_part(request: Request, limit: UploadLimit) -> AsyncIterator[bytes]:
    async with request.form(max_files=1, max_fields=10) as form:
        part = form.get("file")
        if not isinstance(part, UploadFile):
            raise InvalidInputError("invalid_request", "the form has no file part named file")
        if part.size and part.size > limit.max_bytes:
            raise limit.error
        while chunk := await part.read(CHUNK_BYTES):
            yield chunk


async def drain_upload(request: Request, limit: UploadLimit) -> None:
    """Discard the body, because a phone can see an earlier response as a connection reset."""
    limit_upload(request, limit)
    async for _ in request.stream():
        pass

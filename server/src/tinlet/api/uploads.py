"""Receives the body of a file upload."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from tempfile import SpooledTemporaryFile

from starlette.datastructures import UploadFile
from starlette.requests import Request

from tinlet.api.body_limit import set_body_limit
from tinlet.errors import ContentTooLargeError, InvalidInputError
from tinlet.settings import MEGABYTE

BINARY_MEDIA_TYPE = "application/octet-stream"
MULTIPART_MEDIA_TYPE = "multipart/form-data"
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
CHUNK_BYTES = MEGABYTE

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


@asynccontextmanager
async def receive_upload(
    request: Request, *, max_bytes: int
) -> AsyncIterator[AsyncIterator[bytes]]:
    """Wait for the whole file, then provide its chunks."""
    error = ContentTooLargeError("file_too_large", f"file exceeds the limit of {max_bytes} bytes")
    set_body_limit(request, max_bytes=max_bytes + MAX_MULTIPART_OVERHEAD_BYTES, error=error)
    async with spool_upload(request) as upload:
        if upload.size and upload.size > max_bytes:
            raise error
        yield read_chunks(upload)


async def read_chunks(upload: UploadFile) -> AsyncIterator[bytes]:
    while chunk := await upload.read(CHUNK_BYTES):
        yield chunk


@asynccontextmanager
async def spool_upload(request: Request) -> AsyncIterator[UploadFile]:
    """Receive into an unnamed temporary file, which the kernel removes if the process is killed."""
    if request.headers.get("Content-Type", "").startswith(MULTIPART_MEDIA_TYPE):
        async with request.form(max_files=1, max_fields=10) as form:
            part = form.get("file")
            if not isinstance(part, UploadFile):
                raise InvalidInputError("invalid_request", "the form has no file part named file")
            yield part
    else:
        with SpooledTemporaryFile(max_size=CHUNK_BYTES) as temporary_file:
            upload = UploadFile(temporary_file, size=0)  # type: ignore[arg-type]
            async for chunk in request.stream():
                await upload.write(chunk)
            await upload.seek(0)
            yield upload

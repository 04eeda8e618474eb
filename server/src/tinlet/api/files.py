import errno
import hashlib
import logging
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Path, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse, JSONResponse

from tinlet.api.authentication import CurrentAccount
from tinlet.api.dependencies import ContextDependency, DatabaseDependency
from tinlet.api.uploads import BINARY_MEDIA_TYPE, BINARY_SCHEMA, UPLOAD_REQUEST_BODY, receive_upload
from tinlet.errors import InsufficientStorageError, InvalidInputError
from tinlet.schemas.files import ContentHash, FileSummary, Usage
from tinlet.services import files

logger = logging.getLogger(__name__)
router = APIRouter(tags=["files"])

ContentHashParameter = Annotated[ContentHash, Path(alias="contentHash")]


@router.get("/files", response_model=list[ContentHash])
def list_files(
    context: ContextDependency,
    account: CurrentAccount,
    if_none_match: Annotated[str | None, Header()] = None,
) -> Response:
    """Returns the hashes of the files that are stored and not deleted, or 304 if unchanged."""
    content_hashes = files.list_content_hashes(context, account.id)
    digest = hashlib.sha256("".join(content_hashes).encode()).hexdigest()
    headers = {"ETag": f'"{digest}"', "Cache-Control": "no-store"}
    # A compressing proxy can add a prefix or a suffix to the ETag.
    if if_none_match and digest in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return JSONResponse(content_hashes, headers=headers)


# FastAPI reads a declared body before it authenticates, so the handler reads this one itself.
@router.put("/files/{contentHash}", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def put_file(
    context: ContextDependency,
    account: CurrentAccount,
    content_hash: ContentHashParameter,
    request: Request,
) -> FileSummary:
    """Stores a file under its SHA-256 hash. It is flushed to disk before the response.

    Errors: 403 `entitlement_expired`, 409 `file_already_stored`, 413 `file_too_large`,
    413 `quota_exceeded`, 422 `content_hash_mismatch`, 507 `storage_full`.
    """
    try:
        async with (
            receive_upload(request, max_bytes=context.settings.max_file_bytes) as chunks,
            context.file_storage.stage_file(chunks) as staged_file,
        ):
            actual_hash = staged_file.content_hash
            if actual_hash != content_hash:
                raise InvalidInputError(
                    "content_hash_mismatch",
                    f"contentHash mismatch: expected {content_hash}, received {actual_hash}",
                )
            await run_in_threadpool(files.store_file, context, account.id, staged_file)
    except OSError as error:
        if error.errno not in {errno.ENOSPC, errno.EDQUOT}:
            raise
        logger.error("upload failed: %s", error)
        raise InsufficientStorageError("storage_full", "the server's disk is full") from error
    return FileSummary.model_validate(staged_file)


@router.get(
    "/files/{contentHash}",
    response_class=FileResponse,
    responses={200: {"content": {BINARY_MEDIA_TYPE: {"schema": BINARY_SCHEMA}}}},
)
def get_file(
    context: ContextDependency, account: CurrentAccount, content_hash: ContentHashParameter
) -> FileResponse:
    """Returns the bytes of a file. Errors: 404 `file_not_found`."""
    return FileResponse(
        files.get_file_path(context, account.id, content_hash),
        media_type=BINARY_MEDIA_TYPE,
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )


@router.head("/files/{contentHash}", response_class=Response)
def check_file(
    context: ContextDependency, account: CurrentAccount, content_hash: ContentHashParameter
) -> FileResponse:
    """Answers 200 if the file is stored and not deleted, and otherwise 404."""
    return get_file(context, account, content_hash)


@router.delete("/files/{contentHash}", status_code=HTTPStatus.NO_CONTENT)
def delete_file(
    database: DatabaseDependency, account: CurrentAccount, content_hash: ContentHashParameter
) -> None:
    """Deletes a file, if it is stored and the current snapshot does not reference it."""
    with database.begin() as session:
        files.delete_file(session, account.id, content_hash)


@router.get("/usage")
def get_usage(context: ContextDependency, account: CurrentAccount) -> Usage:
    """Returns the size of the account's files, excluding deleted ones."""
    quota_bytes = context.settings.account_quota_bytes
    with context.database.begin() as session:
        return files.get_usage(session, account.id, quota_bytes=quota_bytes)

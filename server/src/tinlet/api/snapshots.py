from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from tinlet.api.authentication import CurrentAccount
from tinlet.api.body_limit import set_body_limit
from tinlet.api.compressed_response import build_compressed_response
from tinlet.api.dependencies import ContextDependency, DatabaseDependency
from tinlet.errors import PreconditionRequiredError
from tinlet.schemas.snapshots import MAX_REFERENCED_HASH_COUNT, SnapshotContent, SnapshotUpload
from tinlet.services import snapshots

router = APIRouter(prefix="/snapshot", tags=["snapshots"])

MAX_JSON_BYTES_PER_HASH = 70
ETAG_RESPONSE = {"headers": {"ETag": {"required": True, "schema": {"type": "string"}}}}
SNAPSHOT_REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": SnapshotUpload.model_json_schema()}},
}

OptionalHeader = Annotated[str | None, Header()]


@router.get("", response_model=SnapshotContent, responses={200: ETAG_RESPONSE, 304: ETAG_RESPONSE})
def get_snapshot(
    database: DatabaseDependency,
    account: CurrentAccount,
    request: Request,
    if_none_match: OptionalHeader = None,
) -> Response:
    """Returns the current snapshot, or 304 if it is unchanged. Errors: 404 `snapshot_not_found`."""
    with database.begin() as session:
        known_etag = parse_etag(if_none_match)
        if known_etag and known_etag == snapshots.find_etag(session, account.id):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": known_etag})
        snapshot = snapshots.get_snapshot(session, account.id)
    response = build_compressed_response(request, snapshot.compressed_content)
    response.headers["ETag"] = snapshots.format_etag(snapshot.content_hash)
    return response


# FastAPI reads a declared body before it authenticates, so the handler reads this one itself.
@router.put(
    "",
    status_code=HTTPStatus.NO_CONTENT,
    responses={204: ETAG_RESPONSE},
    openapi_extra={"requestBody": SNAPSHOT_REQUEST_BODY},
)
async def put_snapshot(
    context: ContextDependency,
    account: CurrentAccount,
    request: Request,
    response: Response,
    if_match: OptionalHeader = None,
    if_none_match: OptionalHeader = None,
) -> None:
    """Replaces the snapshot that `If-Match` names, or creates the first with `If-None-Match: *`.

    Errors: 412 `precondition_failed`, 413 `snapshot_too_large`, 428 `precondition_required`.
    """
    if not if_match and if_none_match != "*":
        raise PreconditionRequiredError(
            "precondition_required", "send If-Match, or If-None-Match: * for the first snapshot"
        )
    upload = await read_snapshot_upload(request, context.settings.max_snapshot_bytes)
    response.headers["ETag"] = await run_in_threadpool(
        snapshots.replace_snapshot, context, account.id, upload, expected_etag=parse_etag(if_match)
    )


def parse_etag(header_value: str | None) -> str | None:
    """Drop the weak prefix, which a compressing proxy adds."""
    return header_value.removeprefix("W/") if header_value else None


async def read_snapshot_upload(request: Request, max_content_bytes: int) -> SnapshotUpload:
    # Escaping JSON text as a JSON string at most doubles its size.
    max_body_bytes = 2 * max_content_bytes + MAX_REFERENCED_HASH_COUNT * MAX_JSON_BYTES_PER_HASH
    size_error = snapshots.SnapshotTooLargeError(max_content_bytes)
    set_body_limit(request, max_bytes=max_body_bytes, error=size_error)
    try:
        return SnapshotUpload.model_validate_json(await request.body())
    except ValidationError as error:
        raise RequestValidationError(error.errors(include_input=False)) from error

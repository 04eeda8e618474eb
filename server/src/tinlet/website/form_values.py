from http import HTTPStatus

from fastapi import Request
from starlette.exceptions import HTTPException


async def read_form_values(request: Request) -> dict[str, str]:
    # No page sends a multipart form, whose charset parameter would select any Python codec.
    if "multipart" in request.headers.get("Content-Type", "").lower():
        raise HTTPException(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "the form must be URL-encoded")
    async with request.form() as form_data:
        return {name: str(value) for name, value in form_data.items()}

from http import HTTPStatus

from fastapi import APIRouter, Depends

from tinlet.api.authentication import BearerToken, authenticate_request
from tinlet.api.dependencies import ContextDependency
from tinlet.schemas.accounts import CreatedSession
from tinlet.services import sessions

router = APIRouter(prefix="/sessions", tags=["sessions"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_session(context: ContextDependency, identity_token: BearerToken) -> CreatedSession:
    """Exchanges an identity token for a session token. A new account starts its trial."""
    return sessions.create_session(context, identity_token)


@router.delete(
    "/current", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(authenticate_request)]
)
def delete_current_session(context: ContextDependency, token: BearerToken) -> None:
    """Revokes the session token of this request."""
    sessions.revoke_session(context, token)

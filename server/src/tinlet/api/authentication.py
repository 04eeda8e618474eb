from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tinlet.api.dependencies import ContextDependency
from tinlet.errors import UnauthorizedError
from tinlet.models.account import Account
from tinlet.services.sessions import authenticate_token

bearer_scheme = HTTPBearer(
    auto_error=False, description="A session token, or an identity token of Apple or Google."
)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("missing_token", "the Authorization header has no Bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def authenticate_request(context: ContextDependency, token: BearerToken) -> Account:
    return authenticate_token(context, token)


CurrentAccount = Annotated[Account, Depends(authenticate_request)]

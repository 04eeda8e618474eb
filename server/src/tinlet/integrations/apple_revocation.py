"""Revokes the Sign in with Apple authorization of a deleted account."""

import time
from dataclasses import dataclass
from typing import Protocol

import httpx2
from joserfc import jwt
from joserfc.jwk import ECKey
from pydantic import BaseModel, ValidationError

from tinlet.errors import ApiError
from tinlet.integrations.identity import TrustedIssuer, verify_identity_token
from tinlet.integrations.identity_issuers import APPLE_ISSUER_URL

CLIENT_SECRET_LIFETIME_SECONDS = 300


class RevocationError(Exception):
    """A request to Apple failed. The message holds no token."""


class AuthorizationRevoker(Protocol):
    """Both methods raise RevocationError."""

    def fetch_refresh_token(self, *, authorization_code: str, subject: str) -> str | None:
        """Redeem the single-use authorization_code. Return None if it has another subject."""

    def revoke_token(self, refresh_token: str) -> None: ...


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


@dataclass(frozen=True, kw_only=True)
class AppleAuthorizationRevoker:
    issuer: TrustedIssuer
    team_id: str
    key_id: str
    private_key: ECKey
    http_client: httpx2.Client

    def fetch_refresh_token(self, *, authorization_code: str, subject: str) -> str | None:
        response = self._post_form(
            "/auth/token", code=authorization_code, grant_type="authorization_code"
        )
        try:
            tokens = TokenResponse.model_validate_json(response.content)
            identity = verify_identity_token(tokens.id_token, [self.issuer])
        except (ValidationError, ApiError) as error:
            raise RevocationError(f"token response rejected: {type(error).__name__}") from error
        return tokens.refresh_token if identity.subject == subject else None

    def revoke_token(self, refresh_token: str) -> None:
        self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def _post_form(self, path: str, **fields: str) -> httpx2.Response:
        credentials = {"client_id": self.issuer.audience, "client_secret": self._sign_secret()}
        try:
            response = self.http_client.post(APPLE_ISSUER_URL + path, data=credentials | fields)
            return response.raise_for_status()
        except httpx2.HTTPError as error:
            raise RevocationError(f"POST {path} failed: {error!r}") from error

    def _sign_secret(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self.team_id,
            "sub": self.issuer.audience,
            "aud": APPLE_ISSUER_URL,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        return jwt.encode({"alg": "ES256", "kid": self.key_id}, claims, self.private_key)

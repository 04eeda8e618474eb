"""Revokes the Sign in with Apple authorization of a deleted account."""

import logging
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

logger = logging.getLogger(__name__)

CLIENT_SECRET_LIFETIME_SECONDS = 300


class AuthorizationRevoker(Protocol):
    def revoke_authorization(self, *, authorization_code: str, subject: str) -> None:
        """Revoke if authorization_code belongs to subject. Failures are logged, not raised."""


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

    def revoke_authorization(self, *, authorization_code: str, subject: str) -> None:
        try:
            response = self._post_form(
                "/auth/token", code=authorization_code, grant_type="authorization_code"
            )
            tokens = TokenResponse.model_validate_json(response.content)
            if verify_identity_token(tokens.id_token, [self.issuer]).subject != subject:
                logger.warning("Apple revocation skipped: authorization_code has another subject")
                return
            self._post_form(
                "/auth/revoke", token=tokens.refresh_token, token_type_hint="refresh_token"
            )
        except (httpx2.HTTPError, ApiError) as error:
            logger.warning("Apple revocation failed: %r", error)
        except ValidationError:
            logger.warning("Apple revocation failed: the token response is malformed")

    def _post_form(self, path: str, **fields: str) -> httpx2.Response:
        credentials = {"client_id": self.issuer.audience, "client_secret": self._sign_secret()}
        response = self.http_client.post(APPLE_ISSUER_URL + path, data=credentials | fields)
        return response.raise_for_status()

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

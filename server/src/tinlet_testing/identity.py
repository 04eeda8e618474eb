"""A local issuer of identity tokens. The server verifies them like those of Apple and Google."""

import time

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from tinlet.integrations.identity import TrustedIssuer
from tinlet.models.account import IdentityProvider

ISSUER_NAME = "https://issuer.tinlet.test"
AUDIENCE = "tinlet-dev"
TOKEN_LIFETIME_SECONDS = 3600


class LocalIssuer:
    def __init__(self, private_key: RSAKey) -> None:
        self._private_key = private_key
        self._key_set = KeySet([private_key])

    def get_key_set(self, key_id: str) -> KeySet:
        return self._key_set

    def build_trusted_issuer(self) -> TrustedIssuer:
        return TrustedIssuer(
            provider=IdentityProvider.APPLE,
            issuer_names=[ISSUER_NAME],
            audience=AUDIENCE,
            key_source=self,
        )

    def issue_token(self, subject: str, **extra_claims: str) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": ISSUER_NAME,
            "aud": AUDIENCE,
            "sub": subject,
            "email": f"{subject}@example.com",
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
            **extra_claims,
        }
        return jwt.encode({"alg": "RS256", "kid": self._private_key.kid}, claims, self._private_key)

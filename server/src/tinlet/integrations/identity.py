"""Verifies OpenID Connect identity tokens."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from authlib.oauth2.claims import ClaimsOption
from authlib.oidc.core import IDToken
from joserfc import jws, jwt
from joserfc.errors import JoseError
from joserfc.jwk import KeySet
from pydantic import BaseModel

from tinlet.errors import UnauthorizedError
from tinlet.models.account import IdentityProvider

ALGORITHMS = ["RS256"]
CLOCK_SKEW_SECONDS = 60


class KeySource(Protocol):
    def get_key_set(self, key_id: str) -> KeySet:
        """Return the issuer's public keys, which include key_id if the issuer has that key."""


@dataclass(frozen=True, kw_only=True)
class TrustedIssuer:
    provider: IdentityProvider
    issuer_names: Sequence[str]
    audience: str
    key_source: KeySource

    def __post_init__(self) -> None:
        # Authlib skips the audience check for an empty value.
        if not self.audience:
            raise ValueError(f"audience of provider {self.provider} must not be empty")


@dataclass(frozen=True, kw_only=True)
class Identity:
    provider: IdentityProvider
    subject: str
    email: str | None
    # The app gives Apple the SHA-256 hash of a random nonce. Google's sign-in takes no nonce.
    nonce_hash: str | None = None


class UnverifiedHeader(BaseModel):
    kid: str


class UnverifiedClaims(BaseModel):
    iss: str


def verify_identity_token(token: str, issuers: Sequence[TrustedIssuer]) -> Identity:
    """Check the signature, issuer, audience and expiry of token."""
    try:
        unverified_token = jws.extract_compact(token.encode())
        key_id = UnverifiedHeader.model_validate(unverified_token.headers()).kid
        issuer_name = UnverifiedClaims.model_validate_json(unverified_token.payload).iss
        issuer = find_issuer(issuer_name, issuers)
        signed_token = jwt.decode(token, issuer.key_source.get_key_set(key_id), ALGORITHMS)
        # Authlib's client_id parameter also constrains azp, which Google sets to another client.
        audience_option = ClaimsOption(essential=True, value=issuer.audience)
        claims = IDToken(signed_token.claims, signed_token.header, {"aud": audience_option})
        claims.validate(leeway=CLOCK_SKEW_SECONDS)
    except JoseError as error:
        message = f"identity token rejected: {error.error}"
        raise UnauthorizedError("invalid_token", message) from error
    except (TypeError, ValueError) as error:
        raise UnauthorizedError("invalid_token", "identity token is malformed") from error
    return Identity(
        provider=issuer.provider,
        subject=claims["sub"],
        email=claims.get("email"),
        nonce_hash=claims.get("nonce"),
    )


def find_issuer(issuer_name: str, issuers: Sequence[TrustedIssuer]) -> TrustedIssuer:
    for issuer in issuers:
        if issuer_name in issuer.issuer_names:
            return issuer
    raise UnauthorizedError("invalid_token", "identity token has an untrusted issuer")

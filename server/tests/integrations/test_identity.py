import time
from base64 import urlsafe_b64encode
from unittest.mock import Mock

import httpx2
import pytest
from joserfc.jwk import OctKey, RSAKey

from tests.integrations.identity_tokens import (
    BUNDLE_ID,
    SIGNING_KEY,
    build_identity_token,
    build_jwks,
)
from tinlet.errors import UnauthorizedError
from tinlet.integrations.identity import Identity, verify_identity_token
from tinlet.integrations.identity_issuers import create_apple_issuer, create_google_issuer

GOOGLE_KEY = RSAKey.generate_key(2048, {"kid": "key-1"})
KEYS_BY_URL = {
    "https://appleid.apple.com/auth/keys": SIGNING_KEY,
    "https://www.googleapis.com/oauth2/v3/certs": GOOGLE_KEY,
}


def serve_jwks(request):
    return httpx2.Response(200, json=build_jwks(KEYS_BY_URL[str(request.url)]))


@pytest.fixture
def issuers():
    http_client = httpx2.Client(transport=httpx2.MockTransport(serve_jwks))
    return [
        create_apple_issuer(bundle_id=BUNDLE_ID, http_client=http_client),
        create_google_issuer(web_client_id="web-client", http_client=http_client),
    ]


def test_accepts_apple_token(issuers):
    identity = verify_identity_token(build_identity_token(email="a@example.com"), issuers)

    assert identity == Identity(provider="apple", subject="subject-1", email="a@example.com")


@pytest.mark.parametrize("issuer_name", ["https://accounts.google.com", "accounts.google.com"])
def test_accepts_google_token_issued_to_android_client(issuers, issuer_name):
    token = build_identity_token(
        key=GOOGLE_KEY, iss=issuer_name, aud="web-client", azp="android-client"
    )

    assert verify_identity_token(token, issuers).provider == "google"


def test_accepts_small_clock_skew(issuers):
    token = build_identity_token(iat=int(time.time()) + 30)

    assert verify_identity_token(token, issuers).subject == "subject-1"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"key": GOOGLE_KEY}, id="key of other issuer"),
        pytest.param({"iss": "https://issuer.example"}, id="untrusted issuer"),
        pytest.param({"aud": "other.app"}, id="other audience"),
        pytest.param({"aud": "web-client"}, id="audience of other issuer"),
        pytest.param({"aud": None}, id="missing audience"),
        pytest.param({"exp": 1_000_000_000}, id="expired"),
        pytest.param({"exp": None}, id="missing expiry"),
        pytest.param({"sub": None}, id="missing subject"),
    ],
)
def test_rejects_invalid_token(issuers, overrides):
    with pytest.raises(UnauthorizedError):
        verify_identity_token(build_identity_token(**overrides), issuers)


def test_rejects_symmetric_algorithm(issuers):
    token = build_identity_token(key=OctKey.generate_key(256, {"kid": "key-1"}), algorithm="HS256")

    with pytest.raises(UnauthorizedError):
        verify_identity_token(token, issuers)


@pytest.mark.parametrize(
    "header",
    [
        b'{"alg": "none"}',
        b'{"alg": []}',
        b'{"alg": "RS256", "kid": {}}',
        b'{"alg": "RS256", "crit": 1}',
        b'["alg"]',
        b'"alg"',
        b"1",
    ],
)
def test_rejects_malformed_header(issuers, header):
    _, payload, signature = build_identity_token().split(".")
    encoded_header = urlsafe_b64encode(header).decode().rstrip("=")

    with pytest.raises(UnauthorizedError):
        verify_identity_token(f"{encoded_header}.{payload}.{signature}", issuers)


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "..", "ü.ü.ü"])
def test_rejects_malformed_token(issuers, token):
    with pytest.raises(UnauthorizedError):
        verify_identity_token(token, issuers)


def test_issuer_rejects_empty_audience():
    with pytest.raises(ValueError, match="audience"):
        create_apple_issuer(bundle_id="", http_client=Mock())

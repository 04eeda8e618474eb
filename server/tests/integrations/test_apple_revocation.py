from urllib.parse import parse_qsl

import httpx2
import pytest
from joserfc import jwt
from joserfc.jwk import ECKey

from tests.integrations.identity_tokens import (
    BUNDLE_ID,
    SIGNING_KEY,
    build_identity_token,
    build_jwks,
)
from tinlet.integrations.apple_revocation import AppleAuthorizationRevoker, RevocationError
from tinlet.integrations.identity_issuers import create_apple_issuer

PRIVATE_KEY = ECKey.generate_key("P-256")


def create_revoker(*, token_status=200):
    """Return a revoker and the dictionary that records its requests."""
    forms_by_path = {}
    tokens = {"id_token": build_identity_token(sub="subject-1"), "refresh_token": "refresh-1"}
    responses_by_path = {
        "/auth/keys": httpx2.Response(200, json=build_jwks(SIGNING_KEY)),
        "/auth/token": httpx2.Response(token_status, json=tokens),
        "/auth/revoke": httpx2.Response(200),
    }

    def handle_request(request):
        forms_by_path[request.url.path] = dict(parse_qsl(request.content.decode()))
        return responses_by_path[request.url.path]

    http_client = httpx2.Client(transport=httpx2.MockTransport(handle_request))
    revoker = AppleAuthorizationRevoker(
        issuer=create_apple_issuer(bundle_id=BUNDLE_ID, http_client=http_client),
        team_id="TEAM",
        key_id="KEY",
        private_key=PRIVATE_KEY,
        http_client=http_client,
    )
    return revoker, forms_by_path


def test_exchanges_code_for_refresh_token():
    revoker, forms = create_revoker()

    refresh_token = revoker.fetch_refresh_token(authorization_code="code-1", subject="subject-1")

    assert (forms["/auth/token"]["code"], refresh_token) == ("code-1", "refresh-1")


def test_revokes_refresh_token():
    revoker, forms = create_revoker()

    revoker.revoke_token("refresh-1")

    assert forms["/auth/revoke"]["token"] == "refresh-1"


def test_client_secret_identifies_team_and_app():
    revoker, forms = create_revoker()

    revoker.revoke_token("refresh-1")

    secret = jwt.decode(forms["/auth/revoke"]["client_secret"], PRIVATE_KEY)
    assert secret.header["kid"] == "KEY"
    assert secret.claims["iss"] == "TEAM"
    assert secret.claims["sub"] == BUNDLE_ID
    assert secret.claims["aud"] == "https://appleid.apple.com"


def test_code_of_other_subject_yields_no_refresh_token():
    revoker, _ = create_revoker()

    assert revoker.fetch_refresh_token(authorization_code="code-1", subject="subject-2") is None


def test_rejected_code_raises_revocation_error():
    revoker, _ = create_revoker(token_status=400)

    with pytest.raises(RevocationError, match="/auth/token"):
        revoker.fetch_refresh_token(authorization_code="code-1", subject="subject-1")

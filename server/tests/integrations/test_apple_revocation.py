from urllib.parse import parse_qsl

import httpx2
from joserfc import jwt
from joserfc.jwk import ECKey

from tests.integrations.identity_tokens import (
    BUNDLE_ID,
    SIGNING_KEY,
    build_identity_token,
    build_jwks,
)
from tinlet.integrations.apple_revocation import AppleAuthorizationRevoker
from tinlet.integrations.identity_issuers import create_apple_issuer

PRIVATE_KEY = ECKey.generate_key("P-256")


def revoke_and_get_forms(*, subject="subject-1", token_status=200):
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
    revoker.revoke_authorization(authorization_code="code-1", subject=subject)
    return forms_by_path


def test_exchanges_code_and_revokes_refresh_token():
    forms = revoke_and_get_forms()

    assert forms["/auth/token"]["code"] == "code-1"
    assert forms["/auth/revoke"]["token"] == "refresh-1"


def test_client_secret_identifies_team_and_app():
    secret = jwt.decode(revoke_and_get_forms()["/auth/revoke"]["client_secret"], PRIVATE_KEY)

    assert secret.header["kid"] == "KEY"
    assert secret.claims["iss"] == "TEAM"
    assert secret.claims["sub"] == BUNDLE_ID
    assert secret.claims["aud"] == "https://appleid.apple.com"


def test_code_of_other_subject_is_not_revoked():
    assert "/auth/revoke" not in revoke_and_get_forms(subject="subject-2")


def test_rejected_code_is_logged(caplog):
    revoke_and_get_forms(token_status=400)

    assert "Apple revocation failed" in caplog.text

import time

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

BUNDLE_ID = "app.tinlet"
SIGNING_KEY = RSAKey.generate_key(2048, {"kid": "key-1"})


def build_jwks(*keys):
    return KeySet(list(keys)).as_dict(private=False)


def build_identity_token(*, key=SIGNING_KEY, algorithm="RS256", **overrides):
    """Sign the claims of an Apple identity token. An override of None omits the claim."""
    now = int(time.time())
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": BUNDLE_ID,
        "sub": "subject-1",
        "iat": now,
        "exp": now + 600,
    } | overrides
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode({"alg": algorithm, "kid": key.kid}, present_claims, key)

"""Apple and Google as issuers of identity tokens."""

import logging
import math
import threading
import time
from collections.abc import Callable

import httpx2
from joserfc.errors import JoseError
from joserfc.jwk import KeySet

from tinlet.errors import ServiceUnavailableError
from tinlet.integrations.identity import TrustedIssuer
from tinlet.models.account import IdentityProvider

logger = logging.getLogger(__name__)

APPLE_ISSUER_URL = "https://appleid.apple.com"
KEY_CACHE_SECONDS = 3600
MIN_FETCH_INTERVAL_SECONDS = 30


class RemoteKeySource:
    """Caches a JWKS document and fetches it again when it is stale or lacks a key."""

    def __init__(
        self, url: str, http_client: httpx2.Client, get_time: Callable[[], float] = time.monotonic
    ) -> None:
        self._url = url
        self._http_client = http_client
        self._get_time = get_time
        self._lock = threading.Lock()
        self._key_set = KeySet([])
        self._last_fetch_time = -math.inf
        self._has_fetch_failed = False

    def get_key_set(self, key_id: str) -> KeySet:
        with self._lock:
            interval = KEY_CACHE_SECONDS if self._has_key(key_id) else MIN_FETCH_INTERVAL_SECONDS
            if self._get_time() - self._last_fetch_time >= interval:
                self._fetch_key_set()
            # HTTP 401 would sign the user out, although the token may be valid.
            if self._has_fetch_failed and not self._has_key(key_id):
                raise ServiceUnavailableError(
                    "identity_provider_unavailable", f"cannot fetch signing keys from {self._url}"
                )
            return self._key_set

    def _has_key(self, key_id: str) -> bool:
        return any(key.kid == key_id for key in self._key_set.keys)

    def _fetch_key_set(self) -> None:
        self._last_fetch_time = self._get_time()
        try:
            response = self._http_client.get(self._url).raise_for_status()
            self._key_set = KeySet.import_key_set(response.json())
            self._has_fetch_failed = False
        except (httpx2.HTTPError, JoseError, KeyError, ValueError) as error:
            logger.warning("cannot fetch signing keys from %s: %r", self._url, error)
            self._has_fetch_failed = True


def create_apple_issuer(*, bundle_id: str, http_client: httpx2.Client) -> TrustedIssuer:
    return TrustedIssuer(
        provider=IdentityProvider.APPLE,
        issuer_names=[APPLE_ISSUER_URL],
        audience=bundle_id,
        key_source=RemoteKeySource(f"{APPLE_ISSUER_URL}/auth/keys", http_client),
    )


def create_google_issuer(*, web_client_id: str, http_client: httpx2.Client) -> TrustedIssuer:
    return TrustedIssuer(
        provider=IdentityProvider.GOOGLE,
        issuer_names=["https://accounts.google.com", "accounts.google.com"],
        audience=web_client_id,
        key_source=RemoteKeySource("https://www.googleapis.com/oauth2/v3/certs", http_client),
    )

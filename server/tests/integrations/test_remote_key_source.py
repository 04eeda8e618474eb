from unittest.mock import Mock

import httpx2
import pytest
from joserfc.jwk import RSAKey

from tests.integrations.identity_tokens import SIGNING_KEY, build_jwks
from tinlet.errors import ServiceUnavailableError
from tinlet.integrations.identity_issuers import RemoteKeySource

NEW_KEY = RSAKey.generate_key(2048, {"kid": "key-2"})


@pytest.fixture
def endpoint():
    return Mock(return_value=httpx2.Response(200, json=build_jwks(SIGNING_KEY)))


@pytest.fixture
def clock():
    return Mock(return_value=0)


@pytest.fixture
def key_source(endpoint, clock):
    """A source that fetched key-1 at time 0."""
    http_client = httpx2.Client(transport=httpx2.MockTransport(endpoint))
    key_source = RemoteKeySource("https://issuer.example/keys", http_client, clock)
    key_source.get_key_set("key-1")
    return key_source


def get_key_ids(key_source, key_id):
    return [key.kid for key in key_source.get_key_set(key_id).keys]


def test_known_key_is_cached(key_source, endpoint, clock):
    clock.return_value = 3599

    key_source.get_key_set("key-1")

    assert endpoint.call_count == 1


def test_withdrawn_key_is_dropped_after_one_hour(key_source, endpoint, clock):
    endpoint.return_value = httpx2.Response(200, json=build_jwks(NEW_KEY))
    clock.return_value = 3600

    assert get_key_ids(key_source, "key-1") == ["key-2"]


def test_unknown_key_is_fetched(key_source, endpoint, clock):
    endpoint.return_value = httpx2.Response(200, json=build_jwks(NEW_KEY))
    clock.return_value = 30

    assert get_key_ids(key_source, "key-2") == ["key-2"]


def test_fetch_for_unknown_key_is_rate_limited(key_source, endpoint, clock):
    clock.return_value = 29

    key_source.get_key_set("key-2")

    assert endpoint.call_count == 1


def test_outage_keeps_cached_key(key_source, endpoint, clock):
    endpoint.side_effect = httpx2.ConnectTimeout("timeout")
    clock.return_value = 7200

    assert get_key_ids(key_source, "key-1") == ["key-1"]


@pytest.mark.parametrize(("status", "body"), [(500, "{}"), (200, "<html>"), (200, "{}")])
def test_outage_with_unknown_key_raises_503(key_source, endpoint, clock, status, body):
    endpoint.return_value = httpx2.Response(status, text=body)
    clock.return_value = 30

    with pytest.raises(ServiceUnavailableError):
        key_source.get_key_set("key-2")

from dataclasses import replace
from unittest.mock import Mock, call

import pytest

from tests.stored_state import count_rows, set_days_ago
from tinlet.integrations.apple_revocation import AuthorizationRevoker, RevocationError
from tinlet.models.account import PendingRevocation
from tinlet.services.revocations import send_pending_revocations


@pytest.fixture
def revoker():
    revoker = Mock(AuthorizationRevoker)
    revoker.fetch_refresh_token.side_effect = ["refresh-1"]
    return revoker


@pytest.fixture
def integrations(integrations, revoker):
    return replace(integrations, apple_revoker=revoker)


def delete_account(client):
    client.request("DELETE", "/account", json={"authorizationCode": "code-1"}).raise_for_status()


def test_deletion_revokes_apple_authorization(client, revoker):
    delete_account(client)

    assert revoker.mock_calls == [
        call.fetch_refresh_token(authorization_code="code-1", subject="alice"),
        call.revoke_token("refresh-1"),
    ]


def test_completed_revocation_leaves_no_row(client, database):
    delete_account(client)

    assert count_rows(database, PendingRevocation) == 0


def test_worker_repeats_failed_code_exchange(client, context, revoker):
    revoker.fetch_refresh_token.side_effect = [RevocationError, "refresh-1"]
    delete_account(client)

    send_pending_revocations(context)

    revoker.revoke_token.assert_called_once_with("refresh-1")


def test_worker_repeats_failed_revocation_with_stored_token(client, context, revoker):
    revoker.revoke_token.side_effect = [RevocationError, None]
    delete_account(client)

    send_pending_revocations(context)

    assert revoker.revoke_token.mock_calls == [call("refresh-1"), call("refresh-1")]


def test_worker_drops_failed_revocation_after_retry_period(client, context, revoker):
    revoker.revoke_token.side_effect = RevocationError
    delete_account(client)
    set_days_ago(context.database, PendingRevocation.expires_at, 1)

    send_pending_revocations(context)

    assert count_rows(context.database, PendingRevocation) == 0

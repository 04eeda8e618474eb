import io
import json
from datetime import datetime
from unittest.mock import Mock
from uuid import uuid4

import pytest
import requests
from appstoreserverlibrary.models.Status import Status
from joserfc.jwk import ECKey

from tests.integrations.app_store_signer import AppStoreSigner
from tinlet.integrations.apple_receipts import AppleReceiptVerifier
from tinlet.integrations.receipts import InvalidReceiptError, Purchase, StoreUnavailableError

SIGNER = AppStoreSigner()
BUYER_ID, SENDER_ID = uuid4(), uuid4()
PAST = datetime.fromisoformat("2020-01-01T00:00:00Z")
FUTURE = datetime.fromisoformat("2099-01-01T00:00:00Z")
PAST_MS, FUTURE_MS = int(PAST.timestamp() * 1000), int(FUTURE.timestamp() * 1000)
TRANSACTION = {
    "originalTransactionId": "1000",
    "bundleId": "app.tinlet",
    "environment": "Production",
    "productId": "monthly",
    "expiresDate": FUTURE_MS,
    "appAccountToken": str(BUYER_ID),
}
RECEIPT = SIGNER.sign_payload(TRANSACTION)


def build_response(status_code, body):
    response = requests.Response()
    response.status_code = status_code
    response.raw = io.BytesIO(json.dumps(body).encode())
    return response


def build_status_response(status=Status.ACTIVE, *, renewal=None, **overrides):
    transaction = TRANSACTION | overrides
    renewal_info = {"environment": transaction["environment"]} | (renewal or {})
    item = {
        "status": status,
        "originalTransactionId": "1000",
        "signedTransactionInfo": SIGNER.sign_payload(transaction),
        "signedRenewalInfo": SIGNER.sign_payload(renewal_info),
    }
    return build_response(200, {"data": [{"lastTransactions": [item]}]})


@pytest.fixture(autouse=True)
def transport(monkeypatch):
    transport = Mock(return_value=build_status_response())
    monkeypatch.setattr("requests.adapters.HTTPAdapter.send", transport)
    return transport


def verify_receipt(receipt=RECEIPT):
    verifier = AppleReceiptVerifier(
        root_certificate=SIGNER.root_certificate,
        bundle_id="app.tinlet",
        app_id=1,
        issuer_id="issuer",
        key_id="KEY",
        private_key=ECKey.generate_key("P-256").as_pem(private=True),
        product_ids=["monthly"],
    )
    return verifier.verify_receipt(receipt, account_id=SENDER_ID)


def test_active_subscription_is_entitled():
    assert verify_receipt() == Purchase(
        purchase_id="1000",
        buyer_account_id=BUYER_ID,
        product_id="monthly",
        is_entitled=True,
        expires_at=FUTURE,
    )


def test_sender_is_buyer_without_account_token(transport):
    transport.return_value = build_status_response(appAccountToken=None)

    assert verify_receipt().buyer_account_id == SENDER_ID


def test_old_receipt_reports_latest_renewal():
    receipt = SIGNER.sign_payload(TRANSACTION | {"expiresDate": PAST_MS})

    assert verify_receipt(receipt).expires_at == FUTURE


def test_sandbox_receipt_is_checked_in_sandbox(transport):
    transport.return_value = build_status_response(environment="Sandbox")

    verify_receipt(SIGNER.sign_payload(TRANSACTION | {"environment": "Sandbox"}))

    expected_url = "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/1000"
    assert transport.call_args.args[0].url == expected_url


def test_cancelled_but_paid_up_subscription_is_entitled(transport):
    transport.return_value = build_status_response(renewal={"autoRenewStatus": 0})

    assert verify_receipt().is_entitled


def test_grace_period_is_entitled_until_its_end(transport):
    transport.return_value = build_status_response(
        Status.BILLING_GRACE_PERIOD,
        expiresDate=PAST_MS,
        renewal={"gracePeriodExpiresDate": FUTURE_MS},
    )

    purchase = verify_receipt()

    assert (purchase.is_entitled, purchase.expires_at) == (True, FUTURE)


@pytest.mark.parametrize("status", [Status.EXPIRED, Status.BILLING_RETRY])
def test_unpaid_subscription_is_not_entitled(transport, status):
    transport.return_value = build_status_response(status, expiresDate=PAST_MS)

    assert not verify_receipt().is_entitled


def test_refund_ends_subscription_at_revocation_date(transport):
    transport.return_value = build_status_response(Status.REVOKED, revocationDate=PAST_MS)

    purchase = verify_receipt()

    assert (purchase.is_entitled, purchase.expires_at) == (False, PAST)


@pytest.mark.parametrize(
    "receipt",
    [
        pytest.param(AppStoreSigner().sign_payload(TRANSACTION), id="forged chain"),
        pytest.param(RECEIPT[:-10] + "A" * 10, id="forged signature"),
        pytest.param(SIGNER.sign_payload(TRANSACTION | {"bundleId": "other"}), id="other app"),
        pytest.param(SIGNER.sign_payload(TRANSACTION | {"environment": "Xcode"}), id="Xcode"),
        pytest.param("abc", id="malformed"),
    ],
)
def test_invalid_receipt_is_rejected(receipt):
    with pytest.raises(InvalidReceiptError):
        verify_receipt(receipt)


def test_unknown_product_is_rejected(transport):
    transport.return_value = build_status_response(productId="other")

    with pytest.raises(InvalidReceiptError, match="productId"):
        verify_receipt()


@pytest.mark.parametrize("status_code", [401, 429, 500])
def test_error_response_is_an_outage(transport, status_code):
    transport.return_value = build_response(status_code, {})

    with pytest.raises(StoreUnavailableError):
        verify_receipt()


def test_timeout_is_an_outage(transport):
    transport.side_effect = requests.Timeout

    with pytest.raises(StoreUnavailableError):
        verify_receipt()

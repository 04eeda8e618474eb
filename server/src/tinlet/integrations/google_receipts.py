"""Reads and acknowledges subscriptions through the Google Play Developer API."""

import logging
import re
from collections.abc import Collection
from http import HTTPStatus
from uuid import UUID

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import AssertionClient
from joserfc.jwk import RSAKey
from pydantic import AwareDatetime, BaseModel, ValidationError

from tinlet.clock import get_current_time
from tinlet.integrations.receipts import InvalidReceiptError, Purchase, StoreUnavailableError
from tinlet.schemas.base import Schema

logger = logging.getLogger(__name__)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
TOKEN_URL = "https://oauth2.googleapis.com/token"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes one segment of a URL path.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.:=-]*", re.ASCII)
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
ENTITLED_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"}


class ServiceAccount(BaseModel):
    client_email: str
    private_key_id: str
    private_key: str


class LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(Schema):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class GoogleReceiptVerifier:
    def __init__(
        self,
        *,
        package_name: str,
        service_account: ServiceAccount,
        product_ids: Collection[str],
        transport: httpx2.BaseTransport | None = None,
    ) -> None:
        self._purchases_url = f"{API_URL}/{package_name}/purchases"
        self._product_ids = product_ids
        self._client = AssertionClient(
            token_endpoint=TOKEN_URL,
            issuer=service_account.client_email,
            subject=None,
            claims={"scope": OAUTH_SCOPE},
            key=RSAKey.import_key(service_account.private_key),
            header={"alg": "RS256", "kid": service_account.private_key_id},
            transport=transport,
        )

    def verify_receipt(self, receipt_token: str, *, account_id: UUID) -> Purchase:
        subscription = self._fetch_subscription(receipt_token)
        item = self._find_line_item(subscription)
        state = subscription.subscription_state
        is_unexpired = item.expiry_time is not None and item.expiry_time > get_current_time()
        is_entitled = state in ENTITLED_STATES or (
            state == "SUBSCRIPTION_STATE_CANCELED" and is_unexpired
        )
        is_incomplete = state == "SUBSCRIPTION_STATE_PENDING"
        if is_entitled and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            is_incomplete = not self._acknowledge_purchase(item.product_id, receipt_token)
        buyer_account_id = subscription.external_account_identifiers.obfuscated_external_account_id
        return Purchase(
            purchase_id=receipt_token,
            buyer_account_id=buyer_account_id or account_id,
            is_buyer_assumed=buyer_account_id is None,
            product_id=item.product_id,
            is_entitled=is_entitled,
            expires_at=item.expiry_time,
            replaced_purchase_id=subscription.linked_purchase_token,
            is_incomplete=is_incomplete,
        )

    def _fetch_subscription(self, purchase_token: str) -> SubscriptionPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("purchase token is malformed")
        response = self._send_request("GET", f"/subscriptionsv2/tokens/{purchase_token}")
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("Google Play returned a malformed response") from error

    def _find_line_item(self, subscription: SubscriptionPurchase) -> LineItem:
        for item in subscription.line_items:
            if item.product_id in self._product_ids:
                return item
        raise InvalidReceiptError("purchase has no known productId")

    def _acknowledge_purchase(self, product_id: str, purchase_token: str) -> bool:
        """Return True on success. Google refunds an unacknowledged purchase after 3 days."""
        path = f"/subscriptions/{product_id}/tokens/{purchase_token}:acknowledge"
        try:
            self._send_request("POST", path)
        except (InvalidReceiptError, StoreUnavailableError) as error:
            logger.warning("acknowledgement of product %s failed: %s", product_id, error)
            return False
        return True

    def _send_request(self, method: str, path: str) -> httpx2.Response:
        try:
            response = self._client.request(method, self._purchases_url + path)
        except (httpx2.HTTPError, AuthlibBaseError, ValueError) as error:
            message = f"Google Play request failed: {type(error).__name__}"
            raise StoreUnavailableError(message) from error
        if response.is_success:
            return response
        message = f"Google Play returned HTTP {response.status_code}"
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(message)
        raise StoreUnavailableError(message)

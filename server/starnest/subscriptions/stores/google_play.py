from datetime import datetime
from http import HTTPStatus
from http.client import HTTPException
from typing import Any

import httplib2
from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials
from google_auth_httplib2 import AuthorizedHttp
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError

from starnest.subscriptions.errors import InvalidPurchase, PurchasePending, StoreUnavailable
from starnest.subscriptions.models import SubscriptionState
from starnest.subscriptions.stores.base import PurchaseVerifier, VerifiedPurchase

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 15
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

# A cancelled subscription keeps its access until expiryTime.
STATE_BY_PLAY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionState.GRACE,
}


class GooglePlayVerifier(PurchaseVerifier):
    """A purchase's reference is its purchase token."""

    api_endpoint: str | None = None

    def __init__(self) -> None:
        if not settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH:
            raise StoreUnavailable("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH is not set.")
        credentials = Credentials.from_service_account_file(
            settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH, scopes=[SCOPE]
        )
        http = AuthorizedHttp(credentials, httplib2.Http(timeout=REQUEST_TIMEOUT_SECONDS))
        self._service = build(
            "androidpublisher", "v3", http=http, client_options={"api_endpoint": self.api_endpoint}
        )

    def read_reference(self, purchase_token: str) -> str:
        return purchase_token

    def fetch_purchase(self, reference: str) -> VerifiedPurchase:
        subscriptions = self._service.purchases().subscriptionsv2()
        purchase = self._execute_request(
            subscriptions.get(packageName=settings.GOOGLE_PLAY_PACKAGE_NAME, token=reference)
        )
        # The client returns a body that is not JSON as a string.
        if not isinstance(purchase, dict) or "subscriptionState" not in purchase:
            raise StoreUnavailable("Google Play answered 200 without a subscriptionState.")
        if purchase["subscriptionState"] == "SUBSCRIPTION_STATE_PENDING":
            raise PurchasePending("Google Play has not received the payment.")
        line_item = _find_line_item(purchase)
        # A resubscription in the Play Store has its identifiers only in outOfAppPurchaseContext.
        previous = purchase.get("outOfAppPurchaseContext", {})
        identifiers = purchase.get("externalAccountIdentifiers") or previous.get(
            "expiredExternalAccountIdentifiers", {}
        )
        return VerifiedPurchase(
            reference=reference,
            state=_get_state(purchase["subscriptionState"], line_item),
            period_ends_at=datetime.fromisoformat(line_item["expiryTime"]),
            will_renew=line_item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False),
            account_token=identifiers.get("obfuscatedExternalAccountId"),
            replaced_reference=purchase.get("linkedPurchaseToken"),
            needs_acknowledgement=purchase.get("acknowledgementState")
            == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    def acknowledge_purchase(self, reference: str) -> None:
        subscriptions = self._service.purchases().subscriptions()
        self._execute_request(
            subscriptions.acknowledge(
                packageName=settings.GOOGLE_PLAY_PACKAGE_NAME,
                subscriptionId=settings.SUBSCRIPTION_PRODUCT_ID,
                token=reference,
                body={},
            )
        )

    def _execute_request(self, request: Any) -> Any:
        try:
            with self._service:
                return request.execute()
        except HttpError as error:
            # The error's text holds the URL, and so the purchase token: it must not reach the log.
            if error.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidPurchase("Google Play does not know this purchase token.") from None
            raise StoreUnavailable(
                f"Google Play answered with status {error.status_code}."
            ) from None
        except (GoogleAuthError, httplib2.HttpLib2Error, HTTPException, OSError) as error:
            raise StoreUnavailable(
                f"The Google Play request failed: {type(error).__name__}."
            ) from error


def _find_line_item(purchase: dict[str, Any]) -> dict[str, Any]:
    line_items: list[dict[str, Any]] = purchase.get("lineItems", [])
    for line_item in line_items:
        if line_item["productId"] == settings.SUBSCRIPTION_PRODUCT_ID and "expiryTime" in line_item:
            return line_item
    raise InvalidPurchase("The purchase has no paid line item for SUBSCRIPTION_PRODUCT_ID.")


def _get_state(play_state: str, line_item: dict[str, Any]) -> SubscriptionState:
    state = STATE_BY_PLAY_STATE.get(play_state, SubscriptionState.EXPIRED)
    # freeTrial is an empty object, so only its key marks the trial.
    if state == SubscriptionState.ACTIVE and "freeTrial" in line_item.get("offerPhase", {}):
        return SubscriptionState.TRIAL
    return state

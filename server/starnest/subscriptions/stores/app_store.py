from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from django.conf import settings

from starnest.subscriptions.errors import InvalidPurchase, StoreUnavailable
from starnest.subscriptions.models import SubscriptionState
from starnest.subscriptions.stores.base import PurchaseVerifier, VerifiedPurchase

# App Review buys in the sandbox against the production server. The library's other environments
# skip the signature check, so the environment is never read from a payload.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
NOT_FOUND_ERRORS = (APIError.TRANSACTION_ID_NOT_FOUND, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND)


class AppStoreVerifier(PurchaseVerifier):
    """A purchase's reference is `<environment>:<originalTransactionId>`."""

    enable_online_checks = True

    def __init__(self) -> None:
        if not settings.APPLE_PRIVATE_KEY_PATH:
            raise StoreUnavailable("APPLE_PRIVATE_KEY_PATH is not set.")

    def create_client(self, environment: Environment) -> AppStoreServerAPIClient:
        return AppStoreServerAPIClient(
            signing_key=Path(settings.APPLE_PRIVATE_KEY_PATH).read_bytes(),
            key_id=settings.APPLE_KEY_ID,
            issuer_id=settings.APPLE_ISSUER_ID,
            bundle_id=settings.APPLE_BUNDLE_ID,
            environment=environment,
        )

    def create_signature_verifier(self, environment: Environment) -> SignedDataVerifier:
        return SignedDataVerifier(
            root_certificates=[
                Path(path).read_bytes() for path in settings.APPLE_ROOT_CERTIFICATE_PATHS
            ],
            enable_online_checks=self.enable_online_checks,
            environment=environment,
            bundle_id=settings.APPLE_BUNDLE_ID,
            app_apple_id=settings.APPLE_APP_ID,
        )

    def read_reference(self, purchase_token: str) -> str:
        for environment in ENVIRONMENTS:
            signature_verifier = self.create_signature_verifier(environment)
            try:
                transaction = signature_verifier.verify_and_decode_signed_transaction(
                    purchase_token
                )
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailable("The certificate revocation check failed.") from error
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise InvalidPurchase(
                        f"purchase_token failed verification: {error.status.name}."
                    ) from error
            else:
                return f"{environment.value}:{transaction.originalTransactionId}"
        raise InvalidPurchase(
            "purchase_token is from neither the production nor the sandbox environment."
        )

    def fetch_purchase(self, reference: str) -> VerifiedPurchase:
        environment_name, transaction_id = reference.split(":")
        environment = Environment(environment_name)
        signature_verifier = self.create_signature_verifier(environment)
        with _translate_store_errors():
            item = self._fetch_last_transaction(environment, transaction_id)
            transaction = signature_verifier.verify_and_decode_signed_transaction(
                item.signedTransactionInfo or ""
            )
            renewal = signature_verifier.verify_and_decode_renewal_info(
                item.signedRenewalInfo or ""
            )
        if transaction.productId != settings.SUBSCRIPTION_PRODUCT_ID:
            raise InvalidPurchase(
                f"productId {transaction.productId} is not SUBSCRIPTION_PRODUCT_ID."
            )
        state = _get_state(item.status, transaction)
        return VerifiedPurchase(
            reference=reference,
            state=state,
            period_ends_at=_get_period_end(state, transaction, renewal),
            will_renew=renewal.autoRenewStatus == AutoRenewStatus.ON,
            account_token=transaction.appAccountToken,
        )

    def _fetch_last_transaction(
        self, environment: Environment, transaction_id: str
    ) -> LastTransactionsItem:
        response = self.create_client(environment).get_all_subscription_statuses(transaction_id)
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == transaction_id:
                    return item
        raise InvalidPurchase(f"Transaction {transaction_id} is not a subscription.")


@contextmanager
def _translate_store_errors() -> Iterator[None]:
    try:
        yield
    except APIException as error:
        if error.api_error in NOT_FOUND_ERRORS:
            raise InvalidPurchase("The App Store does not know this transaction.") from error
        raise StoreUnavailable(
            f"The App Store answered with status {error.http_status_code}."
        ) from error
    except (requests.RequestException, VerificationException) as error:
        raise StoreUnavailable(
            f"The App Store status request failed: {type(error).__name__}."
        ) from error


def _get_state(
    status: Status | None, transaction: JWSTransactionDecodedPayload
) -> SubscriptionState:
    if transaction.revocationDate is not None:
        return SubscriptionState.EXPIRED
    if status == Status.ACTIVE:
        is_trial = transaction.offerDiscountType == OfferDiscountType.FREE_TRIAL
        return SubscriptionState.TRIAL if is_trial else SubscriptionState.ACTIVE
    return (
        SubscriptionState.GRACE
        if status == Status.BILLING_GRACE_PERIOD
        else SubscriptionState.EXPIRED
    )


def _get_period_end(
    state: SubscriptionState,
    transaction: JWSTransactionDecodedPayload,
    renewal: JWSRenewalInfoDecodedPayload,
) -> datetime:
    timestamp_ms = (
        renewal.gracePeriodExpiresDate
        if state == SubscriptionState.GRACE
        else transaction.expiresDate
    )
    if timestamp_ms is None:
        raise StoreUnavailable(f"The App Store sent no expiry date for state {state}.")
    return datetime.fromtimestamp(timestamp_ms / 1000, tz=UTC)

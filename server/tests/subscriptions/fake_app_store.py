from datetime import timedelta

import jwt
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.asymmetric import ec
from django.conf import settings

from starnest.subscriptions.stores.app_store import AppStoreVerifier
from tests.clock import frozen_clock
from tests.subscriptions.certificates import SigningChain

TRANSACTION_ID = "2000000123"


def to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


class LoopbackAppStoreVerifier(AppStoreVerifier):
    # The test certificates name no revocation server.
    enable_online_checks = False

    def create_client(self, environment):
        client = super().create_client(environment)
        # The library takes no base address.
        client._base_url = f"{settings.FAKE_APP_STORE_URL}/{environment.value}"
        return client


class FakeAppStore:
    """Holds one subscription, and answers Get All Subscription Statuses for it."""

    def __init__(self):
        self.chain = SigningChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.is_available = True
        self.request_count = 0
        self.status = Status.ACTIVE
        self.renewal = {"autoRenewStatus": 1}
        self.transaction = {
            "originalTransactionId": TRANSACTION_ID,
            "bundleId": settings.APPLE_BUNDLE_ID,
            "productId": settings.SUBSCRIPTION_PRODUCT_ID,
            "environment": "Production",
        }
        self.set_expiry(days=30)

    def set_expiry(self, **duration):
        self.transaction["expiresDate"] = to_milliseconds(frozen_clock.now + timedelta(**duration))

    def sign_transaction(self, chain=None, key=None):
        payload = {**self.transaction, "signedDate": to_milliseconds(frozen_clock.now)}
        return (chain or self.chain).sign_payload(payload, key)

    def handle_request(self, environ):
        self.request_count += 1
        if not self.is_available:
            return 503, {}
        bearer_token = environ["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
        jwt.decode(
            bearer_token, self.api_key.public_key(), ["ES256"], audience="appstoreconnect-v1"
        )
        environment = self.transaction["environment"]
        if environ["PATH_INFO"] != f"/{environment}/inApps/v1/subscriptions/{TRANSACTION_ID}":
            return 404, {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
        renewal = {"environment": environment, "signedDate": to_milliseconds(frozen_clock.now)}
        item = {
            "status": self.status,
            "originalTransactionId": TRANSACTION_ID,
            "signedTransactionInfo": self.sign_transaction(),
            "signedRenewalInfo": self.chain.sign_payload({**renewal, **self.renewal}),
        }
        return 200, {"data": [{"lastTransactions": [item]}]}

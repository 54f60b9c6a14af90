import re
from datetime import timedelta

from django.conf import settings

from starnest.subscriptions.stores.google_play import GooglePlayVerifier
from tests.clock import frozen_clock

ACCESS_TOKEN = "fake-access-token"


class LoopbackGooglePlayVerifier(GooglePlayVerifier):
    @property
    def api_endpoint(self):
        return settings.FAKE_GOOGLE_PLAY_URL


class FakeGooglePlay:
    """Answers the token exchange, subscriptionsv2.get and subscriptions.acknowledge."""

    def __init__(self):
        self.purchases = {}
        self.is_available = True
        self.can_acknowledge = True

    def add_purchase(self, token, *, state="ACTIVE", days=30, line_item=None, **fields):
        default_line_item = {
            "productId": settings.SUBSCRIPTION_PRODUCT_ID,
            "expiryTime": f"{frozen_clock.now + timedelta(days=days):%Y-%m-%dT%H:%M:%S}.000Z",
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{**default_line_item, **(line_item or {})}],
            **fields,
        }

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"].endswith("ACKNOWLEDGED")

    def handle_request(self, environ):
        route = f"{environ['REQUEST_METHOD']} {environ['PATH_INFO']}"
        if route == "POST /token":
            return 200, {"access_token": ACCESS_TOKEN, "expires_in": 3600}
        if environ.get("HTTP_AUTHORIZATION") != f"Bearer {ACCESS_TOKEN}":
            return 401, {}
        if not self.is_available:
            return 503, {}

        base = f"/androidpublisher/v3/applications/{settings.GOOGLE_PLAY_PACKAGE_NAME}/purchases"
        product_path = f"{base}/subscriptions/{settings.SUBSCRIPTION_PRODUCT_ID}"
        if match := re.fullmatch(f"POST {product_path}/tokens/(.+):acknowledge", route):
            if not self.can_acknowledge:
                return 503, {}
            self.purchases[match[1]]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            return 200, {}
        token = route.removeprefix(f"GET {base}/subscriptionsv2/tokens/")
        if token in self.purchases:
            return 200, self.purchases[token]
        return 400, {"error": {"code": 400, "message": "Invalid Value"}}

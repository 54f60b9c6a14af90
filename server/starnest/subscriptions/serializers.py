from typing import Any

from rest_framework import serializers

from starnest.core.fields import TextField
from starnest.subscriptions.models import Store, SubscriptionState

# An App Store token holds a chain of three certificates.
PURCHASE_TOKEN_MAX_LENGTH = 16_384


class PurchaseSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(Store.choices)
    purchase_token = TextField(max_length=PURCHASE_TOKEN_MAX_LENGTH)


class SubscriptionDetailsSerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(SubscriptionState.choices)
    expires_at = serializers.DateTimeField(allow_null=True)
    period_ends_at = serializers.DateTimeField(allow_null=True)
    will_renew = serializers.BooleanField()
    store = serializers.ChoiceField(Store.choices, allow_null=True)
    payer_email = serializers.EmailField(allow_null=True)
    is_payer = serializers.BooleanField()
    manage_url = serializers.URLField(allow_null=True)
    product_id = serializers.CharField()
    account_token = serializers.UUIDField(help_text="Passed to the store with a new purchase.")
    terms_url = serializers.URLField()
    privacy_url = serializers.URLField()

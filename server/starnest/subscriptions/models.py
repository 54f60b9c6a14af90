from datetime import datetime

from django.conf import settings
from django.db import models

from starnest.core.models import BaseModel, CiphertextField
from starnest.households.models import Household


class SubscriptionState(models.TextChoices):
    NONE = "none"
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


ACCESS_STATES = {SubscriptionState.TRIAL, SubscriptionState.ACTIVE, SubscriptionState.GRACE}


class Subscription(models.Model):
    """A household without a row is in the state `none`."""

    household = models.OneToOneField(
        Household, primary_key=True, on_delete=models.CASCADE, related_name="subscription"
    )
    state = models.CharField(
        max_length=7, choices=SubscriptionState, default=SubscriptionState.NONE
    )
    # The end of the paid or trial period, which clients show.
    expires_at = models.DateTimeField(null=True)
    # While a renewal is expected, access outlasts expires_at until this instant.
    renewal_deadline = models.DateTimeField(null=True)
    # When access last returned after it had ended.
    lapse_ended_at = models.DateTimeField(null=True)

    @property
    def access_ends_at(self) -> datetime | None:
        return self.renewal_deadline or self.expires_at

    def has_lapsed_between(self, start: datetime, end: datetime) -> bool:
        """Whether access was missing in the interval. Holds only if no write followed `end`."""
        has_expired = self.access_ends_at is not None and self.access_ends_at < end
        return has_expired or (self.lapse_ended_at is not None and self.lapse_ended_at > start)


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class Purchase(BaseModel):
    """A verified store subscription. A household's Subscription follows its longest one."""

    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="purchases")
    payer = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="purchases"
    )
    store = models.CharField(max_length=6, choices=Store)
    # The store's identifier, which is a secret for Google Play. Its hash makes it searchable.
    encrypted_reference = CiphertextField()
    reference_hash = models.CharField(max_length=64)
    state = models.CharField(max_length=7, choices=SubscriptionState)
    period_ends_at = models.DateTimeField()
    # Later than period_ends_at while a renewal is expected, and earlier after a refund.
    access_ends_at = models.DateTimeField()
    will_renew = models.BooleanField()
    # Null once the purchase can no longer become active.
    next_check_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["store", "reference_hash"], name="purchase_unique_reference"
            )
        ]

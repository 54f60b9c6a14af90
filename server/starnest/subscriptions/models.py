from django.db import models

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
    expires_at = models.DateTimeField(null=True)

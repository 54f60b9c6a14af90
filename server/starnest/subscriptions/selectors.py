from datetime import datetime

from starnest.households.models import Household
from starnest.subscriptions.models import ACCESS_STATES, Subscription


def get_subscription(household: Household) -> Subscription:
    """Return the stored subscription, or an unsaved one in the state `none`."""
    return getattr(household, "subscription", None) or Subscription(household_id=household.id)


def has_access(*, household: Household, now: datetime) -> bool:
    subscription = get_subscription(household)
    expires_at = subscription.expires_at
    return subscription.state in ACCESS_STATES and expires_at is not None and now < expires_at

from datetime import datetime

from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household
from starnest.subscriptions.models import ACCESS_STATES, Subscription, SubscriptionState
from starnest.subscriptions.selectors import get_subscription, has_access


def store_due_expiry(*, household: Household, now: datetime) -> bool:
    """Store the state `expired` once access has ended. Return whether `household` is stale."""
    if get_subscription(household).state not in ACCESS_STATES or has_access(
        household=household, now=now
    ):
        return False
    with lock_household(household.id, change=Change.NONE) as locked_household:
        due = Subscription.objects.filter(
            household=household, state__in=ACCESS_STATES, expires_at__lte=now
        )
        if due.update(state=SubscriptionState.EXPIRED):
            record_change(locked_household)
    return True

"""Decides how long a purchase gives access, and when its store is asked again."""

from datetime import datetime, timedelta

from starnest.subscriptions.models import ACCESS_STATES, Purchase, SubscriptionState
from starnest.subscriptions.stores.base import VerifiedPurchase

# From this long before the end of a period, every run of the periodic task checks the purchase.
RENEWAL_WINDOW = timedelta(minutes=15)
# How long an expected renewal may stay unconfirmed. It is granted in advance, because an outage
# of the job queue runs no code that could grant it.
RENEWAL_ALLOWANCE = timedelta(hours=72)

REGULAR_CHECK_INTERVAL = timedelta(hours=24)
FREQUENT_CHECK_INTERVAL = timedelta(hours=1)
# Billing retry, account hold and pause can all return to active within this time.
RECOVERY_WINDOW = timedelta(days=120)


def apply_verification(purchase: Purchase, verified: VerifiedPurchase, now: datetime) -> None:
    had_ended = purchase.state == SubscriptionState.EXPIRED
    purchase.state = verified.state
    purchase.period_ends_at = verified.period_ends_at
    purchase.will_renew = verified.will_renew
    if verified.state == SubscriptionState.EXPIRED:
        # A refund ends access before the end of the period.
        purchase.access_ends_at = min(
            verified.period_ends_at, purchase.access_ends_at if had_ended else now
        )
    elif _is_renewal_expected(verified, now):
        purchase.access_ends_at = verified.period_ends_at + RENEWAL_ALLOWANCE
    else:
        purchase.access_ends_at = verified.period_ends_at

    is_in_grace = verified.state == SubscriptionState.GRACE
    _schedule_check(
        purchase, now, FREQUENT_CHECK_INTERVAL if is_in_grace else REGULAR_CHECK_INTERVAL
    )
    if verified.needs_acknowledgement and verified.state in ACCESS_STATES:
        # The next check repeats the acknowledgement if it was lost.
        purchase.next_check_at = now


def apply_store_outage(purchase: Purchase, now: datetime) -> None:
    _schedule_check(purchase, now, FREQUENT_CHECK_INTERVAL)


def retire_purchase(purchase: Purchase, now: datetime) -> None:
    """End a purchase that was replaced, or that now pays for another household."""
    purchase.state = SubscriptionState.EXPIRED
    purchase.access_ends_at = min(purchase.access_ends_at, now)
    purchase.will_renew = False
    purchase.next_check_at = None


def _is_renewal_expected(verified: VerifiedPurchase, now: datetime) -> bool:
    """A payment that still fails as the grace period ends is no longer expected."""
    is_period_ending = now >= verified.period_ends_at - RENEWAL_WINDOW
    has_payment_failed = verified.state == SubscriptionState.GRACE and is_period_ending
    return verified.will_renew and not has_payment_failed


def _schedule_check(purchase: Purchase, now: datetime, interval: timedelta) -> None:
    time_since_expiry = now - purchase.access_ends_at
    if time_since_expiry < timedelta():
        purchase.next_check_at = min(now + interval, purchase.period_ends_at - RENEWAL_WINDOW)
    elif time_since_expiry < RENEWAL_ALLOWANCE:
        purchase.next_check_at = now + FREQUENT_CHECK_INTERVAL
    elif time_since_expiry < RECOVERY_WINDOW:
        purchase.next_check_at = now + REGULAR_CHECK_INTERVAL
    else:
        purchase.next_check_at = None

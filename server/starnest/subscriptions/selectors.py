from datetime import datetime
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.db.models import Q, QuerySet

from starnest.accounts.models import Account
from starnest.core.crypto import hash_token
from starnest.households.models import Household
from starnest.subscriptions.models import (
    ACCESS_STATES,
    Purchase,
    Store,
    Subscription,
    SubscriptionState,
)


def get_subscription(household: Household) -> Subscription:
    """Return the stored subscription, or an unsaved one in the state `none`."""
    return getattr(household, "subscription", None) or Subscription(household_id=household.id)


def get_effective_state(holder: Subscription | Purchase, now: datetime) -> str:
    """Return the stored state, or `expired` once `access_ends_at` has passed."""
    has_ended = holder.access_ends_at is None or holder.access_ends_at <= now
    if holder.state in ACCESS_STATES and has_ended:
        return SubscriptionState.EXPIRED
    return holder.state


def has_access(*, household: Household, now: datetime) -> bool:
    return get_effective_state(get_subscription(household), now) in ACCESS_STATES


def list_subscriptions_with_access(*, now: datetime) -> QuerySet[Subscription]:
    has_not_ended = Q(expires_at__gt=now) | Q(renewal_deadline__gt=now)
    return Subscription.objects.filter(has_not_ended, state__in=ACCESS_STATES)


def find_purchase(*, store: str, reference: str) -> Purchase | None:
    return Purchase.objects.filter(store=store, reference_hash=hash_token(reference)).first()


def find_current_purchase(household: Household) -> Purchase | None:
    purchases = household.purchases.select_related("payer")
    return purchases.order_by("access_ends_at", "created_at").last()


def get_subscription_details(
    *, household: Household, account: Account, now: datetime
) -> dict[str, Any]:
    subscription = get_subscription(household)
    purchase = find_current_purchase(household)
    # A payer who has left the household is no longer named to it.
    payer = purchase.payer if purchase else None
    is_payer_present = payer is not None and payer.household_id == household.id
    return {
        "state": get_effective_state(subscription, now),
        "expires_at": subscription.expires_at,
        "period_ends_at": purchase.period_ends_at if purchase else subscription.expires_at,
        "will_renew": purchase is not None and purchase.will_renew,
        "store": purchase.store if purchase else None,
        "payer_email": payer.email if payer and is_payer_present else None,
        "is_payer": payer == account,
        "manage_url": _get_manage_url(purchase.store) if purchase else None,
        "product_id": settings.SUBSCRIPTION_PRODUCT_ID,
        "account_token": household.id,
        "terms_url": settings.TERMS_URL,
        "privacy_url": settings.PRIVACY_URL,
    }


def _get_manage_url(store: str) -> str:
    if store == Store.APPLE:
        return "https://apps.apple.com/account/subscriptions"
    query = {"sku": settings.SUBSCRIPTION_PRODUCT_ID, "package": settings.GOOGLE_PLAY_PACKAGE_NAME}
    return f"https://play.google.com/store/account/subscriptions?{urlencode(query)}"

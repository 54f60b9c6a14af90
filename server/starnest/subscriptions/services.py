import logging
from datetime import datetime
from uuid import UUID

from starnest.accounts.models import Account
from starnest.core.clock import get_current_time
from starnest.core.crypto import decrypt_text, encrypt_text, hash_token
from starnest.core.database import release_connection
from starnest.households.locking import Change, lock_household, lock_households, record_change
from starnest.households.models import Household
from starnest.subscriptions.errors import (
    InvalidPurchase,
    PurchaseInUse,
    PurchasePending,
    StoreUnavailable,
)
from starnest.subscriptions.models import ACCESS_STATES, Purchase, Subscription, SubscriptionState
from starnest.subscriptions.renewal import apply_store_outage, apply_verification, retire_purchase
from starnest.subscriptions.selectors import (
    find_current_purchase,
    find_purchase,
    get_effective_state,
    get_subscription,
    has_access,
)
from starnest.subscriptions.stores.base import VerifiedPurchase, get_verifier

logger = logging.getLogger(__name__)


def store_due_expiry(*, household: Household, now: datetime) -> bool:
    """Store the state `expired` once access has ended. Return whether `household` is stale."""
    if not _is_expiry_due(household, now):
        return False
    with lock_household(household.id, change=Change.NONE) as locked_household:
        if _is_expiry_due(locked_household, now):
            Subscription.objects.filter(household=household).update(state=SubscriptionState.EXPIRED)
            record_change(locked_household)
    return True


def _is_expiry_due(household: Household, now: datetime) -> bool:
    is_stored_as_active = get_subscription(household).state in ACCESS_STATES
    return is_stored_as_active and not has_access(household=household, now=now)


def set_subscription(
    *,
    household: Household,
    state: str,
    expires_at: datetime | None,
    renewal_deadline: datetime | None = None,
) -> None:
    """Store the subscription of a locked `household`, and bump its version if that changes it."""
    subscription = get_subscription(household)
    stored_values = (subscription.state, subscription.expires_at, subscription.renewal_deadline)
    if stored_values == (state, expires_at, renewal_deadline):
        return
    now = get_current_time()
    if (
        state in ACCESS_STATES
        and get_effective_state(subscription, now) == SubscriptionState.EXPIRED
    ):
        subscription.lapse_ended_at = now
    subscription.state = state
    subscription.expires_at = expires_at
    subscription.renewal_deadline = renewal_deadline
    subscription.save()
    household.subscription = subscription
    record_change(household)


def record_purchase(
    *, household: Household, payer: Account, store: str, purchase_token: str
) -> Household:
    """Verify `purchase_token` with its store and bind it. Return the updated household."""
    release_connection()
    verifier = get_verifier(store)
    verified = verifier.fetch_purchase(verifier.read_reference(purchase_token))
    named_household_id = _find_named_household_id(verified)
    if named_household_id not in (None, household.id):
        raise PurchaseInUse

    # Resubscribing keeps an App Store reference, so the buyer can bring it to a new household.
    purchase = find_purchase(store=store, reference=verified.reference)
    if purchase and purchase.household_id != household.id and named_household_id:
        _release_purchase(purchase)

    with lock_household(household.id, change=Change.NONE) as household:
        purchase = find_purchase(store=store, reference=verified.reference) or Purchase(
            household=household,
            store=store,
            encrypted_reference=encrypt_text(verified.reference),
            reference_hash=hash_token(verified.reference),
        )
        if purchase.household_id != household.id:
            raise PurchaseInUse
        purchase.payer_id = purchase.payer_id or payer.id
        _store_verification(household, purchase, verified)
    _acknowledge_if_needed(store, verified)
    return household


def refresh_purchase(*, purchase_id: UUID) -> None:
    """Ask the store for the current status of a purchase, and store it."""
    purchase = Purchase.objects.filter(id=purchase_id).first()
    if purchase is None:
        return
    verified = _fetch_status(purchase)
    with lock_households([purchase.household_id]) as households:
        purchase = Purchase.objects.filter(id=purchase_id).first()
        if purchase is None:
            return
        [household] = households
        if verified and _find_named_household_id(verified) in (None, household.id):
            _store_verification(household, purchase, verified)
        else:
            update_purchase = retire_purchase if verified else apply_store_outage
            update_purchase(purchase, get_current_time())
            purchase.save()
            _follow_current_purchase(household)
    if verified:
        _acknowledge_if_needed(purchase.store, verified)


def _fetch_status(purchase: Purchase) -> VerifiedPurchase | None:
    release_connection()
    try:
        verifier = get_verifier(purchase.store)
        return verifier.fetch_purchase(decrypt_text(purchase.encrypted_reference))
    # A refusal of a purchase that was once verified counts as an outage: a wrong product id or
    # package name in the settings must not expire every paying household at once.
    except (InvalidPurchase, PurchasePending, StoreUnavailable) as error:
        logger.warning("Purchase %s was not verified: %s", purchase.id, error.detail)
        return None


def _find_named_household_id(verified: VerifiedPurchase) -> UUID | None:
    """Return the household that the purchase was made for, unless it has been deleted."""
    try:
        household_id = UUID(verified.account_token or "")
    except ValueError:
        return None
    return household_id if Household.objects.filter(id=household_id).exists() else None


def _release_purchase(purchase: Purchase) -> None:
    with lock_households([purchase.household_id]) as households:
        for household in households:
            retire_purchase(purchase, get_current_time())
            purchase.save()
            _follow_current_purchase(household)
            purchase.delete()


def _store_verification(
    household: Household, purchase: Purchase, verified: VerifiedPurchase
) -> None:
    now = get_current_time()
    if purchase.will_renew != verified.will_renew:
        record_change(household)
    apply_verification(purchase, verified, now)
    purchase.save()
    if verified.replaced_reference:
        replaced_hash = hash_token(verified.replaced_reference)
        for replaced in household.purchases.filter(reference_hash=replaced_hash):
            retire_purchase(replaced, now)
            replaced.save()
    _follow_current_purchase(household)


def _follow_current_purchase(household: Household) -> None:
    if purchase := find_current_purchase(household):
        is_renewal_expected = purchase.access_ends_at > purchase.period_ends_at
        set_subscription(
            household=household,
            state=get_effective_state(purchase, get_current_time()),
            expires_at=min(purchase.period_ends_at, purchase.access_ends_at),
            renewal_deadline=purchase.access_ends_at if is_renewal_expected else None,
        )


def _acknowledge_if_needed(store: str, verified: VerifiedPurchase) -> None:
    if not verified.needs_acknowledgement or verified.state not in ACCESS_STATES:
        return
    release_connection()
    try:
        get_verifier(store).acknowledge_purchase(verified.reference)
    except (InvalidPurchase, StoreUnavailable) as error:
        logger.warning("The acknowledgement failed and will be repeated: %s", error.detail)

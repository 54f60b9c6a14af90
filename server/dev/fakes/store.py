import re
from datetime import datetime, timedelta

from starnest.core.clock import get_current_time
from starnest.core.crypto import hash_token
from starnest.subscriptions.errors import InvalidPurchase
from starnest.subscriptions.models import Purchase, SubscriptionState
from starnest.subscriptions.stores.base import PurchaseVerifier, VerifiedPurchase

TOKEN_PATTERN = re.compile(r"fake\.(?P<state>trial|active|grace|expired)\.[\w-]+", re.ASCII)
PERIOD_LENGTHS: dict[str, timedelta] = {
    SubscriptionState.TRIAL: timedelta(days=14),
    SubscriptionState.ACTIVE: timedelta(days=30),
    SubscriptionState.GRACE: timedelta(days=16),
}


def get_period_end(state: str) -> datetime:
    return get_current_time() + PERIOD_LENGTHS.get(state, timedelta())


class FakePurchaseVerifier(PurchaseVerifier):
    """Accepts the app's fake tokens, `fake.<state>.<id>`.

    The token gives the first state. After that the stored purchase is the store's record, which
    POST /dev/subscription edits, and which expires when its period ends.
    """

    def read_reference(self, purchase_token: str) -> str:
        return purchase_token

    def fetch_purchase(self, reference: str) -> VerifiedPurchase:
        match = TOKEN_PATTERN.fullmatch(reference)
        if match is None:
            raise InvalidPurchase
        stored = Purchase.objects.filter(reference_hash=hash_token(reference)).first()
        state = stored.state if stored else match["state"]
        if state == SubscriptionState.NONE:
            raise InvalidPurchase
        period_ends_at = stored.period_ends_at if stored else get_period_end(state)
        is_running = get_current_time() < period_ends_at
        return VerifiedPurchase(
            reference=reference,
            state=SubscriptionState(state) if is_running else SubscriptionState.EXPIRED,
            period_ends_at=period_ends_at,
            will_renew=is_running,
        )

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from starnest.subscriptions.models import SubscriptionState


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """The current status of a subscription, as its store reports it."""

    reference: str
    state: SubscriptionState
    period_ends_at: datetime
    will_renew: bool
    account_token: str | None = None
    replaced_reference: str | None = None
    needs_acknowledgement: bool = False


class PurchaseVerifier(ABC):
    """Each method raises InvalidPurchase, PurchasePending or StoreUnavailable on failure."""

    @abstractmethod
    def read_reference(self, purchase_token: str) -> str:
        """Return the store's permanent identifier for the subscription of `purchase_token`."""

    @abstractmethod
    def fetch_purchase(self, reference: str) -> VerifiedPurchase: ...

    def acknowledge_purchase(self, reference: str) -> None:
        """Called only for a purchase with `needs_acknowledgement`."""
        raise NotImplementedError


def get_verifier(store: str) -> PurchaseVerifier:
    verifier_class: type[PurchaseVerifier] = import_string(settings.PURCHASE_VERIFIERS[store])
    return verifier_class()

from datetime import datetime

from starnest.households.locking import Change, lock_household
from starnest.households.models import Household
from starnest.subscriptions.services import store_due_expiry


def apply_elapsed_time(*, household: Household, now: datetime) -> Household:
    """Close ended dates and store a due expiry, so that /sync does not depend on the job runner.

    Returns the current household. Makes no query when neither is due.
    """
    is_stale = store_due_expiry(household=household, now=now)
    if not is_stale and now < household.next_close_at:
        return household
    # Taking the lock sends household_locked, which closes the dates.
    with lock_household(household.id, change=Change.NONE) as current_household:
        return current_household

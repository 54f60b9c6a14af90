from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from starnest.accounts.models import Account
from starnest.accounts.selectors import list_parents
from starnest.core.errors import Conflict, NotFound, PermissionDenied
from starnest.households.errors import HouseholdRequired
from starnest.households.locking import Change, lock_households
from starnest.households.models import Household


@contextmanager
def lock_account(
    account: Account, *other_household_ids: UUID
) -> Iterator[dict[UUID | None, Household]]:
    """Lock the household of `account`, the other households and then the account's row.

    Yields the households by id, and refreshes `account.is_owner`, which may have changed since
    the request was authenticated.
    """
    household_ids = filter(None, [account.household_id, *other_household_ids])
    with lock_households(list(household_ids), change=Change.FULL) as households:
        stored_account = (
            Account.objects.select_for_update(no_key=True).filter(id=account.id).first()
        )
        if stored_account is None or stored_account.household_id != account.household_id:
            raise Conflict("A concurrent request changed the account's household.")
        account.is_owner = stored_account.is_owner
        yield {household.id: household for household in households}


@contextmanager
def lock_membership(account: Account) -> Iterator[Household]:
    """Like lock_account, for an account that must have a household. Yields that household."""
    if account.household_id is None:
        raise HouseholdRequired
    with lock_account(account) as households:
        yield households[account.household_id]


def get_parent(*, household: Household, parent_id: UUID) -> Account:
    try:
        return list_parents(household_id=household.id).get(id=parent_id)
    except Account.DoesNotExist:
        raise NotFound from None


def require_owner(account: Account) -> None:
    if not account.is_owner:
        raise PermissionDenied("Only an owner can manage another parent's account.")


def grant_ownership(*, account: Account, parent_id: UUID) -> Account:
    with lock_membership(account) as household:
        parent = get_parent(household=household, parent_id=parent_id)
        require_owner(account)
        parent.is_owner = True
        parent.save(update_fields=["is_owner"])
        return parent


def set_household(*, account: Account, household: Household | None) -> None:
    """Make `account` a co-parent of `household`, or of none. The caller holds the locks."""
    account.invitations.all().delete()
    account.household = household
    account.is_owner = False
    account.needs_review = False
    account.save(update_fields=["household", "is_owner", "needs_review"])

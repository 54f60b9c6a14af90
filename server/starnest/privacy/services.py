"""Every way in which an account leaves a household, with the data that goes with it."""

from uuid import UUID

from starnest.accounts.errors import AlreadyInHousehold
from starnest.accounts.limits import MAX_PARENTS
from starnest.accounts.models import Account, AccountToken, MagicLink
from starnest.accounts.selectors import is_sole_owner, list_parents
from starnest.accounts.services import membership
from starnest.accounts.services.invitations import get_invitation_by_code
from starnest.accounts.services.tokens import revoke_other_tokens
from starnest.calendars.services.grants import delete_google_grants
from starnest.core.errors import PermissionDenied
from starnest.core.jobs import queue_task_on_commit
from starnest.core.validation import check_row_limit
from starnest.households.models import Household
from starnest.privacy.errors import HouseholdDeletionUnconfirmed
from starnest.privacy.models import PendingFileDeletion


def delete_account(*, account: Account) -> None:
    """Delete `account`, and its household when no other owner remains."""
    with membership.lock_account(account) as households:
        if household := households.get(account.household_id):
            _leave_household(account, household)
        MagicLink.objects.filter(email=account.email).delete()
        account.delete()


def remove_parent(*, account: Account, parent_id: UUID) -> None:
    """Remove a parent from the household of `account`. Any parent but a sole owner can leave."""
    with membership.lock_membership(account) as household:
        parent = membership.get_parent(household=household, parent_id=parent_id)
        if parent.id != account.id:
            membership.require_owner(account)
        elif is_sole_owner(account):
            raise PermissionDenied("A sole owner has to grant ownership before leaving.")
        _leave_household(parent, household)
        parent.tokens.all().delete()


def accept_invitation(
    *, token: AccountToken, code: str, confirm_household_deletion: bool
) -> Account:
    account = token.account
    household_id = get_invitation_by_code(code=code).household_id
    if account.household_id == household_id:
        raise AlreadyInHousehold
    with membership.lock_account(account, household_id) as households:
        # Read again under the lock: a parallel request may have used or withdrawn it.
        get_invitation_by_code(code=code).delete()
        # An unused invitation to the same address would let the parent rejoin after a removal.
        households[household_id].invitations.filter(email=account.email).delete()
        check_row_limit(list_parents(household_id=household_id), limit=MAX_PARENTS, name="parents")
        if previous_household := households.get(account.household_id):
            if is_sole_owner(account) and not confirm_household_deletion:
                raise HouseholdDeletionUnconfirmed
            _leave_household(account, previous_household)
        membership.set_household(account=account, household=households[household_id])
        # The account's other phones hold a cache of the previous household.
        revoke_other_tokens(token=token)
    return account


def _leave_household(account: Account, household: Household) -> None:
    is_last_owner = is_sole_owner(account)
    delete_google_grants(household=household, account=account)
    membership.set_household(account=account, household=None)
    if is_last_owner:
        _delete_household(household)


def _delete_household(household: Household) -> None:
    for parent in list_parents(household_id=household.id):
        membership.set_household(account=parent, household=None)
        parent.tokens.all().delete()
    delete_google_grants(household=household)
    PendingFileDeletion.objects.get_or_create(household_id=household.id)
    queue_task_on_commit("starnest.privacy.tasks.delete_household_files", str(household.id))
    household.delete()

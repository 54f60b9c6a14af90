from uuid import UUID

from django.db.models import QuerySet

from starnest.accounts.models import Account, Invitation
from starnest.core.clock import get_current_time


def list_parents(*, household_id: UUID) -> QuerySet[Account]:
    return Account.objects.filter(household_id=household_id).order_by("-is_owner", "created_at")


def list_pending_invitations(*, household_id: UUID) -> QuerySet[Invitation]:
    return Invitation.objects.filter(household_id=household_id, expires_at__gt=get_current_time())


def is_sole_owner(account: Account) -> bool:
    if account.household_id is None or not account.is_owner:
        return False
    other_parents = list_parents(household_id=account.household_id).exclude(id=account.id)
    return not other_parents.filter(is_owner=True).exists()

from uuid import UUID, uuid4

from starnest.accounts import limits
from starnest.accounts.errors import InvalidInvitation
from starnest.accounts.models import Account, Invitation
from starnest.accounts.selectors import list_parents, list_pending_invitations
from starnest.accounts.services.membership import lock_membership
from starnest.core.clock import get_current_time
from starnest.core.crypto import compute_keyed_hash, generate_code, normalize_code
from starnest.core.errors import ValidationFailed
from starnest.core.validation import check_row_limit, find_created_row
from starnest.households.locking import lock_household


def create_invitation(*, account: Account, invitation_id: UUID | None, email: str) -> Invitation:
    """Create an invitation without a code. It replaces an earlier one to the same `email`."""
    with lock_membership(account) as household:
        if invitation := find_created_row(account.invitations.all(), invitation_id):
            return invitation
        parents = list_parents(household_id=household.id)
        if email:
            if parents.filter(email=email).exists():
                raise ValidationFailed(fields={"email": ["They’re already a parent here."]})
            household.invitations.filter(email=email).delete()
        check_row_limit(
            parents,
            limit=limits.MAX_PARENTS,
            name="parents and pending invitations",
            added_count=list_pending_invitations(household_id=household.id).count() + 1,
        )
        return household.invitations.create(
            id=invitation_id or uuid4(),
            invited_by=account,
            email=email,
            expires_at=get_current_time() + limits.INVITATION_LIFETIME,
        )


def issue_invitation_code(*, invitation: Invitation) -> str:
    """Return a new code as XXXXX-XXXXX. It replaces the earlier one: only a hash is stored."""
    code = generate_code(limits.INVITATION_CODE_LENGTH)
    Invitation.objects.filter(id=invitation.id).update(code_hash=_hash_code(code))
    middle_index = len(code) // 2
    return f"{code[:middle_index]}-{code[middle_index:]}"


def get_invitation_by_code(*, code: str) -> Invitation:
    invitations = Invitation.objects.select_related("household", "invited_by")
    try:
        return invitations.get(code_hash=_hash_code(code), expires_at__gt=get_current_time())
    except Invitation.DoesNotExist:
        raise InvalidInvitation from None


def withdraw_invitation(*, invitation: Invitation) -> None:
    with lock_household(invitation.household_id):
        invitation.delete()


def _hash_code(code: str) -> str:
    return compute_keyed_hash(normalize_code(code), purpose="invitation_code")

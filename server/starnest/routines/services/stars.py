from uuid import UUID, uuid4

from starnest.core.validation import find_created_row
from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household, Member
from starnest.routines.errors import InsufficientStars
from starnest.routines.models import LedgerEntry, LedgerReason
from starnest.routines.selectors import get_ledger_entries, get_member

DESCENDING_SEQUENCES = LedgerEntry.objects.order_by("-sequence").values_list("sequence", flat=True)


def append_ledger_entries(member: Member, entries: list[LedgerEntry]) -> None:
    """The only way that a balance changes. `member` must be read under the household lock."""
    last_sequence = DESCENDING_SEQUENCES.filter(member_id=member.id).first() or 0
    for sequence, entry in enumerate(entries, start=last_sequence + 1):
        entry.member = member
        entry.sequence = sequence
        member.star_balance += entry.delta
    member.save(update_fields=["star_balance"])
    LedgerEntry.objects.bulk_create(entries)


def redeem_stars(
    *, household: Household, member_id: UUID, amount: int, note: str = "", id: UUID | None = None
) -> LedgerEntry:
    with lock_household(household.id, change=Change.NONE) as household:
        if stored_entry := find_created_row(get_ledger_entries(household=household), id):
            return stored_entry
        member = get_member(household=household, member_id=member_id)
        if amount > member.star_balance:
            raise InsufficientStars(f"amount {amount} exceeds star_balance {member.star_balance}.")
        record_change(household, Change.PARTIAL)
        entry = LedgerEntry(id=id or uuid4(), delta=-amount, reason=LedgerReason.REDEEM, note=note)
        append_ledger_entries(member, [entry])
        return entry


def adjust_stars(
    *, household: Household, member_id: UUID, delta: int, note: str = "", id: UUID | None = None
) -> LedgerEntry:
    """Add `delta` stars. A deduction stops at a balance of 0."""
    with lock_household(household.id, change=Change.NONE) as household:
        if stored_entry := find_created_row(get_ledger_entries(household=household), id):
            return stored_entry
        member = get_member(household=household, member_id=member_id)
        record_change(household, Change.PARTIAL)
        delta = max(delta, -member.star_balance)
        entry = LedgerEntry(id=id or uuid4(), delta=delta, reason=LedgerReason.ADJUST, note=note)
        append_ledger_entries(member, [entry])
        return entry

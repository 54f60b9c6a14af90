from contextlib import suppress
from datetime import date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from django.shortcuts import get_object_or_404

from starnest.core.clock import get_current_time
from starnest.core.validation import find_created_row
from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household, Member
from starnest.routines.errors import (
    CompletionOutOfRange,
    DuplicateCompletion,
    StarsAlreadySpent,
    UndoWindowExpired,
)
from starnest.routines.limits import HISTORY_LENGTH, MAX_CLOCK_SKEW, TV_UNDO_WINDOW
from starnest.routines.models import Completion, LedgerReason, Source, Task
from starnest.routines.selectors import get_completions, get_member
from starnest.routines.services.day_close import recompute_records
from starnest.routines.services.stars import append_ledger_entry


class CompletionResult(NamedTuple):
    completion: Completion
    version: int


def create_completion(*, household: Household, source: Source, **fields: Any) -> CompletionResult:
    with lock_household(household.id, change=Change.PARTIAL) as household:
        completion = _insert_completion(household, source, **fields)
        _recompute_if_closed(household, completion.member, completion.local_date)
        return CompletionResult(completion, household.version)


def create_completions(*, household: Household, completions: list[dict[str, Any]]) -> int:
    """Store a phone's `completions` atomically, skipping duplicates. Return the version."""
    with lock_household(household.id, change=Change.NONE) as household:
        first_dates: dict[Member, date] = {}
        for fields in completions:
            with suppress(DuplicateCompletion):
                completion = _insert_completion(household, Source.PHONE, **fields)
                first_date = first_dates.get(completion.member, date.max)
                first_dates[completion.member] = min(first_date, completion.local_date)
        for member, first_date in first_dates.items():
            _recompute_if_closed(household, member, first_date)
        if first_dates:
            record_change(household, Change.PARTIAL)
        return household.version


def undo_completion(
    *, household: Household, completion_id: UUID, source: Source, undone_at: datetime | None = None
) -> CompletionResult:
    with lock_household(household.id, change=Change.NONE) as household:
        completions = get_completions(household=household).select_related("member", "task")
        completion = get_object_or_404(completions, id=completion_id)
        if completion.undone:
            return CompletionResult(completion, household.version)
        now = get_current_time()
        undone_at = undone_at or now
        _check_time_range(household, completion.local_date, undone_at, now)
        if not _is_undo_allowed(household, completion, source, undone_at, now):
            raise UndoWindowExpired
        member = completion.member
        if completion.stars_awarded > member.star_balance:
            raise StarsAlreadySpent

        completion.undone = True
        completion.undone_at = undone_at
        completion.undone_source = source
        completion.save(update_fields=["undone", "undone_at", "undone_source"])
        append_ledger_entry(
            member=member,
            delta=-completion.stars_awarded,
            reason=LedgerReason.UNDO,
            note=completion.task.title,
        )
        _recompute_if_closed(household, member, completion.local_date)
        record_change(household, Change.PARTIAL)
        return CompletionResult(completion, household.version)


def _insert_completion(
    household: Household,
    source: Source,
    *,
    task_id: UUID,
    member_id: UUID,
    local_date: date,
    completed_at: datetime | None = None,
    id: UUID | None = None,
) -> Completion:
    if find_created_row(get_completions(household=household), id):
        raise DuplicateCompletion
    member = get_member(household=household, member_id=member_id)
    task = get_object_or_404(Task, member=member, id=task_id)
    now = get_current_time()
    completed_at = completed_at or now
    _check_time_range(household, local_date, completed_at, now)
    if task.completions.filter(member=member, local_date=local_date, undone=False).exists():
        raise DuplicateCompletion

    append_ledger_entry(member=member, delta=task.stars, reason=LedgerReason.TASK, note=task.title)
    return task.completions.create(
        id=id or uuid4(),
        member=member,
        local_date=local_date,
        completed_at=completed_at,
        source=source,
        stars_awarded=task.stars,
    )


def _check_time_range(
    household: Household, local_date: date, instant: datetime, now: datetime
) -> None:
    first_date = household.get_local_date(now) - HISTORY_LENGTH
    latest_instant = now + MAX_CLOCK_SKEW
    # The extra day admits an instant that was recorded before a time zone change.
    earliest_instant = household.get_date_start(first_date) - timedelta(days=1)
    if not first_date <= local_date <= household.get_local_date(latest_instant):
        raise CompletionOutOfRange(f"local_date {local_date} is not today or in the last 30 days.")
    if not earliest_instant <= instant <= latest_instant:
        raise CompletionOutOfRange


def _is_undo_allowed(
    household: Household, completion: Completion, source: Source, undone_at: datetime, now: datetime
) -> bool:
    if source == Source.TV:
        return -MAX_CLOCK_SKEW <= undone_at - completion.completed_at <= TV_UNDO_WINDOW
    # A task that a parent marks for an earlier date can be undone on the day it was marked.
    last_date = max(completion.local_date, household.get_local_date(completion.completed_at))
    return household.get_local_date(now) <= last_date


def _recompute_if_closed(household: Household, member: Member, local_date: date) -> None:
    if local_date <= household.last_closed_date:
        recompute_records(member=member, first_date=local_date)

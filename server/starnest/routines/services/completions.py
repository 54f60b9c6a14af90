from datetime import date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404

from starnest.core.clock import get_current_time
from starnest.core.errors import NotFound
from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household, Member
from starnest.routines.errors import (
    CompletionOutOfRange,
    DuplicateCompletion,
    StarsAlreadySpent,
    UndoWindowExpired,
)
from starnest.routines.limits import HISTORY_LENGTH, MAX_CLOCK_SKEW, TV_UNDO_WINDOW
from starnest.routines.models import Completion, LedgerEntry, LedgerReason, Source, Task
from starnest.routines.selectors import get_completions
from starnest.routines.services.day_close import recompute_records
from starnest.routines.services.stars import append_ledger_entries

TASKS_WITH_MEMBERS = Task.objects.select_related("member").order_by()
STORED_COMPLETION_ROWS = Completion.objects.values(
    "id", "task_id", "local_date", "undone", "member__household_id"
)


class CompletionResult(NamedTuple):
    completion: Completion
    version: int


def create_completion(*, household: Household, source: Source, **fields: Any) -> CompletionResult:
    with lock_household(household.id, change=Change.NONE) as household:
        completions = _insert_completions(household, source, [fields])
        if not completions:
            raise DuplicateCompletion
        return CompletionResult(completions[0], household.version)


def create_completions(*, household: Household, completions: list[dict[str, Any]]) -> int:
    """Store a phone's `completions` atomically, skipping duplicates. Return the version."""
    with lock_household(household.id, change=Change.NONE) as household:
        _insert_completions(household, Source.PHONE, completions)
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
        entry = LedgerEntry(
            delta=-completion.stars_awarded, reason=LedgerReason.UNDO, note=completion.task.title
        )
        append_ledger_entries(member, [entry])
        _recompute_if_closed(household, member, completion.local_date)
        record_change(household, Change.PARTIAL)
        return CompletionResult(completion, household.version)


def _insert_completions(
    household: Household, source: Source, rows: list[dict[str, Any]]
) -> list[Completion]:
    """Store and return the `rows` that are not duplicates, and award their stars."""
    completions = _drop_duplicates(household, _build_completions(household, source, rows))
    Completion.objects.bulk_create(completions)
    for member in {completion.task.member for completion in completions}:
        own_completions = [row for row in completions if row.member_id == member.id]
        entries = [
            LedgerEntry(delta=row.stars_awarded, reason=LedgerReason.TASK, note=row.task.title)
            for row in own_completions
        ]
        append_ledger_entries(member, entries)
        _recompute_if_closed(household, member, min(row.local_date for row in own_completions))
    if completions:
        record_change(household, Change.PARTIAL)
    return completions


def _build_completions(
    household: Household, source: Source, rows: list[dict[str, Any]]
) -> list[Completion]:
    now = get_current_time()
    own_tasks = TASKS_WITH_MEMBERS.filter(member__household=household.id)
    tasks = own_tasks.in_bulk([fields["task_id"] for fields in rows])
    completions = []
    for fields in rows:
        task = tasks.get(fields["task_id"])
        if task is None or task.member_id != fields["member_id"]:
            raise NotFound("task_id is not a task of member_id in this household.")
        completion = Completion(source=source, stars_awarded=task.stars, **fields)
        completion.task = task
        completion.completed_at = fields.get("completed_at", now)
        _check_time_range(household, completion.local_date, completion.completed_at, now)
        completions.append(completion)
    return completions


def _drop_duplicates(household: Household, completions: list[Completion]) -> list[Completion]:
    """Keep those whose id is new and whose task has no active completion for their date."""
    has_same_id = Q(id__in=[row.id for row in completions])
    has_same_task_and_date = Q(
        task_id__in={row.task_id for row in completions},
        local_date__in={row.local_date for row in completions},
    )
    stored = STORED_COMPLETION_ROWS.filter(has_same_id | has_same_task_and_date)
    if any(row["member__household_id"] != household.id for row in stored):
        raise NotFound
    used_ids = {row["id"] for row in stored}
    active_keys = {(row["task_id"], row["local_date"]) for row in stored if not row["undone"]}
    new_completions = []
    for row in completions:
        if row.id not in used_ids and (row.task_id, row.local_date) not in active_keys:
            used_ids.add(row.id)
            active_keys.add((row.task_id, row.local_date))
            new_completions.append(row)
    return new_completions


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

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.shortcuts import get_object_or_404

from starnest.households.models import Household, Member
from starnest.routines.models import Block, Completion, ExcusedPeriod, LedgerEntry, Routine, Task
from starnest.routines.schedule import TaskSchedule
from starnest.routines.streaks import CompletionKey

LEDGER_PAGE_SIZE = 50
BLOCK_ORDER = Block.values
DAY_SUMMARY_FIELDS = ["local_date", "tasks_due", "tasks_done", "complete", "excused"]


def get_member(*, household: Household, member_id: UUID) -> Member:
    return get_object_or_404(Member, household=household, id=member_id)


def get_routines(*, household: Household) -> QuerySet[Routine]:
    return Routine.objects.filter(member__household=household)


def get_completions(*, household: Household) -> QuerySet[Completion]:
    return Completion.objects.filter(member__household=household)


def get_ledger_entries(*, household: Household) -> QuerySet[LedgerEntry]:
    return LedgerEntry.objects.filter(member__household=household)


def get_excused_periods_since(first_date: date) -> QuerySet[ExcusedPeriod]:
    """Return the periods of all households that can cover `first_date` or a later date."""
    return ExcusedPeriod.objects.filter(Q(last_date__gte=first_date) | Q(repeats_biweekly=True))


def get_task_schedules(*, members: Iterable[Member]) -> defaultdict[UUID, list[TaskSchedule]]:
    """Map each member's id to the schedules of their tasks, in block order."""
    rows = (
        Task.objects.filter(routine__member__in=members)
        .order_by("routine__created_at", "routine_id", "sort")
        .values_list(
            "member_id",
            "id",
            "starts_on",
            "routine__block",
            "routine__active",
            "routine__days",
            "routine__recurrence",
            "routine__anchor_date",
        )
    )
    schedules_by_member = defaultdict[UUID, list[TaskSchedule]](list)
    for member_id, *values in rows:
        schedules_by_member[member_id].append(TaskSchedule._make(values))
    for schedules in schedules_by_member.values():
        schedules.sort(key=lambda schedule: BLOCK_ORDER.index(schedule.block))
    return schedules_by_member


def get_periods_by_member(
    *, members: Iterable[Member], first_date: date
) -> defaultdict[UUID, list[ExcusedPeriod]]:
    periods = get_excused_periods_since(first_date).filter(members__in=members)
    periods_by_member = defaultdict[UUID, list[ExcusedPeriod]](list)
    for period in periods.annotate(member_id=F("members")):
        periods_by_member[period.member_id].append(period)
    return periods_by_member


def get_completion_keys(*, members: Iterable[Member], first_date: date) -> set[CompletionKey]:
    completions = Completion.objects.filter(
        member__in=members, local_date__gte=first_date, undone=False
    )
    return {
        (str(task_id), local_date)
        for task_id, local_date in completions.values_list("task_id", "local_date")
    }


def get_ledger_page(*, member: Member, before: UUID | None = None) -> QuerySet[LedgerEntry]:
    """Return the newest entries that moved the balance, older than the entry `before`."""
    entries = member.ledger_entries.exclude(delta=0).order_by("-sequence")
    if before is not None:
        cursor = get_object_or_404(member.ledger_entries, id=before)
        entries = entries.filter(sequence__lt=cursor.sequence)
    return entries[:LEDGER_PAGE_SIZE]

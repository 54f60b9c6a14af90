"""Decides what is due. utils/schedule.js is its twin, and test/scheduleCases.json tests both."""

from collections.abc import Iterable
from datetime import date, timedelta

from starnest.routines.models import Block, ExcusedPeriod, Recurrence, Routine, Task

BIWEEKLY_CYCLE_DAYS = 14
DAYS_PER_WEEK = 7


def is_excused(periods: Iterable[ExcusedPeriod], local_date: date) -> bool:
    return any(_is_in_period(period, local_date) for period in periods)


def get_scheduled_tasks(routines: Iterable[Routine], local_date: date) -> list[Task]:
    """Return the tasks that are due on `local_date` unless it is excused, in block order."""
    scheduled_routines = sorted(
        (routine for routine in routines if _is_routine_scheduled(routine, local_date)),
        key=lambda routine: Block.values.index(routine.block),
    )
    return [
        task
        for routine in scheduled_routines
        for task in routine.tasks.all()
        if task.starts_on is None or task.starts_on <= local_date
    ]


def _is_routine_scheduled(routine: Routine, local_date: date) -> bool:
    if not routine.active:
        return False
    if routine.recurrence == Recurrence.ONCE:
        return routine.anchor_date == local_date
    if not routine.days & (1 << local_date.weekday()):
        return False
    if routine.recurrence == Recurrence.BIWEEKLY and routine.anchor_date:
        anchor_monday = routine.anchor_date - timedelta(days=routine.anchor_date.weekday())
        return _is_in_cycle(local_date, first_date=anchor_monday, active_day_count=DAYS_PER_WEEK)
    return True


def _is_in_period(period: ExcusedPeriod, local_date: date) -> bool:
    if not period.repeats_biweekly:
        return period.first_date <= local_date <= period.last_date
    day_count = (period.last_date - period.first_date).days + 1
    return _is_in_cycle(local_date, first_date=period.first_date, active_day_count=day_count)


def _is_in_cycle(local_date: date, *, first_date: date, active_day_count: int) -> bool:
    elapsed_days = (local_date - first_date).days
    return elapsed_days >= 0 and elapsed_days % BIWEEKLY_CYCLE_DAYS < active_day_count

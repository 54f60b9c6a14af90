"""Decides what is due. utils/schedule.js is its twin, and test/scheduleCases.json tests both."""

from collections.abc import Iterable
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from starnest.routines.models import ExcusedPeriod, Recurrence

BIWEEKLY_CYCLE_DAYS = 14
DAYS_PER_WEEK = 7


class TaskSchedule(NamedTuple):
    """A task with its routine's schedule. The day close reads too many to build models."""

    task_id: UUID
    starts_on: date | None
    block: str
    active: bool
    days: int
    recurrence: str
    anchor_date: date | None


def is_excused(periods: Iterable[ExcusedPeriod], local_date: date) -> bool:
    return any(_is_in_period(period, local_date) for period in periods)


def get_scheduled_task_ids(schedules: Iterable[TaskSchedule], local_date: date) -> list[UUID]:
    """Return the tasks that are due on `local_date` unless it is excused."""
    return [schedule.task_id for schedule in schedules if _is_scheduled(schedule, local_date)]


def _is_scheduled(schedule: TaskSchedule, local_date: date) -> bool:
    if not schedule.active or (schedule.starts_on and local_date < schedule.starts_on):
        return False
    if schedule.recurrence == Recurrence.ONCE:
        return schedule.anchor_date == local_date
    if not schedule.days & (1 << local_date.weekday()):
        return False
    if schedule.recurrence == Recurrence.BIWEEKLY and schedule.anchor_date:
        anchor_monday = schedule.anchor_date - timedelta(days=schedule.anchor_date.weekday())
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

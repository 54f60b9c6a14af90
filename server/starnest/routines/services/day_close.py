"""Closes ended dates, and recomputes closed ones."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from starnest.core.database import update_locked_rows
from starnest.households.locking import lock_households, record_change
from starnest.households.models import Household, Member
from starnest.routines.models import DayRecord
from starnest.routines.schedule import get_scheduled_task_ids, is_excused
from starnest.routines.selectors import (
    get_completion_keys,
    get_periods_by_member,
    get_task_schedules,
)
from starnest.routines.streaks import DERIVED_FIELDS, Streaks, evaluate_records
from starnest.subscriptions.models import Subscription

ONE_DAY = timedelta(days=1)
STREAK_FIELDS = ["current_streak", "best_streak"]
INSERT_BATCH_SIZE = 1000


def close_dates(*, household_ids: list[UUID], skip_locked: bool = False) -> None:
    # Taking the lock runs handle_household_locked.
    with lock_households(household_ids, skip_locked=skip_locked):
        pass


def handle_household_locked(*, households: list[Household], now: datetime, **kwargs: Any) -> None:
    due_households = [household for household in households if household.next_close_at <= now]
    if due_households:
        _close_locked_households(due_households, now)


def recompute_records(*, member: Member, first_date: date) -> None:
    """Evaluate the member's records from `first_date` on again. Needs the household lock."""
    records = list(member.day_records.filter(local_date__gte=first_date))
    if not records:
        return
    previous = member.day_records.filter(local_date__lt=first_date).last()
    member.current_streak, member.best_streak = evaluate_records(
        records,
        completed=get_completion_keys(members=[member], first_date=first_date),
        previous=Streaks(previous.current_streak, previous.best_streak) if previous else Streaks(),
    )
    update_locked_rows(records, DERIVED_FIELDS)
    member.save(update_fields=STREAK_FIELDS)


def _close_locked_households(households: list[Household], now: datetime) -> None:
    """Close every ended date of `households`, with a query count that does not grow with them."""
    first_date = min(household.last_closed_date for household in households) + ONE_DAY
    members = list(Member.objects.filter(household__in=households))
    schedules = get_task_schedules(members=members)
    periods = get_periods_by_member(members=members, first_date=first_date)
    completed = get_completion_keys(members=members, first_date=first_date)
    subscriptions = Subscription.objects.in_bulk([household.id for household in households])
    ended_dates = {
        household.id: _get_ended_dates(household, subscriptions.get(household.id), now)
        for household in households
    }

    records = []
    changed_members = []
    for member in members:
        member_records = [
            DayRecord(
                member_id=member.id,
                local_date=local_date,
                scheduled_task_ids=list(
                    map(str, get_scheduled_task_ids(schedules[member.id], local_date))
                ),
                is_in_excused_period=is_excused(periods[member.id], local_date),
                is_interrupted=is_interrupted,
            )
            for local_date, is_interrupted in ended_dates[member.household_id].items()
        ]
        # A member's streaks are those of their latest record.
        previous = Streaks(member.current_streak, member.best_streak)
        streaks = evaluate_records(member_records, completed=completed, previous=previous)
        records.extend(member_records)
        if streaks != previous:
            member.current_streak, member.best_streak = streaks
            changed_members.append(member)
    DayRecord.objects.bulk_create(records, batch_size=INSERT_BATCH_SIZE)
    update_locked_rows(changed_members, STREAK_FIELDS)
    _store_last_closed_dates(households, now)


def _store_last_closed_dates(households: list[Household], now: datetime) -> None:
    """Make one update for each midnight. The households of a sweep's batch mostly share one."""
    ids_by_close = defaultdict(list)
    for household in households:
        household.set_last_closed_date(household.get_local_date(now) - ONE_DAY)
        record_change(household)
        ids_by_close[household.last_closed_date, household.next_close_at].append(household.id)
    for (last_closed_date, next_close_at), ids in ids_by_close.items():
        Household.objects.filter(id__in=ids).update(
            last_closed_date=last_closed_date, next_close_at=next_close_at
        )


def _get_ended_dates(
    household: Household, subscription: Subscription | None, now: datetime
) -> dict[date, bool]:
    """Map each ended date that is still open to whether it was interrupted."""
    day_count = (household.get_local_date(now) - household.last_closed_date).days
    dates = [household.last_closed_date + ONE_DAY * offset for offset in range(1, day_count)]
    return {
        local_date: _is_interrupted(household, subscription, local_date) for local_date in dates
    }


def _is_interrupted(
    household: Household, subscription: Subscription | None, local_date: date
) -> bool:
    first_date, last_date = household.shortened_first_date, household.shortened_last_date
    if first_date and last_date and first_date <= local_date <= last_date:
        return True
    return subscription is not None and subscription.has_lapsed_between(
        household.get_date_start(local_date), household.get_date_start(local_date + ONE_DAY)
    )

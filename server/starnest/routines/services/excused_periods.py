from collections.abc import Iterable
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from django.shortcuts import get_object_or_404

from starnest.core.clock import get_current_time
from starnest.core.errors import NotFound
from starnest.core.validation import check_row_limit, find_created_row
from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household, Member
from starnest.routines.limits import HISTORY_LENGTH, MAX_EXCUSED_PERIODS
from starnest.routines.models import ExcusedPeriod
from starnest.routines.schedule import is_excused
from starnest.routines.selectors import get_excused_periods_since, get_member
from starnest.routines.services.day_close import recompute_records


def create_excused_period(
    *, household: Household, member_ids: list[UUID], id: UUID | None = None, **fields: Any
) -> ExcusedPeriod:
    with lock_household(household.id, change=Change.NONE) as household:
        if stored_period := find_created_row(household.excused_periods.all(), id):
            return stored_period
        members = list(household.members.filter(id__in=member_ids))
        if len(members) != len(set(member_ids)):
            raise NotFound
        first_date = household.get_local_date(get_current_time()) - HISTORY_LENGTH
        check_row_limit(
            get_excused_periods_since(first_date).filter(household=household),
            limit=MAX_EXCUSED_PERIODS,
            name="recent or future excused periods",
        )
        period = household.excused_periods.create(id=id or uuid4(), **fields)
        period.members.set(members)
        for member in members:
            _mark_closed_dates(member, _get_covered_dates(member, period), is_covered=True)
        record_change(household)
        return period


def delete_excused_period(*, household: Household, period_id: UUID) -> None:
    """Withdraw a past period. An ongoing one ends now, and its closed dates stay excused."""
    with lock_household(household.id) as household:
        period = get_object_or_404(household.excused_periods, id=period_id)
        if not period.repeats_biweekly and period.last_date <= household.last_closed_date:
            for member in period.members.all():
                other_periods = member.excused_periods.exclude(id=period.id)
                dates = _get_covered_dates(member, period)
                uncovered_dates = [day for day in dates if not is_excused(other_periods, day)]
                _mark_closed_dates(member, uncovered_dates, is_covered=False)
        period.delete()


def dismiss_broken_streak(*, household: Household, member_id: UUID) -> None:
    """Record that a parent accepts the last closed date as missed."""
    with lock_household(household.id, change=Change.PARTIAL) as household:
        member = get_member(household=household, member_id=member_id)
        records = member.day_records.filter(local_date=household.last_closed_date)
        records.update(is_broken_streak_dismissed=True)


def _get_covered_dates(member: Member, period: ExcusedPeriod) -> list[date]:
    records = member.day_records.filter(local_date__gte=period.first_date)
    closed_dates: Iterable[date] = records.values_list("local_date", flat=True)
    return [local_date for local_date in closed_dates if is_excused([period], local_date)]


def _mark_closed_dates(member: Member, dates: list[date], *, is_covered: bool) -> None:
    if dates:
        member.day_records.filter(local_date__in=dates).update(is_in_excused_period=is_covered)
        recompute_records(member=member, first_date=min(dates))

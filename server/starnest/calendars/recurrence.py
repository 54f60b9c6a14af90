"""Expands a repeating local event, which keeps its wall-clock time across a clock change."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from dateutil import rrule

from starnest.calendars.models import Repeat
from starnest.calendars.occurrences import ZONE_MARGIN, DateWindow

SHORTEST_MONTH_DAY_COUNT = 28
LONGEST_YEAR = timedelta(days=366)


class Rule(NamedTuple):
    """A repeat without its start, so that events with one pattern share a cached expansion."""

    frequency: Any
    weekdays: tuple[int, ...] | None = None
    month: int | None = None
    month_day: int | None = None


class LocalOccurrence(NamedTuple):
    """`occurrence_date`, the start's date in the event's own zone, identifies it in the series."""

    occurrence_date: date
    start: date
    end: date


def _build_rule(repeat: str, repeat_days: int, first_date: date) -> Rule:
    match repeat:
        case Repeat.WEEKLY:
            return Rule(
                rrule.WEEKLY,
                weekdays=tuple(index for index in range(7) if repeat_days >> index & 1),
            )
        case Repeat.MONTHLY:
            return Rule(rrule.MONTHLY, month_day=first_date.day)
        case Repeat.YEARLY:
            return Rule(rrule.YEARLY, month=first_date.month, month_day=first_date.day)
    return Rule(rrule.DAILY)


@lru_cache(maxsize=4096)
def _list_rule_dates(rule: Rule, first_date: date, last_date: date) -> tuple[date, ...]:
    # A month that lacks `month_day` takes its last day instead of being skipped.
    month_days = rule.month_day and range(
        min(rule.month_day, SHORTEST_MONTH_DAY_COUNT), rule.month_day + 1
    )
    instances = rrule.rrule(
        rule.frequency,
        dtstart=datetime.combine(first_date, time.min),
        until=datetime.combine(last_date, time.min),
        byweekday=rule.weekdays,
        bymonth=rule.month,
        bymonthday=month_days,
        bysetpos=-1 if month_days else None,
    )
    return tuple(instance.date() for instance in instances)


def get_wall_clock_duration(event: dict[str, Any], zone: ZoneInfo) -> timedelta:
    # Datetimes in the same zone subtract and add as wall-clock times.
    start: date = event["start_date"] or event["start"].astimezone(zone)
    end: date = event["end_date"] or event["end"].astimezone(zone)
    return end - start


def expand_series(event: dict[str, Any], window: DateWindow) -> Iterator[LocalOccurrence]:
    """Yield, in order, the occurrences that overlap `window`. `event` is a `.values()` row."""
    zone = ZoneInfo(event["timezone"])
    duration = get_wall_clock_duration(event, zone)
    first_start = event["start"] and event["start"].astimezone(zone)
    first_date = event["start_date"] or first_start.date()

    rule = _build_rule(event["repeat"], event["repeat_days"], first_date)
    earliest_date = window.start_date - timedelta(days=duration.days) - ZONE_MARGIN
    for occurrence_date in _list_rule_dates(rule, earliest_date, window.end_date + ZONE_MARGIN):
        if not first_date <= occurrence_date <= (event["repeat_until"] or date.max):
            continue
        if occurrence_date.isoformat() in event["excluded_dates"]:
            continue
        if event["all_day"]:
            start, end = occurrence_date, occurrence_date + duration
        else:
            wall_clock_start = datetime.combine(occurrence_date, first_start.time(), zone)
            start = wall_clock_start.astimezone(UTC)
            # A start that a clock change skips moves forward, possibly past the end.
            end = max(start, (wall_clock_start + duration).astimezone(UTC))
        if window.overlaps(start, end):
            yield LocalOccurrence(occurrence_date, start, end)


def find_first_occurrence(
    event: dict[str, Any], *, from_date: date, zone: ZoneInfo
) -> LocalOccurrence | None:
    """Return the first occurrence of the repeating `event` that ends on or after `from_date`."""
    first_date = event["start_date"] or event["start"].astimezone(zone).date()
    start_date = max(from_date, first_date)
    # An excluded date of a yearly event postpones its next occurrence by a year.
    for _ in range(len(event["excluded_dates"]) + 1):
        window = DateWindow(start_date, start_date + LONGEST_YEAR, zone)
        if occurrence := next(expand_series(event, window), None):
            return occurrence
        start_date = window.end_date
        if start_date > (event["repeat_until"] or date.max):
            break
    return None

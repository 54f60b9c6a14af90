"""Writes to local events. `fields` are the validated data of the event serializers."""

from collections.abc import Callable
from datetime import date
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q
from django.forms import model_to_dict
from django.shortcuts import get_object_or_404

from starnest.calendars.models import (
    MAX_FREQUENT_SERIES,
    MAX_LOCAL_EVENTS,
    SPAN_FIELDS,
    Event,
    Repeat,
)
from starnest.calendars.occurrences import ONE_DAY, DateWindow
from starnest.calendars.recurrence import expand_series
from starnest.core.clock import get_current_time
from starnest.core.errors import NotFound
from starnest.core.validation import check_row_limit, find_created_row
from starnest.households.locking import lock_household
from starnest.households.models import Household

FREQUENT_REPEATS = (Repeat.DAILY, Repeat.WEEKLY)
SCHEDULE_FIELDS = (*SPAN_FIELDS, "repeat", "repeat_days")


def check_member(household: Household, fields: dict[str, Any]) -> None:
    """Raise a 404 when `fields` name a member outside `household`."""
    if fields.get("member_id"):
        get_object_or_404(household.members, pk=fields["member_id"])


def _check_series_limit(
    household: Household, fields: dict[str, Any], event_id: UUID | None = None
) -> None:
    """A series that has ended does not count: no screen lists it, so nobody can delete it."""
    today = household.get_local_date(get_current_time())
    has_ended = (fields.get("repeat_until") or date.max) < today
    if fields.get("repeat") in FREQUENT_REPEATS and not has_ended:
        series = household.events.filter(repeat__in=FREQUENT_REPEATS)
        series = series.exclude(Q(repeat_until__lt=today) | Q(pk=event_id))
        check_row_limit(series, limit=MAX_FREQUENT_SERIES, name="daily or weekly events")


def _insert_event(household: Household, fields: dict[str, Any]) -> Event:
    check_member(household, fields)
    _check_series_limit(household, fields)
    check_row_limit(household.events.all(), limit=MAX_LOCAL_EVENTS, name="local events")
    return household.events.create(**fields)


def create_event(*, household_id: UUID, fields: dict[str, Any]) -> Event:
    with lock_household(household_id) as household:
        stored_event = find_created_row(household.events.all(), fields.get("id"))
        return stored_event or _insert_event(household, fields)


def update_event(
    *, household_id: UUID, event_id: UUID, merge_changes: Callable[[Event], dict[str, Any]]
) -> Event:
    """Occurrences that were deleted or edited separately stay as they are.

    `merge_changes` returns the new fields of the stored event. It runs under the lock, so that it
    keeps a concurrent edit of another field.
    """
    with lock_household(household_id) as household:
        event = get_object_or_404(household.events, pk=event_id)
        fields = merge_changes(event)
        check_member(household, fields)
        _check_series_limit(household, fields, event.id)
        if all(getattr(event, name) == fields[name] for name in SCHEDULE_FIELDS):
            # The household's zone may have changed, and `repeat_days` are days in the stored one.
            fields = fields | {"timezone": event.timezone}
        for name, value in fields.items():
            setattr(event, name, value)
        if event.repeat != Repeat.NEVER:
            # A separately edited occurrence that starts to repeat is a series of its own.
            event.series = None
        event.save()
        return event


def delete_event(*, household_id: UUID, event_id: UUID) -> None:
    with lock_household(household_id) as household:
        get_object_or_404(household.events, pk=event_id).delete()


def _exclude_occurrence(series: Event, occurrence_date: date) -> None:
    window = DateWindow(occurrence_date, occurrence_date + ONE_DAY, ZoneInfo(series.timezone))
    occurrences = expand_series(model_to_dict(series), window)
    if series.repeat == Repeat.NEVER or all(
        occurrence.occurrence_date != occurrence_date for occurrence in occurrences
    ):
        raise NotFound(f"The event has no occurrence on {occurrence_date}.")
    series.excluded_dates.append(occurrence_date.isoformat())
    series.save(update_fields=["excluded_dates"])


def update_occurrence(
    *, household_id: UUID, event_id: UUID, occurrence_date: date, fields: dict[str, Any]
) -> Event:
    """Replace one occurrence of a series by a single event, and return that event."""
    with lock_household(household_id) as household:
        if stored_event := find_created_row(household.events.all(), fields.get("id")):
            return stored_event
        series = get_object_or_404(household.events, pk=event_id)
        _exclude_occurrence(series, occurrence_date)
        return _insert_event(household, fields | {"series": series})


def delete_occurrence(*, household_id: UUID, event_id: UUID, occurrence_date: date) -> None:
    with lock_household(household_id) as household:
        _exclude_occurrence(get_object_or_404(household.events, pk=event_id), occurrence_date)

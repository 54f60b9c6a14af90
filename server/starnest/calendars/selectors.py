"""Reads occurrences as plain rows, in the shape of EventOccurrenceSerializer."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet

from starnest.calendars.models import SPAN_FIELDS, Event, ImportedEvent, Repeat, Source
from starnest.calendars.occurrences import PRIVATE_TITLE, ZONE_MARGIN, DateWindow, build_span
from starnest.calendars.recurrence import (
    LONGEST_YEAR,
    LocalOccurrence,
    expand_series,
    find_first_occurrence,
)
from starnest.households.models import Household

Row = dict[str, Any]

SERIES_FIELDS = ("timezone", "repeat", "repeat_days", "repeat_until", "excluded_dates")
LOCAL_ROWS: QuerySet[Event, Any] = Event.objects.values(
    "id", "title", "member_id", *SPAN_FIELDS, *SERIES_FIELDS
)
IMPORTED_ROWS: QuerySet[ImportedEvent, Any] = ImportedEvent.objects.order_by("title").values(
    "id", "title", "external_id", "calendar_link_id", *SPAN_FIELDS
)


def _get_boundaries(event: Row) -> tuple[date, date]:
    return event["start"] or event["start_date"], event["end"] or event["end_date"]


def _localize_boundary(boundary: date, zone: ZoneInfo) -> date:
    return boundary.astimezone(zone) if isinstance(boundary, datetime) else boundary


def _build_row(event: Row, zone: ZoneInfo, occurrence: LocalOccurrence | None = None) -> Row:
    start, end = (occurrence.start, occurrence.end) if occurrence else _get_boundaries(event)
    return {
        "id": event["id"],
        "source": Source.LOCAL.value,
        "title": event["title"],
        "member_id": event.get("member_id"),
        "calendar_link_ids": [],
        "occurrence_date": occurrence.occurrence_date if occurrence else None,
        **build_span(_localize_boundary(start, zone), _localize_boundary(end, zone)),
    }


def list_local_occurrences(*, household: Household, window: DateWindow) -> Iterator[Row]:
    # A series can outlast `repeat_until` by the length of one occurrence, which is at most a year.
    earliest_until = window.start_date - ZONE_MARGIN - LONGEST_YEAR
    is_running_series = ~Q(repeat=Repeat.NEVER) & ~Q(repeat_until__lt=earliest_until)
    events = LOCAL_ROWS.filter(
        Q(start__lt=window.end) | Q(start_date__lt=window.end_date),
        Q(end__gte=window.start) | Q(end_date__gt=window.start_date) | is_running_series,
        household_id=household.id,
    )
    for event in events:
        if event["repeat"] != Repeat.NEVER:
            for occurrence in expand_series(event, window):
                yield _build_row(event, window.zone, occurrence)
        elif window.overlaps(*_get_boundaries(event)):
            yield _build_row(event, window.zone)


def _is_copy(event: Row, row: Row) -> bool:
    """`event` has the UID and the span of `row`. Unrelated feeds can share a UID such as "1"."""
    titles = {event["title"], row["title"]} - {PRIVATE_TITLE}
    return len(titles) <= 1 and event["calendar_link_id"] not in row["calendar_link_ids"]


def list_imported_occurrences(
    *, household: Household, sources: dict[UUID, str], window: DateWindow
) -> list[Row]:
    """Return one row for each invitation, with the id of every calendar that holds it.

    `sources` maps the id of each enabled CalendarLink to its source, in the order of the links.
    """
    events_by_link = defaultdict[UUID, list[Row]](list)
    # A sync stores little more than `window`, and a SQL filter costs more than the extra rows.
    for event in IMPORTED_ROWS.filter(household_id=household.id):
        if window.overlaps(*_get_boundaries(event)):
            events_by_link[event["calendar_link_id"]].append(event)

    rows: list[Row] = []
    row_by_invitation: dict[tuple[Any, ...], Row] = {}
    for link_id, source in sources.items():
        for event in events_by_link[link_id]:
            invitation = (event["external_id"] or event["id"], *map(event.get, SPAN_FIELDS))
            row = row_by_invitation.get(invitation)
            if row is None or not _is_copy(event, row):
                row = _build_row(event, window.zone) | {"source": source}
                row_by_invitation[invitation] = row
                rows.append(row)
            row["calendar_link_ids"].append(link_id)
            # A title that one calendar hides stays hidden.
            if event["title"] == PRIVATE_TITLE:
                row["title"] = PRIVATE_TITLE
    return rows


def list_later_occurrences(*, household: Household, now: datetime) -> list[Row]:
    """Return, in order, the next occurrence of each local event that the agenda does not reach."""
    window = DateWindow.from_today(now=now, timezone=household.timezone)
    events = LOCAL_ROWS.filter(
        ~Q(repeat=Repeat.NEVER) | Q(start__gte=window.end) | Q(start_date__gte=window.end_date),
        ~Q(repeat_until__lt=window.start_date),
        household=household,
    )
    rows = []
    for event in events:
        if event["repeat"] == Repeat.NEVER:
            rows.append(_build_row(event, window.zone))
            continue
        occurrence = find_first_occurrence(event, from_date=window.start_date, zone=window.zone)
        if occurrence and not window.overlaps(occurrence.start, occurrence.end):
            rows.append(_build_row(event, window.zone, occurrence))
    return sorted(rows, key=lambda row: (row["start"] or row["start_date"]).isoformat())

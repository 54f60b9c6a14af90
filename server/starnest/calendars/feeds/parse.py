"""Expands an iCalendar feed.

Runs as a child process: a rule may never end, and icalendar caches time zones globally.
"""

import logging
import sys
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from zoneinfo import ZoneInfo

import icalendar
import orjson
import recurring_ical_events

from starnest.calendars.feeds.blocks import count_starts, select_relevant_blocks, split_feed
from starnest.calendars.feeds.child_process import FeedFailure, FeedRefusedError, run_child_process
from starnest.calendars.feeds.repairs import repair_block, repair_until
from starnest.calendars.occurrences import (
    MAX_IMPORTED_OCCURRENCES,
    ONE_DAY,
    DateWindow,
    Occurrence,
    build_occurrence,
)

logger = logging.getLogger(__name__)

PRIVATE_CLASSES = {"PRIVATE", "CONFIDENTIAL"}


def _check_occurrence_count(occurrence_count: int) -> None:
    if occurrence_count > MAX_IMPORTED_OCCURRENCES:
        raise FeedRefusedError(
            FeedFailure.TOO_COMPLEX,
            f"The feed has more than {MAX_IMPORTED_OCCURRENCES} occurrences in the sync window.",
        )


@contextmanager
def _skip_unreadable(description: str) -> Iterator[None]:
    """icalendar and recurring_ical_events raise many unrelated types on bad input."""
    try:
        yield
    except (FeedRefusedError, MemoryError):
        raise
    except Exception as error:
        logger.warning("Skipped an unreadable %s: %s.", description, type(error).__name__)


def _get_values(component: icalendar.Component, name: str) -> list[object]:
    """icalendar gives a list only for a repeated property."""
    value = component.get(name, [])
    return value if isinstance(value, list) else [value]


def _get_text(component: icalendar.Component, name: str) -> str:
    return str(next(iter(_get_values(component, name)), ""))


def _parse_header(header: bytes, *, has_events: bool) -> icalendar.Calendar:
    """Parse the feed without its events, which registers its VTIMEZONEs. A bare VEVENT is valid."""
    if has_events and not header.strip():
        return icalendar.Calendar()
    try:
        components = icalendar.Calendar.from_ical(header, multiple=True)
    except Exception as error:
        raise FeedRefusedError(
            FeedFailure.NOT_CALENDAR, "The body is not iCalendar data."
        ) from error
    if not components or components[0].name != "VCALENDAR":
        raise FeedRefusedError(FeedFailure.NOT_CALENDAR, "The body has no complete VCALENDAR.")
    return components[0]


def _parse_event(block: bytes) -> icalendar.Component:
    event = icalendar.Component.from_ical(repair_block(block))
    start = event.decoded("DTSTART")
    if not isinstance(start, date):
        raise ValueError("DTSTART is not a date.")
    for rule in _get_values(event, "RRULE"):
        if not isinstance(rule, icalendar.vRecur) or rule.get("INTERVAL", [1])[0] < 1:
            raise ValueError("RRULE is unreadable or has an INTERVAL below 1.")
        frequency = rule["FREQ"][0]
        is_endless = "COUNT" not in rule and "UNTIL" not in rule
        if frequency == "SECONDLY" or (frequency == "MINUTELY" and is_endless):
            raise FeedRefusedError(FeedFailure.TOO_COMPLEX, f"An RRULE has FREQ={frequency}.")
        if "UNTIL" in rule:
            rule["UNTIL"] = [repair_until(rule["UNTIL"][0], start)]
    return event


def _is_private(event: icalendar.Component) -> bool:
    return _get_text(event, "CLASS").strip().upper() in PRIVATE_CLASSES


def _expand_series(
    events: list[icalendar.Component], default_timezone: str, window: DateWindow
) -> Iterator[Occurrence]:
    calendar = icalendar.Calendar()
    if default_timezone:
        calendar.add("X-WR-TIMEZONE", default_timezone)
    calendar.subcomponents = list(events)
    is_series_private = any(_is_private(event) for event in events if "RECURRENCE-ID" not in event)

    # Unlike `between`, this copies the event only for the instances that the caller consumes.
    query = recurring_ical_events.of(calendar)
    for match in query.occurrences_between(window.start - ONE_DAY, window.end + ONE_DAY):
        instance = match.as_component(keep_recurrence_attributes=False)
        occurrence = build_occurrence(
            uid=_get_text(instance, "UID"),
            title=_get_text(instance, "SUMMARY"),
            start=instance.decoded("DTSTART"),
            end=instance.decoded("DTEND"),
            is_private=is_series_private or _is_private(instance),
            zone=window.zone,
        )
        is_cancelled = _get_text(instance, "STATUS").strip().upper() == "CANCELLED"
        if not is_cancelled and window.overlaps(occurrence.start, occurrence.end):
            yield occurrence


def _group_series(blocks: list[bytes]) -> list[list[icalendar.Component]]:
    """Group each series with its modified instances. An unreadable event is skipped."""
    events_by_uid = defaultdict(list)
    for block_index, block in enumerate(blocks):
        with _skip_unreadable("VEVENT"):
            event = _parse_event(block)
            events_by_uid[_get_text(event, "UID") or block_index].append(event)

    series_list = []
    for events in events_by_uid.values():
        has_recurrence = any(
            name in event for event in events for name in ("RRULE", "RDATE", "RECURRENCE-ID")
        )
        has_revisions = len({_get_text(event, "SEQUENCE") for event in events}) > 1
        # Some generators give every single event the same UID.
        series_list += (
            [events] if has_recurrence or has_revisions else [[event] for event in events]
        )
    return series_list


def parse_feed(body: bytes, window: DateWindow) -> list[Occurrence]:
    """Return the occurrences in `body` that overlap `window`, skipping unreadable events."""
    icalendar.use_zoneinfo()  # type: ignore[no-untyped-call]
    header_lines, blocks = split_feed(body)
    header = _parse_header(header_lines, has_events=bool(blocks))
    relevant_blocks = select_relevant_blocks(blocks, window)
    _check_occurrence_count(count_starts(relevant_blocks, window))

    default_timezone = _get_text(header, "X-WR-TIMEZONE")
    occurrences: set[Occurrence] = set()
    has_readable_event = len(relevant_blocks) < len(blocks)
    for events in _group_series(relevant_blocks):
        with _skip_unreadable("series"):
            for occurrence in _expand_series(events, default_timezone, window):
                occurrences.add(occurrence)
                _check_occurrence_count(len(occurrences))
            has_readable_event = True
    if blocks and not has_readable_event:
        raise FeedRefusedError(FeedFailure.NOT_CALENDAR, "No VEVENT in the body is readable.")
    return list(occurrences)


def _parse_stdin(*, start_date: str, end_date: str, timezone: str) -> bytes:
    window = DateWindow(
        date.fromisoformat(start_date), date.fromisoformat(end_date), ZoneInfo(timezone)
    )
    return orjson.dumps(parse_feed(sys.stdin.buffer.read(), window))


if __name__ == "__main__":
    run_child_process(_parse_stdin)

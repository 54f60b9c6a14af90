"""Expands an iCalendar feed.

Runs as a child process: a rule may never end, and icalendar caches time zones globally.
"""

import logging
import re
import sys
from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from zoneinfo import ZoneInfo

import icalendar
import orjson
import recurring_ical_events

from starnest.calendars.feeds.child_process import FeedFailure, FeedRefusedError, run_child_process
from starnest.calendars.occurrences import (
    MAX_IMPORTED_OCCURRENCES,
    ONE_DAY,
    ZONE_MARGIN,
    DateWindow,
    Occurrence,
    build_occurrence,
)

logger = logging.getLogger(__name__)

LINE_FOLD = re.compile(rb"(?<!\n)\n++[ \t]")
TRAILING_WHITESPACE = re.compile(rb"(?<![ \t])[ \t]++$", re.MULTILINE)
LINE_FLAGS = re.IGNORECASE | re.MULTILINE
# An event that lacks its END line stops at the next event, which stays readable.
EVENT_BLOCK = re.compile(
    rb"^BEGIN:VEVENT\b.*?(?:^END:VEVENT\b|(?=^BEGIN:VEVENT\b|^END:VCALENDAR\b))",
    LINE_FLAGS | re.DOTALL,
)
RECURRENCE_LINE = re.compile(rb"^(?:RRULE|RDATE|RECURRENCE-ID)[;:]", LINE_FLAGS)
BOUNDARY_DATE = re.compile(rb"^DT(?:START|END).*:(\d{8})(?:T\d{6}Z?)?$", LINE_FLAGS)
SUB_HOURLY_FREQUENCIES = {"SECONDLY", "MINUTELY"}
PRIVATE_CLASSES = {"PRIVATE", "CONFIDENTIAL"}


def _normalize_lines(body: bytes) -> bytes:
    """Return unfolded, trimmed lines that end in LF. A fold can split a UTF-8 character."""
    body = body.replace(b"\r\n", b"\n").replace(b"\r", b"\n")
    return TRAILING_WHITESPACE.sub(b"", LINE_FOLD.sub(b"", body))


def _is_outside_window(block: bytes, window: DateWindow) -> bool:
    """Recognize a single event far from `window` unparsed: parsing is most of a feed's cost."""
    dates = BOUNDARY_DATE.findall(block)
    if len(dates) < 2 or RECURRENCE_LINE.search(block):
        return False
    earliest = f"{window.start_date - ZONE_MARGIN:%Y%m%d}".encode()
    latest = f"{window.end_date + ZONE_MARGIN:%Y%m%d}".encode()
    return bool(max(dates) < earliest or min(dates) > latest)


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
    event = icalendar.Component.from_ical(block)
    if not isinstance(event.decoded("DTSTART"), date):
        raise ValueError("DTSTART is not a date.")
    for rule in _get_values(event, "RRULE"):
        if not isinstance(rule, icalendar.vRecur) or rule.get("INTERVAL", [1])[0] < 1:
            raise ValueError("RRULE is unreadable or has an INTERVAL below 1.")
        if (
            rule["FREQ"][0] in SUB_HOURLY_FREQUENCIES
            and "COUNT" not in rule
            and "UNTIL" not in rule
        ):
            raise FeedRefusedError(
                FeedFailure.TOO_COMPLEX, "An endless RRULE repeats more often than hourly."
            )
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
    is_series_private = any(_is_private(event) for event in events if "RRULE" in event)

    for instance in recurring_ical_events.of(calendar).between(
        window.start - ONE_DAY, window.end + ONE_DAY
    ):
        occurrence = build_occurrence(
            uid=_get_text(instance, "UID"),
            title=_get_text(instance, "SUMMARY"),
            start=instance["DTSTART"].dt,
            end=instance["DTEND"].dt,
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
        try:
            event = _parse_event(block)
        except FeedRefusedError:
            raise
        except Exception as error:
            # icalendar raises many unrelated types on bad input.
            logger.warning("Skipped an unreadable VEVENT: %s.", type(error).__name__)
            continue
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
    body = _normalize_lines(body)
    blocks = EVENT_BLOCK.findall(body)
    header = _parse_header(EVENT_BLOCK.sub(b"", body), has_events=bool(blocks))
    relevant_blocks = [block for block in blocks if not _is_outside_window(block, window)]
    series_list = _group_series(relevant_blocks)
    if blocks and len(relevant_blocks) == len(blocks) and not series_list:
        raise FeedRefusedError(FeedFailure.NOT_CALENDAR, "No VEVENT in the body is readable.")

    occurrences: set[Occurrence] = set()
    for events in series_list:
        try:
            occurrences.update(_expand_series(events, _get_text(header, "X-WR-TIMEZONE"), window))
        except MemoryError:
            raise
        except Exception as error:
            # recurring_ical_events raises many unrelated types on bad input.
            logger.warning("Skipped a series that cannot be expanded: %s.", type(error).__name__)
        if len(occurrences) > MAX_IMPORTED_OCCURRENCES:
            detail = (
                f"The feed has more than {MAX_IMPORTED_OCCURRENCES} occurrences in the sync window."
            )
            raise FeedRefusedError(FeedFailure.TOO_COMPLEX, detail)
    return list(occurrences)


def _parse_stdin(*, start_date: str, end_date: str, timezone: str) -> bytes:
    window = DateWindow(
        date.fromisoformat(start_date), date.fromisoformat(end_date), ZoneInfo(timezone)
    )
    return orjson.dumps(parse_feed(sys.stdin.buffer.read(), window))


if __name__ == "__main__":
    run_child_process(_parse_stdin)

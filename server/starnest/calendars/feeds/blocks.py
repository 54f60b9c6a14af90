"""Splits a feed into VEVENT blocks and selects them unparsed: parsing is most of a feed's cost."""

import re
from datetime import date

from starnest.calendars.occurrences import ZONE_MARGIN, DateWindow

LINE_FOLD = re.compile(rb"\n(?<!\n\n)\n*+[ \t]")
TRAILING_WHITESPACE = re.compile(rb"[ \t](?<![ \t]{2})[ \t]*+$", re.MULTILINE)
LINE_FLAGS = re.IGNORECASE | re.MULTILINE
# An event that lacks its END line stops at the next event, which stays readable.
EVENT_BLOCK = re.compile(
    rb"(^BEGIN:VEVENT\b(?:.*\n)+?(?:END:VEVENT\b|(?=BEGIN:VEVENT\b|END:VCALENDAR\b)))", LINE_FLAGS
)
RECURRENCE_LINE = re.compile(rb"\n(?:RRULE|RDATE|RECURRENCE-ID)[;:]", LINE_FLAGS)
UID_LINE = re.compile(rb"\nUID[;:].*", LINE_FLAGS)
BOUNDARY_DATE = re.compile(rb"\nDT(?:START|END).*:(\d{8})(?:T\d{6}Z?)?$", LINE_FLAGS)


def _normalize_lines(body: bytes) -> bytes:
    """Return unfolded, trimmed lines that end in LF. A fold can split a UTF-8 character."""
    body = body.replace(b"\r\n", b"\n").replace(b"\r", b"\n")
    return TRAILING_WHITESPACE.sub(b"", LINE_FOLD.sub(b"", body))


def split_feed(body: bytes) -> tuple[bytes, list[bytes]]:
    """Return the feed without its events, and the block of each event."""
    parts = EVENT_BLOCK.split(_normalize_lines(body))
    return b"".join(parts[::2]), parts[1::2]


def _format_date(value: date) -> bytes:
    return f"{value:%Y%m%d}".encode()


def select_relevant_blocks(blocks: list[bytes], window: DateWindow) -> list[bytes]:
    """Leave out the single events that are far from `window`, unless they revise a near one."""
    earliest = _format_date(window.start_date - ZONE_MARGIN)
    latest = _format_date(window.end_date + ZONE_MARGIN)

    def is_relevant(block: bytes) -> bool:
        dates = BOUNDARY_DATE.findall(block)
        if len(dates) < 2 or RECURRENCE_LINE.search(block):
            return True
        return bool(max(dates) >= earliest and min(dates) <= latest)

    def get_event_key(block: bytes) -> bytes:
        return match[0] if (match := UID_LINE.search(block)) else block

    relevant_keys = {get_event_key(block) for block in blocks if is_relevant(block)}
    return [block for block in blocks if get_event_key(block) in relevant_keys]


def count_starts(blocks: list[bytes], window: DateWindow) -> int:
    """Count the blocks that start on a date of `window`, each in its own zone."""
    first, end = _format_date(window.start_date), _format_date(window.end_date)
    return sum(first <= min(BOUNDARY_DATE.findall(block), default=b"") < end for block in blocks)

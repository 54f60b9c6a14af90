from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from starnest.calendars.feeds.child_process import FeedFailure, FeedRefusedError
from starnest.calendars.feeds.parse import parse_feed
from starnest.calendars.occurrences import DateWindow
from tests.calendars.builders import build_feed

SWIM = "SUMMARY:Swim\nDTSTART:20270112T170000Z\nDTEND:20270112T180000Z"
DAILY = "UID:daily\nSUMMARY:Daily\nDTSTART;TZID=America/New_York:20270111T113000\n"
DAILY_SERIES = f"{DAILY}RRULE:FREQ=DAILY;COUNT=5"


def parse(body, timezone="America/New_York", start="2027-01-11", end="2027-01-26"):
    window = DateWindow(date.fromisoformat(start), date.fromisoformat(end), ZoneInfo(timezone))
    return sorted(parse_feed(body, window), key=lambda occurrence: occurrence.start.isoformat())


def parse_starts(body, timezone="America/New_York", **dates):
    """Return each start as a date, or as a wall-clock time in `timezone`."""
    return [
        f"{start.astimezone(ZoneInfo(timezone)):%m-%d %H:%M}"
        if isinstance(start, datetime)
        else f"{start:%m-%d}"
        for start in (occurrence.start for occurrence in parse(body, timezone, **dates))
    ]


def parse_titles(body):
    return sorted(occurrence.title for occurrence in parse(body))


def get_failure(body):
    with pytest.raises(FeedRefusedError) as caught:
        parse(body)
    return caught.value.failure


def build_custom_zone(offset):
    return (
        "BEGIN:VTIMEZONE\nTZID:Customized Time Zone\nBEGIN:STANDARD\nDTSTART:16010101T000000\n"
        f"TZOFFSETFROM:{offset}\nTZOFFSETTO:{offset}\nEND:STANDARD\nEND:VTIMEZONE\n"
    )


@pytest.mark.parametrize("end_line", ["\nDTEND;VALUE=DATE:20270112", "\nDURATION:P1D", ""])
def test_all_day_event_lasts_at_least_one_day(end_line):
    [occurrence] = parse(build_feed(f"DTSTART;VALUE=DATE:20270112{end_line}"))

    assert (occurrence.start, occurrence.end) == (date(2027, 1, 12), date(2027, 1, 13))


def test_yearly_all_day_event_keeps_its_date():
    body = build_feed("DTSTART;VALUE=DATE:19900827\nRRULE:FREQ=YEARLY")

    assert parse_starts(body, "Europe/London", start="2027-08-26", end="2027-09-10") == ["08-27"]


def test_weekly_event_keeps_its_time_across_a_clock_change():
    body = build_feed("DTSTART;TZID=Europe/Berlin:20270302T090000\nRRULE:FREQ=WEEKLY")

    starts = parse_starts(body, "Europe/Berlin", start="2027-03-20", end="2027-04-04")
    assert starts == ["03-23 09:00", "03-30 09:00"]


def test_evening_series_stays_on_its_weekday_west_of_utc():
    body = build_feed(
        "DTSTART;TZID=America/Los_Angeles:20270102T200000\nRRULE:FREQ=WEEKLY;BYDAY=SA"
    )

    starts = parse_starts(body, "America/Los_Angeles", start="2027-02-01", end="2027-02-08")
    assert starts == ["02-06 20:00"]


def test_edited_instance_from_another_zone_has_the_right_time():
    start = "TZID=America/New_York:20270121T133000"
    body = build_feed(
        "UID:call\nDTSTART;TZID=America/New_York:20270114T133000\nRRULE:FREQ=WEEKLY",
        f"UID:call\nSUMMARY:Edited\nRECURRENCE-ID;{start}\nDTSTART;{start}",
    )

    assert parse_starts(body, "America/Chicago") == ["01-14 12:30", "01-21 12:30"]


def test_excluded_and_cancelled_occurrences_are_left_out():
    start = "TZID=America/New_York:20270114T113000"
    body = build_feed(
        f"{DAILY_SERIES}\nEXDATE;TZID=America/New_York:20270112T113000",
        f"UID:daily\nRECURRENCE-ID;{start}\nDTSTART;{start}\nSTATUS:CANCELLED",
    )

    assert parse_starts(body) == ["01-11 11:30", "01-13 11:30", "01-15 11:30"]


def test_moved_occurrence_shows_once():
    moved = "UID:daily\nRECURRENCE-ID:20270111T163000Z\nDTSTART:20270111T180000Z"

    assert parse_starts(build_feed(DAILY_SERIES, moved))[:2] == ["01-11 13:00", "01-12 11:30"]


def test_long_event_that_began_long_ago_is_kept():
    body = build_feed("DTSTART;VALUE=DATE:20260901\nDTEND;VALUE=DATE:20270701")

    assert parse_starts(body) == ["09-01"]


@pytest.mark.parametrize(
    ("header", "start_line", "expected_start"),
    [
        ("", "DTSTART:20270112T090000", "01-12 09:00"),
        ("", "DTSTART;TZID=Nowhere:20270112T090000", "01-12 09:00"),
        ("", "DTSTART;TZID=Pacific Standard Time:20270112T090000", "01-12 12:00"),
        ("X-WR-TIMEZONE:Europe/London\n", "DTSTART:20270112T090000", "01-12 04:00"),
    ],
)
def test_zone_of_a_start_is_resolved(header, start_line, expected_start):
    assert parse_starts(build_feed(start_line, header=header)) == [expected_start]


def test_custom_zone_of_one_feed_does_not_apply_to_the_next():
    event = "DTSTART;TZID=Customized Time Zone:20270112T090000"
    parse(build_feed(event, header=build_custom_zone("+0100")))

    assert parse_starts(build_feed(event, header=build_custom_zone("-0500"))) == ["01-12 09:00"]


@pytest.mark.parametrize(
    ("start_line", "until"),
    [
        ("DTSTART;TZID=America/New_York:20270111T203000", "20270112"),
        ("DTSTART;TZID=America/New_York:20270111T203000", "20270112T203000"),
        ("DTSTART;TZID=America/New_York:20270111T203000", "20270113T013000Z"),
        ("DTSTART:20270111T203000", "20270112"),
    ],
)
def test_series_includes_its_last_day(start_line, until):
    body = build_feed(f"{start_line}\nRRULE:FREQ=DAILY;UNTIL={until}")

    assert parse_starts(body) == ["01-11 20:30", "01-12 20:30"]


def test_series_until_the_last_possible_date_is_read():
    body = build_feed(f"{DAILY}RRULE:FREQ=MONTHLY;UNTIL=99991231")

    assert parse_starts(body) == ["01-11 11:30"]


@pytest.mark.parametrize("name", ["RRULE", "EXDATE;VALUE=DATE", "SEQUENCE"])
def test_empty_property_is_ignored(name):
    assert parse_titles(build_feed(f"{SWIM}\n{name}:")) == ["Swim"]


def test_event_that_a_revision_moves_out_of_the_window_is_left_out():
    postponed = "UID:swim\nSEQUENCE:1\nDTSTART:20270612T170000Z\nDTEND:20270612T180000Z"

    assert parse_titles(build_feed(f"UID:swim\nSEQUENCE:0\n{SWIM}", postponed)) == []


def test_trailing_space_in_a_folded_rule_is_ignored():
    body = build_feed(f"{DAILY}RRULE:FREQ=WEEKLY;COUNT=2;BYD \n AY=MO,TU")

    assert parse_starts(body) == ["01-11 11:30", "01-12 11:30"]


def test_edited_instance_of_a_private_series_is_private():
    moved = "UID:daily\nRECURRENCE-ID:20270111T163000Z\nDTSTART:20270111T180000Z"

    occurrences = parse(build_feed(f"{DAILY_SERIES}\nCLASS:PRIVATE", moved))

    assert [occurrence.is_private for occurrence in occurrences] == [True] * 5


def test_single_events_that_share_a_uid_are_all_kept():
    body = build_feed(f"UID:same\n{SWIM}", f"UID:same\n{SWIM.replace('Swim', 'Piano')}")

    assert parse_titles(body) == ["Piano", "Swim"]


@pytest.mark.parametrize(
    "bad_event",
    [
        "SUMMARY:No start",
        "DTSTART:next tuesday",
        "DTSTART:20270112T090000Z\nDTSTART:20270113T090000Z",
        "DTSTART;TZID=Europe:20270112T090000",
        "DTSTART:20270112T090000Z\nRRULE:COUNT=3",
        "DTSTART:20270112T090000Z\nRRULE:FREQ=DAILY;INTERVAL=0",
        "DTSTART:20270112T090000Z\nSEQUENCE:first",
    ],
)
def test_one_bad_event_does_not_fail_the_feed(bad_event):
    assert "Swim" in parse_titles(build_feed(bad_event, SWIM))


def test_event_without_its_end_line_does_not_take_the_next_one():
    body = build_feed("SUMMARY:Cut", SWIM).replace(b"END:VEVENT\r\n", b"", 1)

    assert parse_titles(body) == ["Swim"]


@pytest.mark.parametrize(
    "body",
    [
        b"\xef\xbb\xbf" + build_feed(SWIM),
        build_feed(SWIM).replace(b"\r\n", b"\n"),
        build_feed(SWIM).replace(b"\r\n", b"\r"),
        build_feed(SWIM).replace(b"\r\n", b" \t\r\n"),
        build_feed() + build_feed(SWIM),
        build_feed(SWIM, header="CALSCALE:gregorian\n"),
        build_feed(SWIM.replace("Swim", "Sw\n im")),
        f"BEGIN:VEVENT\n{SWIM}\nEND:VEVENT\n".encode(),
    ],
    ids=["bom", "lf", "cr", "trailing-spaces", "two-calendars", "calscale", "folded", "bare-event"],
)
def test_common_file_forms_are_read(body):
    assert parse_titles(body) == ["Swim"]


def test_space_before_a_fold_is_kept():
    assert parse_titles(build_feed(SWIM.replace("Swim", "Swim \n club"))) == ["Swim club"]


def test_character_that_a_fold_splits_is_read():
    body = build_feed(SWIM.replace("Swim", "Café")).replace(b"\xc3", b"\xc3\r\n ")

    assert parse_titles(body) == ["Café"]


def test_calendar_without_events_is_valid():
    assert parse(build_feed()) == []


@pytest.mark.parametrize(
    "body",
    [b"", b"<html><body>Sign in</body></html>", build_feed(SWIM, SWIM)[:-40], build_feed("X-A:b")],
    ids=["empty", "html", "truncated", "no-readable-event"],
)
def test_body_that_is_no_calendar_is_refused(body):
    assert get_failure(body) == FeedFailure.NOT_CALENDAR


@pytest.mark.parametrize(
    "rule",
    ["FREQ=MINUTELY", "FREQ=SECONDLY;COUNT=1000000", "FREQ=HOURLY;BYMINUTE=0,10,20,30,40,50"],
)
def test_feed_with_too_many_occurrences_is_refused(rule):
    assert get_failure(build_feed(f"{DAILY}RRULE:{rule}")) == FeedFailure.TOO_COMPLEX

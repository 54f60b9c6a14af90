"""The calendars of the Google account that the consent page always offers."""

from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from starnest.core.clock import get_current_time

SAMPLE_EMAIL = "sam.family@example.com"


def _build_event(title: str, day: date, start_time: time, zone: ZoneInfo) -> dict[str, Any]:
    start = datetime.combine(day, start_time, zone)
    return {
        "id": f"{day:%Y%m%d}{start_time:%H%M}",
        "iCalUID": f"{title}@example.com",
        "summary": title,
        "start": {"dateTime": start.isoformat()},
        "end": {"dateTime": (start + timedelta(hours=1)).isoformat()},
    }


def build_sample_calendars(timezone: str) -> list[dict[str, Any]]:
    """The events are relative to today in `timezone`, so that they never run out."""
    zone = ZoneInfo(timezone)
    today = get_current_time().astimezone(zone).date()

    def build_events(*rows: tuple[str, int, time]) -> list[dict[str, Any]]:
        return [
            _build_event(title, today + timedelta(days=day_offset), start_time, zone)
            for title, day_offset, start_time in rows
        ]

    private_event = build_events(("Buy surprise bike", 1, time(12, 30)))[0]
    return [
        {
            "id": SAMPLE_EMAIL,
            "summary": SAMPLE_EMAIL,
            "backgroundColor": "#64B5F6",
            "primary": True,
            "events": [
                *build_events(("Book club", 3, time(19, 30)), ("Car service", 8, time(8, 30))),
                private_event | {"visibility": "private"},
            ],
        },
        {
            "id": "family@group.calendar.example.com",
            "summary": "Family",
            "backgroundColor": "#81C784",
            "events": build_events(
                ("Dinner with Grandma", 0, time(18, 30)),
                ("Farmers’ market", 4, time(10)),
                ("Cinema", 6, time(15)),
                ("Park picnic", 11, time(12)),
            ),
        },
        {
            "id": "work@group.calendar.example.com",
            "summary": "Work",
            "backgroundColor": "#F48FB1",
            "events": build_events(("Late shift", 2, time(14)), ("Team lunch", 9, time(12, 30))),
        },
    ]

from datetime import timedelta

import pytest

from dev.fakes.google.state import Failure
from starnest.calendars.models import CalendarLink, ImportedEvent
from starnest.calendars.services import sync
from tests.calendars.builders import (
    GOOGLE_EMAIL,
    SHARED_CALENDAR_ID,
    build_daily_series,
    build_google_calendar,
    build_google_event,
    get_event_values,
    get_events,
    set_timezone,
    sync_link,
    update_link,
)
from tests.clock import START_TIME


def test_picking_a_calendar_imports_every_page(link_google, tv_client):
    link_google(*build_daily_series())

    assert get_event_values(tv_client, "title") == ["Daily"] * 5


def test_unpicking_a_calendar_removes_its_events(link_google, owner_client):
    link_google(build_google_event("Swim"))

    update_link(owner_client, enabled=False)

    assert get_events(owner_client) == []


def test_calendar_unpicked_during_its_sync_gets_no_events(link_google, owner_client, monkeypatch):
    link_google(build_google_event("Swim"))
    store_result = sync._store_result

    def unpick_and_store(*arguments):
        update_link(owner_client, enabled=False)
        store_result(*arguments)

    monkeypatch.setattr(sync, "_store_result", unpick_and_store)
    sync_link(owner_client)

    assert get_events(owner_client) == []


def test_snapshot_has_the_color_and_member_of_a_calendar(link_google, owner_client, member):
    link_google()

    link = update_link(owner_client, color="#112233", member_id=str(member.id))

    assert owner_client.get("/sync").json()["calendars"] == [
        {"id": link["id"], "color": "#112233", "member_id": str(member.id)}
    ]


def test_tv_receives_no_email_address(link_google, tv_client):
    link_google(build_google_event("Swim"))

    assert b"@example.com" not in tv_client.get("/sync").content


@pytest.mark.parametrize("timezone", ["America/Los_Angeles", "Pacific/Auckland"])
def test_all_day_event_keeps_its_date(link_google, owner_client, household, clock, timezone):
    set_timezone(household, timezone)
    clock.set("2027-09-01T12:00:00Z")
    link_google(build_google_event("Holiday", "2027-09-06", "2027-09-07"))

    [event] = get_events(owner_client)
    assert (event["start_date"], event["end_date"]) == ("2027-09-06", "2027-09-07")


def test_holiday_in_progress_keeps_its_span(link_google, owner_client, clock):
    clock.set("2027-01-14T17:00:00Z")
    link_google(build_google_event("Ski trip", "2027-01-12", "2027-01-18"))

    [event] = get_events(owner_client)
    assert (event["start_date"], event["end_date"]) == ("2027-01-12", "2027-01-18")


def test_event_from_another_zone_has_the_household_offset(link_google, owner_client, household):
    set_timezone(household, "America/Chicago")
    link_google(build_google_event("Call", "2027-01-14T13:30:00-05:00"))

    assert get_event_values(owner_client, "start") == ["2027-01-14T12:30:00-06:00"]


def test_cancelled_occurrences_disappear(link_google, owner_client):
    events = link_google(*build_daily_series())
    events[1] = {"id": "only-an-id", "status": "cancelled"}
    del events[3]

    sync_link(owner_client)

    assert [start[8:10] for start in get_event_values(owner_client, "start")] == ["11", "13", "15"]


def test_moved_occurrence_shows_once(link_google, owner_client):
    events = link_google(*build_daily_series()[:2])
    events[0] = build_daily_series("13:00")[0]

    sync_link(owner_client)

    assert get_event_values(owner_client, "start") == [
        "2027-01-11T13:00:00-05:00",
        "2027-01-12T11:30:00-05:00",
    ]


def test_shared_invitation_is_one_row_with_both_calendars(link_google, owner_client):
    copy = build_google_event("Party", "2027-01-11T14:00:00Z")
    other_calendar = build_google_calendar(copy, calendar_id=SHARED_CALENDAR_ID)
    link_google(build_google_event("Party"), other_calendars=[other_calendar])

    [event] = get_events(owner_client)
    assert len(set(event["calendar_link_ids"])) == 2


def test_shared_invitation_that_is_private_on_one_calendar_has_no_title(link_google, tv_client):
    public_copy = build_google_event("Party")
    other_calendar = build_google_calendar(
        public_copy | {"visibility": "private"}, calendar_id=SHARED_CALENDAR_ID
    )
    link_google(public_copy, other_calendars=[other_calendar])
    # A merged row starts as the copy of the oldest link.
    CalendarLink.objects.filter(google_calendar_id=GOOGLE_EMAIL).update(
        created_at=START_TIME - timedelta(days=1)
    )

    assert get_event_values(tv_client, "title") == ["Busy"]


def test_different_events_at_the_same_hour_stay_apart(link_google, owner_client):
    piano = build_google_event("Piano")
    other_calendar = build_google_calendar(piano, calendar_id=SHARED_CALENDAR_ID)
    link_google(build_google_event("Swim"), other_calendars=[other_calendar])

    assert get_event_values(owner_client, "title") == ["Piano", "Swim"]


def test_lone_surrogate_does_not_fail_the_sync(link_google, owner_client):
    events = link_google()
    events.append(build_google_event("Party \ud83c"))

    assert sync_link(owner_client)["status"] == "ok"
    assert get_event_values(owner_client, "title") == ["Party"]


def test_declined_and_status_entries_are_left_out(link_google, owner_client):
    link_google(
        build_google_event("Declined", attendees=[{"self": True, "responseStatus": "declined"}]),
        build_google_event("Home", eventType="workingLocation"),
        build_google_event("Focus", eventType="focusTime"),
        build_google_event("Guest declined", attendees=[{"responseStatus": "declined"}]),
    )

    assert get_event_values(owner_client, "title") == ["Guest declined"]


@pytest.mark.parametrize(
    ("summary", "expected_title"),
    [(None, "Untitled event"), ("x" * 300, "x" * 200), ("<b>Tea</b>\n\0😀", "<b>Tea</b> 😀")],
)
def test_title_is_one_line_of_plain_text(link_google, owner_client, summary, expected_title):
    link_google(build_google_event("Event", summary=summary))

    assert get_event_values(owner_client, "title") == [expected_title]


class TestPrivateEvents:
    @pytest.fixture(autouse=True)
    def link_private_event(self, link_google):
        link_google(build_google_event("Bike", summary="Buy surprise bike", visibility="private"))

    def test_title_is_not_stored(self):
        assert ImportedEvent.objects.get().title == "Busy"

    def test_title_shows_when_the_parent_allows_it(self, owner_client):
        update_link(owner_client, hides_private_titles=False)

        assert get_event_values(owner_client, "title") == ["Buy surprise bike"]

    def test_title_is_hidden_again_while_google_is_down(self, owner_client, tv_client, google):
        update_link(owner_client, hides_private_titles=False)
        google.failure = Failure.UNAVAILABLE

        update_link(owner_client, hides_private_titles=True)

        assert b"surprise" not in tv_client.get("/sync").content

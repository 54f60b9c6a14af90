import uuid

import pytest

from dev.fakes.google.state import Failure
from starnest.calendars.models import ImportedEvent
from starnest.calendars.services.sync import get_next_sync_time
from starnest.calendars.tasks import sync_due_calendars
from tests.calendars.builders import (
    GOOGLE_EMAIL,
    SHARED_CALENDAR_ID,
    build_daily_series,
    build_google_calendar,
    build_google_event,
    connect_google,
    get_event_values,
    get_events,
    get_version,
    sync_link,
)


class TestFailures:
    @pytest.mark.parametrize("end", ["2027-13-45", "9999-12-31T23:59:59Z"])
    def test_unreadable_event_is_skipped(self, link_google, owner_client, end):
        events = link_google(*build_daily_series())
        events.insert(2, build_google_event("Broken", end=end))

        assert sync_link(owner_client)["status"] == "ok"
        assert get_event_values(owner_client, "title") == ["Daily"] * 5

    @pytest.mark.parametrize(
        ("failure", "expected_status"),
        [
            (Failure.INVALID_GRANT, "auth_error"),
            (Failure.INSUFFICIENT_PERMISSIONS, "auth_error"),
            (Failure.INVALID_CLIENT, "error"),
            (Failure.TOKEN_BAD_GATEWAY, "error"),
            (Failure.TOKEN_NOT_JSON, "error"),
            (Failure.UNAVAILABLE, "error"),
            (Failure.SECOND_PAGE_UNAVAILABLE, "error"),
            (Failure.RATE_LIMITED, "error"),
            (Failure.NOT_JSON, "error"),
        ],
    )
    def test_failure_sets_the_status_and_keeps_the_events(
        self, link_google, owner_client, google, failure, expected_status
    ):
        link_google(*build_daily_series())
        google.failure = failure

        assert sync_link(owner_client)["status"] == expected_status
        assert len(get_events(owner_client)) == 5

    def test_rate_limited_request_is_retried(
        self, link_google, owner_client, google, settings, monkeypatch
    ):
        link_google()
        settings.GOOGLE_RETRY_COUNT = 1
        monkeypatch.setattr("googleapiclient.http.random.random", lambda: 0)
        google.failure = Failure.RATE_LIMITED_ONCE

        assert sync_link(owner_client)["status"] == "ok"

    def test_missing_calendar_fails_only_its_own_link(self, link_google, owner_client, google):
        link_google(other_calendars=[build_google_calendar(calendar_id=SHARED_CALENDAR_ID)])
        google.calendars_by_email[GOOGLE_EMAIL].pop()

        links = owner_client.post("/calendars/sync").json()

        assert [link["error_code"] for link in links] == ["", "google_calendar_missing"]

    def test_reconnecting_restores_the_link_without_duplicates(
        self, link_google, owner_client, google
    ):
        link_google(build_google_event("Swim"))
        google.revoked_emails.add(GOOGLE_EMAIL)
        sync_link(owner_client)

        connect_google(owner_client)

        assert [link["status"] for link in owner_client.get("/calendars").json()] == ["ok"]
        assert get_event_values(owner_client, "title") == ["Swim"]


class TestSchedule:
    def test_link_syncs_within_fifteen_minutes(self, link_google, owner_client, clock):
        link_google().append(build_google_event("Swim"))
        clock.advance(minutes=15)

        sync_due_calendars()

        assert get_event_values(owner_client, "title") == ["Swim"]

    def test_link_is_not_synced_before_it_is_due(self, link_google, owner_client):
        link_google().append(build_google_event("Swim"))

        sync_due_calendars()

        assert get_events(owner_client) == []

    def test_household_without_access_is_not_synced(self, link_google, household, clock):
        link_google().append(build_google_event("Swim"))
        household.subscription.delete()
        clock.advance(minutes=15)

        sync_due_calendars()

        assert not ImportedEvent.objects.exists()

    def test_links_are_spread_over_the_interval(self, clock):
        link_ids = [uuid.UUID(int=index * 60) for index in range(15)]

        assert len({get_next_sync_time(link_id, clock.now).minute for link_id in link_ids}) == 15

    def test_sync_that_changes_nothing_keeps_the_version(self, link_google, owner_client, clock):
        link_google(*build_daily_series())
        version = get_version(owner_client)
        clock.advance(minutes=5)

        assert sync_link(owner_client)["last_sync_at"] == "2027-01-11T08:05:00-05:00"
        assert get_version(owner_client) == version

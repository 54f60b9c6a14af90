import threading

import pytest

from starnest.calendars.occurrences import Occurrence
from starnest.calendars.services import connection, sync
from starnest.calendars.tasks import sync_due_calendars
from tests.calendars.builders import (
    SHARED_CALENDAR_ID,
    build_google_calendar,
    connect_google,
    get_event_values,
)

# Ends a blocked fetch, and so fails the test, if the request does wait for it.
MAX_BLOCK_SECONDS = 10


@pytest.fixture
def provider_recovery():
    recovery = threading.Event()
    yield recovery
    recovery.set()


@pytest.fixture
def blocked_shared_calendar(link_google, provider_recovery, settings, monkeypatch):
    """Both calendars have one new event, and the fetch of the shared one hangs."""
    link_google(other_calendars=[build_google_calendar(calendar_id=SHARED_CALENDAR_ID)])

    def fetch_occurrences(*, calendar_id, window, **_):
        is_shared = calendar_id == SHARED_CALENDAR_ID
        if is_shared:
            provider_recovery.wait(MAX_BLOCK_SECONDS)
        title = "Slow" if is_shared else "Fast"
        return [Occurrence(title, title, window.start_date, window.end_date, is_private=False)]

    monkeypatch.setattr(sync, "fetch_google_occurrences", fetch_occurrences)
    settings.CALENDAR_SYNC_TIMEOUT_SECONDS = 0.5


@pytest.mark.usefixtures("blocked_shared_calendar")
def test_sync_answers_without_the_calendar_that_hangs(owner_client):
    response = owner_client.post("/calendars/sync")

    assert [link["status"] for link in response.json()] == ["ok", "ok"]
    assert get_event_values(owner_client, "title") == ["Fast"]


@pytest.mark.usefixtures("blocked_shared_calendar")
def test_periodic_task_syncs_the_calendar_that_missed_the_deadline(owner_client, provider_recovery):
    owner_client.post("/calendars/sync")
    provider_recovery.set()
    assert "Slow" not in get_event_values(owner_client, "title")

    sync_due_calendars()

    assert "Slow" in get_event_values(owner_client, "title")


def test_sync_answers_without_the_calendar_list_that_hangs(
    owner_client, google, provider_recovery, settings, monkeypatch
):
    connect_google(owner_client)

    def fetch_no_calendars(credentials):
        provider_recovery.wait(MAX_BLOCK_SECONDS)
        return []

    monkeypatch.setattr(connection, "fetch_calendars", fetch_no_calendars)
    settings.CALENDAR_SYNC_TIMEOUT_SECONDS = 0.1

    assert len(owner_client.post("/calendars/sync").json()) == 1

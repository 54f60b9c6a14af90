from types import SimpleNamespace

import pytest
from django.db import transaction

from dev.fakes.google import run_google_fake
from dev.fakes.google.state import google_state
from dev.loopback import serve_on_loopback
from tests.calendars.builders import (
    GOOGLE_EMAIL,
    build_feed,
    build_google_calendar,
    connect_google,
    pick_all_calendars,
)


@pytest.fixture(autouse=True)
def run_commit_hooks_at_once(monkeypatch):
    """The test's transaction never commits, so queued tasks would never run."""
    monkeypatch.setattr(transaction, "on_commit", lambda function, **_: function())


@pytest.fixture(scope="module")
def google_server():
    with run_google_fake():
        yield


@pytest.fixture
def google(google_server, settings):
    """The state of the Google fake, with one account that has an empty primary calendar."""
    settings.GOOGLE_RETRY_COUNT = 0
    google_state.__init__(calendars_by_email={GOOGLE_EMAIL: [build_google_calendar()]})
    return google_state


@pytest.fixture
def link_google(google, owner_client):
    """Connects the account, picks every calendar, and returns the primary one's event list."""

    def link(*events, other_calendars=()):
        primary_calendar = build_google_calendar(*events)
        google.calendars_by_email[GOOGLE_EMAIL] = [primary_calendar, *other_calendars]
        connect_google(owner_client)
        pick_all_calendars(owner_client)
        return primary_calendar["events"]

    return link


@pytest.fixture
def feed_host():
    """A loopback server that answers with its `status`, `headers` and `chunks`."""
    host = SimpleNamespace(status="200 OK", headers=[], chunks=[build_feed()], paths=[])

    def handle_request(environ, start_response):
        host.paths.append(environ["PATH_INFO"])
        if environ["PATH_INFO"] == "/redirect":
            start_response("302 Found", [("Location", environ["QUERY_STRING"])])
            return []
        start_response(host.status, list(host.headers))
        return host.chunks

    with serve_on_loopback(handle_request) as base_url:
        host.base_url = base_url
        host.url = f"{base_url}/secret-token.ics"
        yield host

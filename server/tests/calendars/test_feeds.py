import gzip
import socket
import threading
import uuid

import pytest

from starnest.calendars.feeds import client as feed_client
from starnest.calendars.feeds.child_process import FeedFailure, FeedRefusedError
from starnest.calendars.feeds.download import MAX_FEED_BYTES, download_feed
from starnest.calendars.models import CalendarLink, ImportedEvent
from starnest.calendars.occurrences import MAX_IMPORTED_OCCURRENCES, MAX_UID_LENGTH
from starnest.calendars.serializers.links import FeedUrlField
from tests.calendars.builders import build_feed, get_event_values, get_events

SWIM = "SUMMARY:Swim\nDTSTART:20270112T170000Z\nDTEND:20270112T180000Z"


def add_feed(client, url, **fields):
    body = {"url": url, "name": "School", "color": "#FFD54F", **fields}
    return client.post("/calendars/feeds", body)


def get_download_failure(url, *, allow_loopback=True):
    with pytest.raises(FeedRefusedError) as caught:
        download_feed(url=url, allow_loopback=allow_loopback)
    return caught.value.failure


@pytest.fixture
def mock_resolver(monkeypatch):
    """Maps host names to addresses, and fails the test on a connection outside loopback."""
    addresses_by_host = {"127.0.0.1": "127.0.0.1"}
    connect = socket.socket.connect

    def resolve_host(host, port, *args, **kwargs):
        address = addresses_by_host[host]
        family = socket.AF_INET6 if ":" in address else socket.AF_INET
        return [(family, socket.SOCK_STREAM, 0, "", (address, port))]

    def connect_to_loopback(self, address):
        if address[0] != "127.0.0.1":
            pytest.fail(f"The download tried to connect to {address[0]}.")
        return connect(self, address)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_host)
    monkeypatch.setattr(socket.socket, "connect", connect_to_loopback)
    return addresses_by_host


def test_added_feed_has_its_events_at_once(owner_client, tv_client, feed_host):
    feed_host.chunks = [build_feed(SWIM, "SUMMARY:Trip\nDTSTART;VALUE=DATE:20270113")]

    link = add_feed(owner_client, feed_host.url).json()

    swim, trip = get_events(tv_client)
    assert (swim["start"], swim["calendar_link_ids"]) == ("2027-01-12T12:00:00-05:00", [link["id"]])
    assert (trip["start_date"], trip["end_date"]) == ("2027-01-13", "2027-01-14")


def test_feed_with_cr_line_ends_and_trailing_spaces_is_read(owner_client, feed_host):
    feed_host.chunks = [build_feed(SWIM).replace(b"\r\n", b"  \r")]

    add_feed(owner_client, feed_host.url)

    assert get_event_values(owner_client, "title") == ["Swim"]


def test_feed_with_common_mistakes_has_the_right_dates(owner_client, feed_host):
    trip = "SUMMARY:Trip\nDTSTART;TZID=Europe/London;VALUE=DATE:20270115\nRRULE:"
    feed_host.chunks = [build_feed(f"{SWIM}\nRRULE:FREQ=DAILY;UNTIL=20270113", trip)]

    add_feed(owner_client, feed_host.url)

    assert [event["start"] or event["start_date"] for event in get_events(owner_client)] == [
        "2027-01-12T12:00:00-05:00",
        "2027-01-13T12:00:00-05:00",
        "2027-01-15",
    ]


def test_moved_date_of_a_private_event_hides_its_title(owner_client, tv_client, feed_host):
    series = f"UID:swim\n{SWIM}\nCLASS:PRIVATE\nRDATE:20270113T170000Z"
    moved = "UID:swim\nSUMMARY:Swim\nRECURRENCE-ID:20270113T170000Z\nDTSTART:20270113T180000Z"
    feed_host.chunks = [build_feed(series, moved)]

    add_feed(owner_client, feed_host.url)

    assert get_event_values(tv_client, "title") == ["Busy", "Busy"]


def test_different_events_of_two_feeds_that_share_a_uid_stay_apart(owner_client, feed_host):
    feed_host.chunks = [build_feed(f"UID:1\n{SWIM}")]
    add_feed(owner_client, feed_host.url)
    feed_host.chunks = [build_feed(f"UID:1\n{SWIM}".replace("Swim", "Piano"))]
    add_feed(owner_client, f"{feed_host.base_url}/music.ics", name="Music")

    assert get_event_values(owner_client, "title") == ["Piano", "Swim"]


def test_feed_whose_events_cannot_be_expanded_keeps_the_last_events(owner_client, feed_host):
    feed_host.chunks = [build_feed(SWIM)]
    add_feed(owner_client, feed_host.url)
    feed_host.chunks = [build_feed(f"{SWIM}\nSEQUENCE:first")]

    [link] = owner_client.post("/calendars/sync").json()

    assert link["error_code"] == "feed_not_calendar"
    assert get_event_values(owner_client, "title") == ["Swim"]


def test_wait_for_a_child_process_times_out(owner_client, feed_host, settings, monkeypatch):
    monkeypatch.setattr(feed_client, "_child_process_semaphore", threading.Semaphore(0))
    settings.CALENDAR_FEED_DOWNLOAD_TIMEOUT_SECONDS = 0.01

    assert add_feed(owner_client, feed_host.url).json()["code"] == "service_unavailable"


def test_url_is_neither_stored_in_plain_text_nor_returned(owner_client, feed_host):
    response = add_feed(owner_client, feed_host.url)

    assert response.status_code == 201
    assert "secret-token" not in f"{response.json()}{list(CalendarLink.objects.values())}"


def test_same_url_is_refused_unless_the_request_is_a_repeat(owner_client, feed_host):
    link_id = str(uuid.uuid4())
    add_feed(owner_client, feed_host.url, id=link_id)

    assert add_feed(owner_client, feed_host.url, id=link_id).json()["id"] == link_id
    assert add_feed(owner_client, feed_host.url).json()["code"] == "duplicate_calendar"


def test_feed_past_the_limit_is_refused_without_a_download(owner_client, feed_host, monkeypatch):
    monkeypatch.setattr("starnest.calendars.services.links.MAX_CALENDARS", 0)

    assert add_feed(owner_client, feed_host.url).json()["code"] == "limit_exceeded"
    assert feed_host.paths == []


def test_failed_sync_keeps_the_events_and_names_the_cause(owner_client, feed_host):
    feed_host.chunks = [build_feed(SWIM)]
    add_feed(owner_client, feed_host.url)
    feed_host.status = "503 Service Unavailable"

    [link] = owner_client.post("/calendars/sync").json()

    assert (link["status"], link["error_code"]) == ("error", "feed_unreachable")
    assert get_event_values(owner_client, "title") == ["Swim"]


def test_web_page_is_refused_and_not_stored(owner_client, feed_host):
    feed_host.chunks = [b"<!doctype html><title>Term dates</title>"]

    response = add_feed(owner_client, feed_host.url)

    assert (response.status_code, response.json()["code"]) == (422, "feed_not_calendar")
    assert not CalendarLink.objects.exists()


def test_loopback_is_refused_outside_dev_settings(owner_client, feed_host, settings):
    settings.CALENDAR_FEED_ALLOW_LOOPBACK = False

    assert add_feed(owner_client, feed_host.url).json()["code"] == "feed_private_address"
    assert feed_host.paths == []


def test_body_that_never_ends_times_out(owner_client, feed_host, settings):
    settings.CALENDAR_FEED_DOWNLOAD_TIMEOUT_SECONDS = 0.5
    has_timed_out = threading.Event()

    def generate_chunks():
        yield b"BEGIN:VCALENDAR\r\n"
        has_timed_out.wait()

    feed_host.chunks = generate_chunks()
    response = add_feed(owner_client, feed_host.url)
    has_timed_out.set()

    assert response.json()["code"] == "feed_unreachable"


def test_rule_that_takes_too_long_times_out(owner_client, feed_host, settings):
    settings.CALENDAR_FEED_PARSE_TIMEOUT_SECONDS = 0.5
    rule = "DTSTART:19700101T000000Z\nRRULE:FREQ=MINUTELY;UNTIL=20300101T000000Z"
    feed_host.chunks = [build_feed(rule)]

    assert add_feed(owner_client, feed_host.url).json()["code"] == "feed_too_complex"


def test_declared_size_past_the_limit_is_refused_before_the_body(owner_client, feed_host):
    feed_host.headers = [("Content-Length", str(MAX_FEED_BYTES + 1))]

    assert add_feed(owner_client, feed_host.url).json()["code"] == "feed_too_large"


def test_too_many_events_are_refused_before_they_are_parsed(owner_client, feed_host):
    unreadable_event = f"{SWIM}\nRRULE:COUNT=3"
    feed_host.chunks = [build_feed(*[unreadable_event] * (MAX_IMPORTED_OCCURRENCES + 1))]

    assert add_feed(owner_client, feed_host.url).json()["code"] == "feed_too_complex"


def test_long_uid_is_stored_truncated(owner_client, feed_host):
    feed_host.chunks = [build_feed(f"UID:{'x' * 100_000}\n{SWIM}")]

    add_feed(owner_client, feed_host.url)

    assert ImportedEvent.objects.get().external_id == "x" * MAX_UID_LENGTH


@pytest.mark.parametrize("url", ["file:///calendar.ics", "ftp://example.com/a.ics", "term dates"])
def test_other_kind_of_address_is_refused(owner_client, url):
    assert "url" in add_feed(owner_client, url).json()["fields"]


def test_webcal_is_fetched_over_https():
    assert FeedUrlField().run_validation(" WEBCAL://example.com/a ") == "https://example.com/a"


def test_redirect_is_followed(feed_host):
    url = f"{feed_host.base_url}/redirect?{feed_host.url}"

    assert download_feed(url=url, allow_loopback=True) == build_feed()


@pytest.mark.parametrize("address", ["10.0.0.5", "192.168.1.5", "100.64.0.5", "fd00::5"])
def test_redirect_to_a_private_address_is_refused(feed_host, mock_resolver, address):
    mock_resolver["intranet.test"] = address
    url = f"{feed_host.base_url}/redirect?http://intranet.test/calendar.ics"

    assert get_download_failure(url) == FeedFailure.PRIVATE_ADDRESS


def test_size_limit_counts_decoded_bytes(feed_host):
    feed_host.headers = [("Content-Encoding", "gzip")]
    feed_host.chunks = [gzip.compress(b" " * (MAX_FEED_BYTES + 1))]

    assert get_download_failure(feed_host.url) == FeedFailure.TOO_LARGE

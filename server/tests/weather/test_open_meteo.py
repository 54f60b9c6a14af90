import json
import threading
import traceback
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

import pytest

from starnest.weather.open_meteo import OpenMeteoSource
from starnest.weather.source import WeatherUnavailableError

CURRENT = {"time": "2027-01-10T16:15", "temperature_2m": 2.4, "weather_code": 0, "is_day": 1}
DAILY = {
    "time": ["2027-01-09", "2027-01-10", "2027-01-11"],
    "weather_code": [3, 61, 95],
    "temperature_2m_min": [5, -1.0, 0],
    "temperature_2m_max": [21, 4.1, 9],
}


def build_body(current=None, daily=None):
    return json.dumps({"current": CURRENT | (current or {}), "daily": DAILY | (daily or {})})


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_url = urlsplit(self.path)
        if self.server.is_hanging:
            self.server.stop_event.wait()
            return
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body.encode())

    def log_message(self, *args):
        pass


@pytest.fixture
def provider(settings):
    with ThreadingHTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        server.status, server.body = 200, build_body()
        server.is_hanging, server.stop_event = False, threading.Event()
        settings.WEATHER_API_URL = f"http://127.0.0.1:{server.server_port}/"
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.stop_event.set()
        server.shutdown()


def fetch_report():
    return OpenMeteoSource().fetch_report(lat=48.2, lon=16.4, timezone="Europe/Vienna")


def test_request_names_the_location_and_the_zone(provider):
    fetch_report()

    assert provider.request_url.path == "/v1/forecast"
    assert dict(parse_qsl(provider.request_url.query, keep_blank_values=True)) == {
        "latitude": "48.2",
        "longitude": "16.4",
        "timezone": "Europe/Vienna",
        "current": "temperature_2m,weather_code,is_day",
        "daily": "weather_code,temperature_2m_min,temperature_2m_max",
        "forecast_days": "7",
    }


def test_report_finds_today_by_its_date(provider):
    report = fetch_report()

    assert (report["current_temp"], report["icon"], report["description"]) == (2.4, "sun", "Clear")
    assert (report["today_min"], report["today_max"]) == (-1.0, 4.1)
    assert [day["icon"] for day in report["forecast"]] == ["cloud", "rain", "thunderstorm"]


def test_clear_night_has_the_moon_icon(provider):
    provider.body = build_body(current={"is_day": 0})

    assert fetch_report()["icon"] == "moon"


@pytest.mark.parametrize("column", ["weather_code", "temperature_2m_min", "temperature_2m_max"])
def test_day_with_a_null_is_omitted(provider, column):
    provider.body = build_body(daily={column: [3, None, 3]})

    report = fetch_report()

    assert [day["date"] for day in report["forecast"]] == ["2027-01-09", "2027-01-11"]
    assert report["today_max"] is None


@pytest.mark.parametrize(
    ("status", "body"),
    [
        pytest.param(200, build_body()[:-30], id="truncated JSON"),
        pytest.param(200, "Unexpected error while streaming data", id="plain text"),
        pytest.param(200, "[]", id="array"),
        pytest.param(200, build_body(current={"temperature_2m": None}), id="null temperature"),
        pytest.param(200, build_body(current={"temperature_2m": float("nan")}), id="NaN"),
        pytest.param(200, build_body(current={"weather_code": None}), id="null code"),
        pytest.param(200, build_body(daily={"weather_code": [3]}), id="short column"),
        pytest.param(400, '{"error": true, "reason": "Invalid latitude"}', id="bad request"),
        pytest.param(429, '{"error": true, "reason": "Limit exceeded"}', id="rate limit"),
    ],
)
def test_unusable_response_raises(provider, status, body):
    provider.status, provider.body = status, body

    with pytest.raises(WeatherUnavailableError):
        fetch_report()


def test_api_key_is_sent_when_configured(provider, settings):
    settings.WEATHER_API_KEY = "secret-key"

    fetch_report()

    assert ("apikey", "secret-key") in parse_qsl(provider.request_url.query)


def test_timeout_raises_without_revealing_the_api_key(provider, settings):
    settings.WEATHER_API_KEY = "secret-key"
    settings.WEATHER_TIMEOUT_SECONDS = 0.05
    provider.is_hanging = True

    with pytest.raises(WeatherUnavailableError, match="ReadTimeout") as error_info:
        fetch_report()

    assert "requests.exceptions" not in "".join(traceback.format_exception(error_info.value))
    assert "secret-key" not in str(error_info.value)

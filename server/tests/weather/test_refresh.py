import pytest
from django.core.checks import run_checks

from dev.fakes.weather import FakeWeatherSource
from starnest.households.models import Household
from starnest.weather.models import WeatherCache
from starnest.weather.tasks import refresh_household_weather, refresh_stale_weather
from tests.factories import HouseholdFactory
from tests.fakes.weather import FixedWeatherSource

LISBON = {"lat": 38.72, "lon": -9.14, "place_label": "Lisbon"}


@pytest.fixture
def source(monkeypatch):
    source = FixedWeatherSource()
    monkeypatch.setattr("starnest.weather.services.get_weather_source", lambda: source)
    return source


def get_weather(client):
    return client.get("/sync").json()["weather"]


def get_version(household):
    return Household.objects.get(id=household.id).version


def test_snapshot_holds_the_report_with_a_dated_forecast(source, tv_client):
    refresh_stale_weather()

    assert get_weather(tv_client) == {
        "fetched_at": "2027-01-11T08:00:00-05:00",
        "current_temp": 18.5,
        "icon": "cloud",
        "description": "Cloudy",
        "today_min": 11,
        "today_max": 21,
        "forecast": [
            {
                "date": "2027-01-11",
                "icon": "cloud",
                "description": "Cloudy",
                "temp_min": 11,
                "temp_max": 21,
            }
        ],
        "credit": None,
    }


def test_forecast_is_dated_in_the_household_zone(source, tv_client, clock):
    clock.set("2027-01-12T03:00Z")

    refresh_stale_weather()

    assert get_weather(tv_client)["forecast"][0]["date"] == "2027-01-11"


@pytest.mark.parametrize(("minutes", "expected_count"), [(29, 1), (30, 2)])
def test_report_is_refreshed_every_30_minutes(source, household, clock, minutes, expected_count):
    initial_version = get_version(household)
    refresh_stale_weather()
    clock.advance(minutes=minutes)

    refresh_stale_weather()

    assert len(source.requested_locations) == expected_count
    assert get_version(household) == initial_version + expected_count


def test_repeated_task_does_not_bump_the_version(source, household):
    refresh_household_weather(str(household.id))
    version = get_version(household)

    refresh_household_weather(str(household.id))

    assert get_version(household) == version


def test_report_from_before_the_clock_was_set_back_is_refreshed(source, household, clock):
    refresh_stale_weather()
    clock.advance(hours=-3)

    refresh_stale_weather()

    assert WeatherCache.objects.get().fetched_at == clock.now


def test_nearby_households_share_one_request(source, household):
    HouseholdFactory(lat=40.74, lon=-73.99)
    HouseholdFactory(**LISBON)

    refresh_stale_weather()

    assert sorted(source.requested_locations) == [
        (38.7, -9.1, "America/New_York"),
        (40.7, -74.0, "America/New_York"),
    ]
    assert WeatherCache.objects.count() == 3


def test_new_household_reuses_a_fresh_report_and_its_age(source, household, clock):
    refresh_stale_weather()
    fetched_at = clock.now
    clock.advance(minutes=10)
    nearby_household = HouseholdFactory(lat=40.74, lon=-73.99)

    refresh_stale_weather()

    assert len(source.requested_locations) == 1
    assert WeatherCache.objects.get(household=nearby_household).fetched_at == fetched_at


def test_household_without_access_is_not_refreshed(source, db):
    HouseholdFactory(subscription__state="expired")

    refresh_stale_weather()

    assert source.requested_locations == []


def test_failure_keeps_the_last_report_and_the_version(source, household, tv_client, clock):
    refresh_stale_weather()
    expected_weather, version = get_weather(tv_client), get_version(household)
    source.is_available = False
    clock.advance(hours=5, minutes=59)

    refresh_stale_weather()

    assert get_weather(tv_client) == expected_weather
    assert get_version(household) == version


def test_report_is_withheld_after_6_hours(source, tv_client, clock):
    refresh_stale_weather()

    clock.advance(hours=6)

    assert get_weather(tv_client) is None


def test_location_change_refreshes_at_once(
    source, owner_client, django_capture_on_commit_callbacks
):
    refresh_stale_weather()

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.patch("/household", LISBON)

    assert source.requested_locations[-1] == (38.7, -9.1, "America/New_York")
    assert get_weather(owner_client) is not None


def test_report_of_the_previous_location_is_withheld_until_a_refresh(source, owner_client):
    refresh_stale_weather()
    owner_client.patch("/household", LISBON)
    assert get_weather(owner_client) is None

    refresh_stale_weather()

    assert get_weather(owner_client) is not None


def test_snapshot_holds_the_configured_credit(source, tv_client, settings):
    settings.WEATHER_CREDIT_TEXT = "Example Weather"
    settings.WEATHER_CREDIT_URL = "https://weather.example/"

    refresh_stale_weather()

    assert get_weather(tv_client)["credit"] == {
        "text": "Example Weather",
        "url": "https://weather.example/",
    }


def test_missing_provider_gives_a_warning_and_no_weather(settings, household, tv_client):
    settings.WEATHER_SOURCE = None

    refresh_household_weather(str(household.id))

    assert "weather.W001" in [message.id for message in run_checks()]
    assert get_weather(tv_client) is None


@pytest.mark.parametrize(("is_available", "expected_count"), [(True, 1), (False, 0)])
def test_dev_route_switches_the_fake(
    household, anonymous_client, monkeypatch, is_available, expected_count
):
    monkeypatch.setattr(FakeWeatherSource, "is_available", not is_available)

    anonymous_client.post("/dev/weather", {"available": is_available})
    refresh_stale_weather()

    assert WeatherCache.objects.count() == expected_count

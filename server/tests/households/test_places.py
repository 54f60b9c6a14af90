from datetime import date
from zoneinfo import ZoneInfo

import pytest

from starnest.households.timezones import compute_utc_offsets


def search(client, query):
    return client.get("/cities", {"query": query}).json()


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("LEEDS", "Leeds, United Kingdom"),
        ("sao paulo", "São Paulo, Brazil"),
        ("lodz", "Łódź, Poland"),
        ("München", "Munich, Germany"),
        ("東京", "Tokyo, Japan"),
        ("st louis", "St. Louis, Missouri, United States"),
        ("lond", "London, United Kingdom"),
        ("york", "York, United Kingdom"),
        ("london, canada", "London, Canada"),
        ("portland, ME", "Portland, Maine, United States"),
    ],
)
def test_the_expected_city_comes_first(owner_client, query, expected_label):
    assert search(owner_client, query)[0]["label"] == expected_label


def test_the_region_is_the_state_in_the_us(owner_client):
    assert search(owner_client, "seattle")[0]["region"] == "Washington"


def test_the_region_is_the_time_zone_elsewhere(owner_client):
    assert search(owner_client, "perth")[0]["region"] == "Australia/Perth"


@pytest.mark.parametrize("query", ["", " , ", "|", ".*", "zzzzqq"])
def test_a_query_without_a_city_finds_nothing(owner_client, query):
    assert search(owner_client, query) == []


def test_the_time_zone_list_has_current_names_only(owner_client):
    names = owner_client.get("/timezones").json()

    assert "Asia/Kolkata" in names
    assert "Asia/Calcutta" not in names


@pytest.mark.parametrize(
    ("zone_name", "expected_offsets"),
    [
        ("Asia/Kathmandu", [("2026-12-09T00:00", 345)]),
        (
            "America/St_Johns",
            [("2026-12-09T00:00", -210), ("2027-03-14T05:30", -150), ("2027-11-07T04:30", -210)],
        ),
        (
            "Australia/Lord_Howe",
            [("2026-12-09T00:00", 660), ("2027-04-03T15:00", 630), ("2027-10-02T15:30", 660)],
        ),
    ],
)
def test_utc_offsets_list_each_transition(zone_name, expected_offsets):
    offsets = compute_utc_offsets(ZoneInfo(zone_name), date(2027, 1, 11))

    assert [
        (f"{row['starts_at']:%Y-%m-%dT%H:%M}", row["offset_minutes"]) for row in offsets
    ] == expected_offsets

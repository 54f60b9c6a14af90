import uuid
from datetime import date

import pytest

from starnest.calendars.models import MAX_LOCAL_EVENTS, Event
from starnest.calendars.snapshot import get_snapshot_part
from tests.calendars.builders import get_event_values, get_events, get_version, set_timezone
from tests.factories import MemberFactory

DENTIST = {"title": "Dentist", "start": "2027-01-12T09:30", "end": "2027-01-12T10:00"}


def build_all_day(start_date, end_date, **fields):
    dates = {"start_date": start_date, "end_date": end_date}
    return {"title": "Holiday", "all_day": True, **dates, **fields}


def create_event(client, body):
    response = client.post("/events", body)
    assert response.status_code == 201, response.json()
    return response.json()


def create_daily_series(client):
    return create_event(client, DENTIST | {"repeat": "daily", "repeat_until": "2027-01-14"})


def test_wall_clock_time_is_read_in_the_household_zone(owner_client, tv_client, member):
    event = create_event(owner_client, DENTIST | {"member_id": str(member.id)})

    [row] = get_events(tv_client)
    assert (row["id"], row["title"], row["member_id"]) == (event["id"], "Dentist", str(member.id))
    assert (row["start"], row["end"]) == ("2027-01-12T09:30:00-05:00", "2027-01-12T10:00:00-05:00")


def test_time_with_an_offset_keeps_its_instant(owner_client):
    times = {"start": "2027-01-12T14:30:00Z", "end": "2027-01-12T15:00:00Z"}

    assert create_event(owner_client, DENTIST | times)["start"] == "2027-01-12T09:30:00-05:00"


def test_event_repeats_in_a_fixed_offset_zone(owner_client, household):
    set_timezone(household, "Etc/GMT+5")
    create_daily_series(owner_client)

    assert len(get_events(owner_client)) == 3


def test_ambiguous_wall_clock_time_is_the_earlier_instant(owner_client):
    times = {"start": "2027-11-07T01:30", "end": "2027-11-07T03:00"}

    assert create_event(owner_client, DENTIST | times)["start"] == "2027-11-07T01:30:00-04:00"


@pytest.mark.parametrize("timezone", ["America/Los_Angeles", "Pacific/Auckland"])
def test_all_day_event_keeps_its_date_in_every_zone(owner_client, household, timezone):
    set_timezone(household, timezone)
    create_event(owner_client, build_all_day("2027-01-16", "2027-01-17"))

    [row] = get_events(owner_client)
    assert (row["start_date"], row["end_date"], row["start"]) == ("2027-01-16", "2027-01-17", None)


def test_snapshot_covers_today_and_fourteen_days_ahead(owner_client):
    for day in (10, 11, 25, 26):
        create_event(owner_client, build_all_day(f"2027-01-{day}", f"2027-01-{day + 1}"))

    assert get_event_values(owner_client, "start_date") == ["2027-01-11", "2027-01-25"]


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"title": " "}, "title"),
        ({"title": "x" * 81}, "title"),
        ({"end": "2027-01-12T09:00"}, "end"),
        ({"end": None}, "end"),
        ({"start": "0001-01-01T00:00:00+14:00"}, "start"),
        ({"end": "9999-12-31T23:59"}, "end"),
        ({"all_day": True}, "start_date"),
        (build_all_day("2027-01-12", "2027-01-12"), "end_date"),
        ({"repeat": "weekly"}, "repeat_days"),
        ({"repeat": "daily", "repeat_until": "2027-01-11"}, "repeat_until"),
        ({"repeat": "weekly", "repeat_days": 64, "repeat_until": "2027-01-13"}, "repeat_until"),
        ({"repeat": "daily", "end": "2027-01-14T10:00"}, "repeat"),
    ],
)
def test_invalid_event_is_refused_with_the_field_named(owner_client, changes, field_name):
    response = owner_client.post("/events", DENTIST | changes)

    assert response.status_code == 422
    assert field_name in response.json()["fields"]


def test_repeated_create_stores_one_event(owner_client):
    body = DENTIST | {"id": str(uuid.uuid4())}

    assert create_event(owner_client, body) == create_event(owner_client, body)
    assert len(owner_client.get("/events").json()) == 1


def test_patch_keeps_the_omitted_fields_and_bumps_the_version(owner_client):
    event = create_event(owner_client, DENTIST)
    version = get_version(owner_client)

    response = owner_client.patch(f"/events/{event['id']}", {"title": "Doctor"})

    assert response.json() == event | {"title": "Doctor"}
    assert get_version(owner_client) > version


def test_deleted_event_leaves_the_snapshot(owner_client):
    event = create_event(owner_client, DENTIST)

    assert owner_client.delete(f"/events/{event['id']}").status_code == 204
    assert get_events(owner_client) == []


def test_event_outlives_its_member(owner_client, member):
    create_event(owner_client, DENTIST | {"member_id": str(member.id)})

    owner_client.delete(f"/members/{member.id}")

    assert get_event_values(owner_client, "member_id") == [None]


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_event_of_another_household_is_not_found(owner_client, outsider_client, method):
    event = create_event(owner_client, DENTIST)

    assert getattr(outsider_client, method)(f"/events/{event['id']}").status_code == 404


def test_member_of_another_household_is_not_found(owner_client):
    body = DENTIST | {"member_id": str(MemberFactory().id)}

    assert owner_client.post("/events", body).status_code == 404


def test_tv_cannot_create_events(tv_client):
    assert tv_client.post("/events", DENTIST).status_code == 403


def store_events(household, count, **fields):
    span = {"all_day": True, "start_date": date(2027, 1, 12), "end_date": date(2027, 1, 13)}
    Event.objects.bulk_create(
        Event(household=household, title="Bins", timezone=household.timezone, **span, **fields)
        for _ in range(count)
    )


def test_event_past_the_limit_is_refused(owner_client, household):
    store_events(household, MAX_LOCAL_EVENTS)

    assert owner_client.post("/events", DENTIST).json()["code"] == "limit_exceeded"


def test_snapshot_part_takes_three_queries(household, clock, django_assert_num_queries):
    store_events(household, 20, repeat="daily")

    with django_assert_num_queries(3):
        get_snapshot_part(household=household, now=clock.now)


class TestRepeats:
    def test_weekly_event_keeps_its_time_across_a_clock_change(
        self, owner_client, household, clock
    ):
        set_timezone(household, "Europe/Berlin")
        times = {"start": "2027-03-02T09:00", "end": "2027-03-02T10:00"}
        create_event(owner_client, DENTIST | times | {"repeat": "weekly", "repeat_days": 2})
        clock.set("2027-03-20T12:00:00Z")

        assert get_event_values(owner_client, "start") == [
            "2027-03-23T09:00:00+01:00",
            "2027-03-30T09:00:00+02:00",
        ]

    def test_weekly_event_repeats_on_each_chosen_day(self, owner_client):
        rule = {"repeat": "weekly", "repeat_days": 1 | 16, "repeat_until": "2027-01-22"}
        create_event(owner_client, DENTIST | rule)

        dates = get_event_values(owner_client, "occurrence_date")
        assert dates == ["2027-01-15", "2027-01-18", "2027-01-22"]

    def test_evening_series_stays_on_its_local_weekday(self, owner_client, household):
        set_timezone(household, "America/Los_Angeles")
        times = {"start": "2027-01-10T04:00:00Z", "end": "2027-01-10T05:00:00Z"}
        create_event(owner_client, DENTIST | times | {"repeat": "weekly", "repeat_days": 32})

        assert get_event_values(owner_client, "start")[0] == "2027-01-16T20:00:00-08:00"

    @pytest.mark.parametrize(
        ("first_dates", "repeat", "now", "expected_date"),
        [
            (("2020-03-15", "2020-03-16"), "monthly", "2027-01-11", "2027-01-15"),
            (("2026-10-31", "2026-11-01"), "monthly", "2027-02-20", "2027-02-28"),
            (("2026-11-30", "2026-12-01"), "monthly", "2027-01-20", "2027-01-30"),
            (("1984-01-20", "1984-01-21"), "yearly", "2027-01-11", "2027-01-20"),
            (("2024-02-29", "2024-03-01"), "yearly", "2027-02-20", "2027-02-28"),
        ],
    )
    def test_day_of_month_falls_back_to_the_last_day(
        self, owner_client, clock, first_dates, repeat, now, expected_date
    ):
        create_event(owner_client, build_all_day(*first_dates, repeat=repeat))
        clock.set(f"{now}T12:00:00Z")

        assert get_event_values(owner_client, "start_date") == [expected_date]

    def test_occurrence_in_progress_keeps_its_span(self, owner_client):
        rule = {"repeat": "monthly", "repeat_until": "2027-01-05"}
        create_event(owner_client, build_all_day("2026-12-05", "2026-12-15", **rule))

        [row] = get_events(owner_client)
        assert (row["start_date"], row["end_date"]) == ("2027-01-05", "2027-01-15")

    def test_deleting_one_occurrence_keeps_the_others(self, owner_client):
        series = create_daily_series(owner_client)

        owner_client.delete(f"/events/{series['id']}/occurrences/2027-01-13")

        assert get_event_values(owner_client, "occurrence_date") == ["2027-01-12", "2027-01-14"]

    def test_moved_occurrence_shows_once_even_when_the_request_is_repeated(self, owner_client):
        path = f"/events/{create_daily_series(owner_client)['id']}/occurrences/2027-01-13"
        times = {"start": "2027-01-13T13:00", "end": "2027-01-13T14:00"}
        body = DENTIST | times | {"id": str(uuid.uuid4())}

        assert [owner_client.put(path, body).status_code for _ in range(2)] == [200, 200]
        assert get_event_values(owner_client, "start") == [
            "2027-01-12T09:30:00-05:00",
            "2027-01-13T13:00:00-05:00",
            "2027-01-14T09:30:00-05:00",
        ]

    def test_editing_the_series_keeps_a_deleted_occurrence_deleted(self, owner_client):
        series = create_daily_series(owner_client)
        owner_client.delete(f"/events/{series['id']}/occurrences/2027-01-13")

        owner_client.patch(f"/events/{series['id']}", {"title": "Physio"})

        assert get_event_values(owner_client, "title") == ["Physio", "Physio"]

    def test_deleting_the_series_deletes_its_edited_occurrences(self, owner_client):
        series = create_daily_series(owner_client)
        owner_client.put(f"/events/{series['id']}/occurrences/2027-01-13", DENTIST)

        owner_client.delete(f"/events/{series['id']}")

        assert get_events(owner_client) == []

    @pytest.mark.parametrize(("text", "status"), [("2027-01-20", 404), ("tomorrow", 422)])
    def test_date_without_an_occurrence_is_refused(self, owner_client, text, status):
        path = f"/events/{create_daily_series(owner_client)['id']}/occurrences/{text}"

        assert owner_client.delete(path).status_code == status


class TestLaterEvents:
    def test_lists_only_events_that_the_snapshot_does_not_reach(self, owner_client):
        create_event(owner_client, DENTIST | {"repeat": "daily"})
        create_event(owner_client, build_all_day("2027-01-25", "2027-01-28"))
        create_event(owner_client, build_all_day("2029-06-01", "2029-06-02", repeat="monthly"))
        create_event(owner_client, build_all_day("1990-08-27", "1990-08-28", repeat="yearly"))
        create_event(owner_client, build_all_day("2027-01-26", "2027-01-27"))

        dates = [row["start_date"] for row in owner_client.get("/events/later").json()]
        assert dates == ["2027-01-26", "2027-08-27", "2029-06-01"]

    def test_skips_a_deleted_occurrence(self, owner_client):
        series = create_event(
            owner_client, build_all_day("1990-08-27", "1990-08-28", repeat="yearly")
        )
        owner_client.delete(f"/events/{series['id']}/occurrences/2027-08-27")

        assert owner_client.get("/events/later").json()[0]["start_date"] == "2028-08-27"

import uuid
from datetime import date
from threading import Barrier

import pytest

from starnest.calendars.models import MAX_FREQUENT_SERIES, MAX_LOCAL_EVENTS, Event
from starnest.calendars.snapshot import get_snapshot_part
from starnest.households.locking import lock_household
from tests.calendars.builders import (
    DENTIST,
    build_all_day,
    create_daily_series,
    create_event,
    get_event_values,
    get_events,
    get_version,
    set_timezone,
)
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory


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


@pytest.mark.django_db(transaction=True)
def test_concurrent_patches_of_different_fields_are_both_kept(
    owner_client, co_parent_client, member, monkeypatch
):
    path = f"/events/{create_event(owner_client, DENTIST)['id']}"
    barrier = Barrier(2, timeout=10)

    def lock_after_barrier(household_id):
        barrier.wait()
        return lock_household(household_id)

    monkeypatch.setattr("starnest.calendars.services.events.lock_household", lock_after_barrier)

    run_concurrently(
        lambda: owner_client.patch(path, {"title": "Doctor"}),
        lambda: co_parent_client.patch(path, {"member_id": str(member.id)}),
    )

    event = owner_client.get(path).json()
    assert (event["title"], event["member_id"]) == ("Doctor", str(member.id))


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


@pytest.mark.parametrize(
    ("repeat", "status"), [("daily", 422), ("weekly", 422), ("yearly", 201), ("never", 201)]
)
def test_daily_and_weekly_series_have_a_lower_limit(owner_client, household, repeat, status):
    store_events(household, MAX_FREQUENT_SERIES, repeat="daily")

    response = owner_client.post("/events", DENTIST | {"repeat": repeat, "repeat_days": 1})

    assert response.status_code == status


def test_edit_cannot_exceed_the_series_limit(owner_client, household):
    store_events(household, MAX_FREQUENT_SERIES, repeat="daily")
    event = create_event(owner_client, DENTIST)

    response = owner_client.patch(f"/events/{event['id']}", {"repeat": "daily"})

    assert response.json()["code"] == "limit_exceeded"


def test_ended_series_do_not_count_toward_the_series_limit(owner_client, household, clock):
    store_events(household, MAX_FREQUENT_SERIES, repeat="daily", repeat_until=date(2027, 1, 13))
    clock.advance(days=3)

    assert owner_client.post("/events", DENTIST | {"repeat": "daily"}).status_code == 201


def test_ended_series_cannot_be_extended_past_the_series_limit(owner_client, household, clock):
    series = create_daily_series(owner_client)
    store_events(household, MAX_FREQUENT_SERIES, repeat="daily")
    clock.advance(days=4)

    response = owner_client.patch(f"/events/{series['id']}", {"repeat_until": None})

    assert response.json()["code"] == "limit_exceeded"


def test_series_can_be_edited_at_the_series_limit(owner_client, household):
    store_events(household, MAX_FREQUENT_SERIES - 1, repeat="daily")
    series = create_daily_series(owner_client)

    assert owner_client.patch(f"/events/{series['id']}", {"title": "Physio"}).status_code == 200


def test_snapshot_part_takes_three_queries(household, clock, django_assert_num_queries):
    store_events(household, 20, repeat="daily")

    with django_assert_num_queries(3):
        get_snapshot_part(household=household, now=clock.now)

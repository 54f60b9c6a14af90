import uuid

import pytest

from tests.calendars.builders import (
    DENTIST,
    build_all_day,
    create_daily_series,
    create_event,
    get_event_values,
    get_events,
    set_timezone,
)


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

    def test_renaming_a_series_after_a_zone_change_keeps_its_times(self, owner_client):
        times = {"start": "2027-01-16T20:00", "end": "2027-01-16T21:00"}
        series = create_event(
            owner_client, DENTIST | times | {"repeat": "weekly", "repeat_days": 32}
        )
        owner_client.patch("/household", {"timezone": "Europe/London"})
        expected_starts = get_event_values(owner_client, "start")

        owner_client.patch(f"/events/{series['id']}", {"title": "Physio"})

        assert get_event_values(owner_client, "start") == expected_starts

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

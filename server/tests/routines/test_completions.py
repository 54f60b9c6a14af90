from uuid import uuid4

import pytest

from tests.factories import MemberFactory
from tests.routines.driver import build_task, get_error


def test_completion_awards_the_stars_of_its_task(driver, task):
    response = driver.complete(task)

    assert (response.status_code, response.json()["stars_awarded"]) == (201, 2)
    assert driver.get_balance() == 2


def test_completion_answer_carries_the_new_version(driver, task):
    assert driver.complete(task).json()["version"] == driver.get_snapshot()["version"]


def test_completion_arrives_in_a_partial_snapshot(driver, task):
    since = driver.get_snapshot()["version"]
    completion = driver.complete(task).json()

    partial = driver.tv.get("/sync", {"since": since}).json()

    assert partial["partial"] is True
    assert [{**row, "version": partial["version"]} for row in partial["completions"]] == [
        completion
    ]


def test_snapshot_holds_the_completions_of_yesterday_and_today(driver, task):
    for day_offset in (-2, -1, 0):
        driver.complete(task, local_date=driver.get_date(day_offset))

    dates = {row["local_date"] for row in driver.get_snapshot()["completions"]}

    assert dates == {"2027-01-10", "2027-01-11"}


def test_second_completion_of_a_task_and_date_is_refused(driver, task):
    driver.complete(task)

    assert get_error(driver.complete_on_phone(task)) == (409, "duplicate_completion")
    assert driver.get_balance() == 2


def test_retry_does_not_restore_an_undone_completion(driver, task):
    completion = driver.complete(task).json()
    driver.undo_on_phone(completion)

    assert get_error(driver.complete(task, id=completion["id"])) == (409, "duplicate_completion")
    assert driver.get_balance() == 0


def test_evening_completion_counts_on_the_household_date(driver, clock):
    [task] = driver.create_routine(days=1)["tasks"]
    clock.set("2027-01-12T01:30:00Z")

    assert driver.complete(task, local_date="2027-01-11").status_code == 201
    clock.advance(days=1)
    assert driver.get_streak() == 1


def test_completion_of_a_deleted_routine_is_accepted(driver, routine, task):
    driver.phone.delete(f"/routines/{routine['id']}")

    assert driver.complete(task).status_code == 201


def test_completion_of_a_siblings_task_is_not_found(driver, task, household):
    sibling = MemberFactory(household=household)

    assert driver.complete(task, member_id=sibling.id).status_code == 404


def test_another_household_can_neither_complete_nor_undo(driver, task, outsider_client):
    completion = driver.complete(task).json()
    body = driver.build_completion(task, local_date="2027-01-10")

    assert outsider_client.post("/completions", body).status_code == 404
    assert outsider_client.post(f"/completions/{completion['id']}/undo", {}).status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"local_date": "2026-12-12"}, 201),
        ({"local_date": "2026-12-11"}, 422),
        ({"local_date": "2027-01-12"}, 422),
        ({"completed_at": "2027-01-11T13:05:00Z"}, 201),
        ({"completed_at": "2027-01-11T13:05:01Z"}, 422),
        ({"completed_at": "0001-01-01T00:00:00Z"}, 422),
        ({"completed_at": "9999-12-31T23:59:59-12:00"}, 422),
        ({"completed_at": "9999-12-31T23:59:59"}, 422),
    ],
)
def test_completion_range_is_30_days_back_and_5_minutes_ahead(
    driver, task, fields, expected_status
):
    assert driver.complete(task, **fields).status_code == expected_status


def test_tv_with_a_fast_clock_can_complete_the_next_date(driver, task, clock):
    clock.set("2027-01-11T23:57:00-05:00")

    assert driver.complete(task, local_date="2027-01-12").status_code == 201


def test_undo_subtracts_the_stars_awarded_after_the_task_changed(driver, routine, task):
    driver.adjust(10)
    completion = driver.complete(task).json()
    driver.edit_routine(routine, tasks=[{**task, "stars": 5}])

    driver.undo(completion)

    assert driver.get_balance() == 10


def test_undo_records_when_and_where_it_happened(driver, task, clock):
    completion = driver.complete(task).json()
    clock.advance(hours=1)
    driver.undo_on_phone(completion)

    [row] = driver.get_snapshot()["completions"]

    assert (row["source"], row["undone_source"]) == ("tv", "phone")
    assert row["undone_at"] == "2027-01-11T09:00:00-05:00"


def test_repeated_undo_changes_nothing(driver, task, clock):
    completion = driver.complete(task).json()
    first_answer = driver.undo(completion).json()
    clock.advance(hours=1)

    assert driver.undo(completion).json() == first_answer


def test_completing_again_after_an_undo_awards_once_in_total(driver, task):
    driver.undo(driver.complete(task).json())
    driver.complete(task)

    assert driver.get_balance() == 2


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(600, 200), (601, 422)])
def test_tv_undo_window_is_10_minutes(driver, task, clock, elapsed_seconds, expected_status):
    completion = driver.complete(task).json()
    clock.advance(seconds=elapsed_seconds)

    assert driver.undo(completion).status_code == expected_status


def test_queued_tv_undo_counts_from_its_own_time(driver, task, clock):
    completion = driver.complete(task).json()
    clock.advance(hours=5)

    assert driver.undo(completion, undone_at="2027-01-11T13:09:00Z").status_code == 200


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [("2027-01-11T23:59:00-05:00", 200), ("2027-01-12T00:00:00-05:00", 422)],
)
def test_phone_undo_ends_at_local_midnight(driver, task, clock, instant, expected_status):
    completion = driver.complete(task).json()
    clock.set(instant)

    assert driver.undo_on_phone(completion).status_code == expected_status


def test_undo_of_spent_stars_is_refused_and_the_task_stays_done(driver, task):
    completion = driver.complete(task).json()
    driver.redeem(1)

    assert get_error(driver.undo(completion)) == (422, "stars_already_spent")
    assert driver.get_snapshot()["completions"][0]["undone"] is False


def test_batch_skips_tasks_that_are_already_done(driver):
    tasks = driver.create_routine(tasks=[build_task(stars=1), build_task(stars=3)])["tasks"]
    driver.complete(tasks[0])

    body = {"completions": [driver.build_completion(task) for task in tasks]}
    response = driver.phone.post("/completions/batch", body)

    assert response.json() == {"version": driver.get_snapshot()["version"]}
    assert driver.get_balance() == 4


def test_batch_with_an_unknown_task_stores_nothing(driver, task):
    completions = [driver.build_completion(task), driver.build_completion({"id": uuid4()})]

    assert driver.phone.post("/completions/batch", {"completions": completions}).status_code == 404
    assert driver.get_balance() == 0


def test_batch_awards_a_task_that_it_lists_twice_once(driver, task):
    completions = [driver.build_completion(task), driver.build_completion(task)]

    driver.phone.post("/completions/batch", {"completions": completions})

    assert driver.get_balance() == 2

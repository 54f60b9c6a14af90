from uuid import uuid4

import pytest

from starnest.routines.models import Routine
from tests.factories import MemberFactory
from tests.routines.driver import build_task, get_error


def get_titles(rows):
    return [row["title"] for row in rows]


def test_snapshot_holds_the_routine_as_it_was_answered(driver, routine):
    assert driver.tv.get("/sync").json()["routines"] == [routine]


def test_titles_are_stored_as_typed(driver):
    title = "<b>歯みがき</b> '; -- 🦷"
    driver.create_routine(title=title)

    assert get_titles(driver.phone.get("/routines").json()) == [title]


def test_repeated_create_returns_the_stored_routine_before_validation(driver, routine):
    response = driver.phone.post("/routines", {"id": routine["id"]})

    assert (response.status_code, response.json()) == (201, routine)


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"title": " "}, "title"),
        ({"title": "x" * 81}, "title"),
        ({"days": 0}, "days"),
        ({"days": 128}, "days"),
        ({"block": "night"}, "block"),
        ({"recurrence": "biweekly"}, "anchor_date"),
        ({"recurrence": "once", "anchor_date": "0001-01-01"}, "anchor_date"),
        ({"tasks": [build_task(), build_task(stars=6)]}, "tasks.1.stars"),
        ({"tasks": [build_task(icon="teeth")]}, "tasks.0.icon"),
        ({"tasks": [build_task()] * 31}, "tasks"),
        ({"tasks": [build_task(id=uuid4())] * 2}, "tasks"),
    ],
)
def test_invalid_routine_names_its_field(driver, fields, invalid_field):
    response = driver.phone.post("/routines", driver.build_routine(**fields))

    assert (response.status_code, list(response.json()["fields"])) == (422, [invalid_field])
    assert not Routine.objects.exists()


def test_save_reorders_tasks_and_keeps_their_ids(driver):
    routine = driver.create_routine(tasks=[build_task("A"), build_task("B"), build_task("C")])
    first, _, third = routine["tasks"]

    tasks = driver.edit_routine(routine, tasks=[third, build_task("D"), first]).json()["tasks"]

    assert get_titles(tasks) == ["C", "D", "A"]
    assert [tasks[0]["id"], tasks[2]["id"]] == [third["id"], first["id"]]


def test_save_keeps_starts_on_when_it_is_omitted(driver):
    routine = driver.create_routine(tasks=[build_task(starts_on="2027-01-12")])

    response = driver.edit_routine(routine, tasks=[build_task(id=routine["tasks"][0]["id"])])

    assert response.json()["tasks"][0]["starts_on"] == "2027-01-12"


def test_save_over_a_newer_edit_is_refused(driver, routine):
    driver.edit_routine(routine, title="First")

    assert get_error(driver.edit_routine(routine, title="Second")) == (409, "stale_edit")
    assert get_titles(driver.get_snapshot()["routines"]) == ["First"]


def test_routine_saved_in_the_repeated_hour_of_a_clock_change_can_be_edited(driver, clock):
    clock.set("2027-11-07T01:30:00-04:00")
    routine = driver.create_routine()

    assert driver.edit_routine(routine, title="School morning").status_code == 200


def test_pausing_makes_an_open_editor_stale(driver, routine):
    paused = driver.phone.patch(f"/routines/{routine['id']}", {"active": False}).json()

    assert paused["active"] is False
    assert driver.edit_routine(routine).status_code == 409


def test_task_that_is_removed_and_saved_again_keeps_its_completion(driver, routine, task):
    driver.complete(task)
    emptied = driver.edit_routine(routine, tasks=[]).json()

    [restored] = driver.edit_routine(emptied, tasks=[task]).json()["tasks"]

    assert driver.complete(restored).status_code == 409


def test_deleting_a_routine_keeps_completions_and_stars(driver, routine, task):
    driver.complete(task)

    driver.phone.delete(f"/routines/{routine['id']}")

    snapshot = driver.get_snapshot()
    assert (snapshot["routines"], len(snapshot["completions"])) == ([], 1)
    assert driver.get_balance() == 2


def test_history_outlives_the_sibling_that_a_routine_moved_to(driver, routine, task, household):
    sibling = MemberFactory(household=household)
    driver.complete_days(task, 1)

    driver.edit_routine(routine, member_id=sibling.id)
    driver.phone.delete(f"/members/{sibling.id}")

    assert driver.get_history()[0]["tasks"][0]["completion"] is not None


def test_copy_with_the_same_task_ids_leaves_the_original_whole(driver, routine, clock):
    clock.advance(seconds=1)
    copy = driver.create_routine(tasks=routine["tasks"])

    assert driver.get_snapshot()["routines"] == [routine, copy]


def test_task_id_of_another_household_is_not_found(routine, outsider, outsider_client):
    body = {**routine, "id": uuid4(), "member_id": MemberFactory(household=outsider.household).id}

    assert outsider_client.post("/routines", body).status_code == 404


def test_batch_keeps_its_order(driver):
    titles = list("ABCDEF")
    routines = [driver.build_routine(title=title) for title in titles]

    driver.phone.post("/routines/batch", {"routines": routines})

    assert get_titles(driver.get_snapshot()["routines"]) == titles


def test_retried_batch_creates_its_routines_once(driver):
    body = {"routines": [driver.build_routine(id=uuid4()) for _ in range(2)]}

    answers = [driver.phone.post("/routines/batch", body).json() for _ in range(2)]

    assert answers[0] == answers[1] == driver.get_snapshot()["routines"]


def test_batch_beyond_30_routines_for_a_member_creates_none(driver):
    response = driver.phone.post("/routines/batch", {"routines": [driver.build_routine()] * 31})

    assert get_error(response) == (422, "limit_exceeded")
    assert not Routine.objects.exists()

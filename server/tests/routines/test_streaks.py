from datetime import timedelta

from django.db import connection
from django.test.utils import CaptureQueriesContext

from starnest.households.models import Household
from starnest.routines import tasks as periodic_tasks
from starnest.routines.models import DayRecord
from starnest.routines.tasks import close_ended_dates
from starnest.subscriptions.models import Subscription
from tests.factories import MemberFactory
from tests.routines.driver import build_task

MONDAY_WEDNESDAY_FRIDAY = 0b0010101


def test_streak_grows_at_local_midnight(driver, task, clock):
    driver.complete(task)

    clock.set("2027-01-11T23:59:59-05:00")
    assert driver.get_streak() == 0
    clock.set("2027-01-12T00:00:00-05:00")
    assert driver.get_streak() == 1


def test_date_with_a_clock_change_closes_at_its_own_midnight(driver, clock):
    clock.set("2027-03-14T12:00:00-04:00")
    driver.complete(driver.create_routine()["tasks"][0])

    clock.set("2027-03-15T00:00:00-04:00")

    assert driver.get_streak() == 1


def test_missed_date_resets_the_streak_and_keeps_the_best(driver, task, clock):
    driver.complete_days(task, 3)
    clock.advance(days=1)

    member = driver.get_member()

    assert (member["current_streak"], member["best_streak"]) == (0, 3)


def test_dates_with_nothing_due_leave_the_streak_unchanged(driver, clock):
    [task] = driver.create_routine(days=MONDAY_WEDNESDAY_FRIDAY)["tasks"]
    for _ in range(3):
        driver.complete(task)
        clock.advance(days=2)

    clock.advance(days=1)

    assert driver.get_streak() == 3


def test_bonus_on_a_date_with_nothing_due_does_not_complete_it(driver, clock):
    driver.complete_days(driver.create_routine(days=1)["tasks"][0], 1)
    driver.adjust(1)
    clock.advance(days=1)

    assert driver.get_history()[-1]["complete"] is False
    assert driver.get_streak() == 1


def test_completion_delivered_next_morning_counts_for_its_own_date(driver, task, clock):
    driver.complete_days(task, 3)
    clock.set("2027-01-15T07:00:00-05:00")
    assert driver.get_streak() == 0

    driver.complete(task, local_date="2027-01-14", completed_at="2027-01-14T23:58:00-05:00")

    assert driver.get_streak() == 4
    assert driver.complete(task).status_code == 201


def test_undo_delivered_next_morning_lowers_both_streaks(driver, task, clock):
    completion = driver.complete(task).json()
    clock.advance(days=1)

    driver.undo(completion, undone_at=completion["completed_at"])

    member = driver.get_member()
    assert (member["current_streak"], member["best_streak"]) == (0, 0)


def test_forgotten_task_joins_two_streaks(driver, task, clock):
    driver.complete_days(task, 2)
    clock.advance(days=1)
    driver.complete_days(task, 2)

    body = {"completions": [driver.build_completion(task, local_date="2027-01-13")]}
    driver.phone.post("/completions/batch", body)

    assert driver.get_streak() == 5


def test_parent_can_undo_a_forgotten_task_marked_by_mistake(driver, task, clock):
    clock.advance(days=3)
    completion = driver.complete_on_phone(task, local_date="2027-01-11").json()

    assert driver.undo_on_phone(completion).status_code == 200


def test_task_deleted_during_the_day_no_longer_counts(driver, clock):
    routine = driver.create_routine(tasks=[build_task(), build_task(), build_task()])
    kept_task, done_task, _ = routine["tasks"]
    driver.complete(kept_task)
    driver.complete(done_task)

    driver.edit_routine(routine, tasks=[kept_task])
    clock.advance(days=1)

    [day] = driver.get_history()
    assert (day["tasks_due"], day["tasks_done"], day["complete"]) == (1, 1, True)


def test_edit_just_after_midnight_does_not_change_yesterday(driver, routine, task, clock):
    driver.complete(task)
    clock.set("2027-01-12T00:01:00-05:00")

    driver.edit_routine(routine, tasks=[task, build_task("New")])

    assert driver.get_streak() == 1


def test_task_that_starts_tomorrow_does_not_break_today(driver, routine, task):
    driver.edit_routine(routine, tasks=[task, build_task(starts_on=driver.get_date(1))])

    driver.complete_days(task, 1)

    assert driver.get_streak() == 1


def test_dates_touched_by_a_subscription_lapse_are_excused(driver, task, clock):
    driver.complete_days(task, 2)
    Subscription.objects.update(expires_at=clock.now + timedelta(hours=1))
    clock.advance(days=2)
    driver.phone.post("/dev/subscription", {"state": "active"})
    clock.advance(days=1)
    assert driver.get_streak() == 2

    clock.advance(days=1)

    assert [day["excused"] for day in driver.get_history()[2:]] == [True, True, True, False]


def test_dates_cut_short_by_a_time_zone_change_are_excused(driver, task, clock):
    driver.complete_days(task, 1)

    driver.phone.patch("/household", {"timezone": "Pacific/Auckland"})
    clock.advance(days=1)

    assert [day["excused"] for day in driver.get_history()] == [False, True, True]
    assert driver.get_streak() == 1


def test_date_repeated_by_a_time_zone_change_is_not_closed_twice(driver, task, clock):
    driver.complete(task)
    clock.set("2027-01-12T00:30:00-05:00")

    driver.phone.patch("/household", {"timezone": "America/Los_Angeles"})
    clock.advance(hours=6)

    assert driver.get_streak() == 1


def test_broken_streak_is_reported_until_it_is_dismissed(driver, task, clock):
    driver.complete_days(task, 2)
    clock.advance(days=1)
    assert driver.get_member()["broken_streak"] == {"local_date": "2027-01-13", "streak": 2}

    driver.phone.post(f"/members/{driver.member_id}/broken-streak/dismiss")

    assert driver.get_member()["broken_streak"] is None


def test_broken_streak_is_reported_only_for_yesterday(driver, task, clock):
    driver.complete_days(task, 1)
    clock.advance(days=2)

    assert driver.get_member()["broken_streak"] is None


def test_history_lists_30_dates_and_the_snapshot_7(driver, task, clock):
    clock.advance(days=40)

    dates = [day["local_date"] for day in driver.get_history()]

    assert dates == [driver.get_date(offset) for offset in range(-30, 0)]
    assert [day["local_date"] for day in driver.get_member()["recent_days"]] == dates[-7:]


def test_history_lists_tasks_in_block_order(driver, clock):
    driver.create_routine(block="evening", tasks=[build_task("Bath"), build_task("Story")])
    driver.create_routine(block="morning", tasks=[build_task("Breakfast")])
    clock.advance(days=1)

    titles = [task["title"] for task in driver.get_history()[0]["tasks"]]

    assert titles == ["Breakfast", "Bath", "Story"]


def test_history_keeps_the_tasks_of_a_deleted_routine(driver, routine, task):
    driver.complete_days(task, 1)
    driver.phone.delete(f"/routines/{routine['id']}")

    [history_task] = driver.get_history()[0]["tasks"]

    assert (history_task["title"], history_task["completion"]["source"]) == ("Brush teeth", "tv")


def test_periodic_task_closes_every_missed_date_once(member, clock):
    clock.advance(days=3)
    close_ended_dates()
    version = Household.objects.get().version

    close_ended_dates()

    assert (DayRecord.objects.count(), Household.objects.get().version) == (3, version)


def test_periodic_task_closes_each_household_in_its_own_zone(db, clock, monkeypatch):
    monkeypatch.setattr(periodic_tasks, "BATCH_SIZE", 1)
    for timezone in ("Europe/London", "Europe/Berlin", "America/Los_Angeles"):
        MemberFactory(household__timezone=timezone)
    clock.set("2027-01-12T00:00:00Z")

    close_ended_dates()

    closed_zones = set(DayRecord.objects.values_list("member__household__timezone", flat=True))
    assert closed_zones == {"Europe/London", "Europe/Berlin"}


def test_query_count_of_a_batch_does_not_grow_with_its_households(routine, clock):
    def count_queries():
        clock.advance(days=1)
        with CaptureQueriesContext(connection) as queries:
            close_ended_dates()
        return len(queries)

    single_household_count = count_queries()
    MemberFactory.create_batch(5)

    assert count_queries() == single_household_count

from uuid import uuid4

import pytest

from starnest.routines.models import ExcusedPeriod
from starnest.routines.services import excused_periods
from tests.factories import MemberFactory


def delete_period(driver, response):
    return driver.phone.delete(f"/excused-periods/{response.json()['id']}")


def test_snapshot_holds_the_period_as_it_was_answered(driver):
    period = driver.excuse(1, 3, note="Half term").json()

    assert driver.get_snapshot()["excused_periods"] == [period]


def test_nothing_is_due_on_an_excused_date(driver, task, clock):
    driver.excuse(0)
    clock.advance(days=1)

    [day] = driver.get_history()

    assert (day["tasks_due"], day["excused"], day["tasks"]) == (0, True, [])


def test_date_excused_the_day_after_keeps_the_streak(driver, task, clock):
    driver.complete_days(task, 2)
    clock.advance(days=1)

    driver.excuse(-1)
    driver.complete_days(task, 1)

    assert driver.get_streak() == 3


def test_excusing_a_complete_date_keeps_its_credit(driver, task):
    driver.complete_days(task, 2)

    driver.excuse(-2, -1)

    assert driver.get_streak() == 2


def test_period_excuses_each_of_its_members(driver, household, clock):
    driver.excuse(0, member_ids=[driver.member_id, MemberFactory(household=household).id])
    clock.advance(days=1)

    members = driver.get_snapshot()["members"]

    assert [member["recent_days"][0]["excused"] for member in members] == [True, True]


def test_period_of_a_sibling_excuses_nobody_else(driver, task, household, clock):
    driver.complete_days(task, 1)
    driver.excuse(0, member_ids=[MemberFactory(household=household).id])
    clock.advance(days=1)

    assert driver.get_streak() == 0


def test_repeating_period_excuses_every_second_week(driver, task, clock):
    driver.excuse(0, repeats_biweekly=True)
    clock.advance(days=30)

    excused_dates = [day["local_date"] for day in driver.get_history() if day["excused"]]

    assert excused_dates == ["2027-01-11", "2027-01-25", "2027-02-08"]


def test_withdrawing_a_past_period_makes_its_tasks_due_again(driver, task, clock):
    period = driver.excuse(0)
    clock.advance(days=1)

    delete_period(driver, period)

    [day] = driver.get_history()
    assert (day["tasks_due"], day["excused"]) == (1, False)


def test_date_stays_excused_while_another_period_covers_it(driver, task, clock):
    period = driver.excuse(0)
    driver.excuse(0, 1)
    clock.advance(days=1)

    delete_period(driver, period)

    assert driver.get_history()[0]["excused"] is True


def test_ending_a_period_early_keeps_its_past_dates_excused(driver, task, clock):
    period = driver.excuse(0, 6)
    clock.advance(days=2)

    delete_period(driver, period)
    clock.advance(days=1)

    assert [day["excused"] for day in driver.get_history()] == [True, True, False]


def test_period_can_reach_30_days_back_and_a_year_ahead(driver):
    assert driver.excuse(-30, 365).status_code == 201


@pytest.mark.parametrize(
    ("offsets", "fields", "invalid_field"),
    [
        ((-31, 0), {}, "first_date"),
        ((0, 366), {}, "last_date"),
        ((2, 1), {}, "last_date"),
        ((0, 13), {"repeats_biweekly": True}, "last_date"),
        ((0, 0), {"member_ids": []}, "member_ids"),
        ((0, 0), {"member_ids": [uuid4()] * 21}, "member_ids"),
    ],
)
def test_invalid_period_names_its_field(driver, offsets, fields, invalid_field):
    assert list(driver.excuse(*offsets, **fields).json()["fields"]) == [invalid_field]


def test_past_periods_in_the_snapshot_count_toward_the_limit(driver, monkeypatch):
    monkeypatch.setattr(excused_periods, "MAX_EXCUSED_PERIODS", 1)
    driver.excuse(-30)

    assert driver.excuse(-29).json()["code"] == "limit_exceeded"


def test_deleting_a_member_deletes_only_the_periods_without_other_members(driver, household):
    sibling = MemberFactory(household=household)
    driver.excuse(0, note="In hospital")
    driver.excuse(1, note="Camping", member_ids=[driver.member_id, sibling.id])

    driver.phone.delete(f"/members/{driver.member_id}")

    assert ExcusedPeriod.objects.get().note == "Camping"


def test_member_of_another_household_is_not_found(driver):
    assert driver.excuse(0, member_ids=[driver.member_id, MemberFactory().id]).status_code == 404


def test_retried_period_is_stored_once(driver):
    period_id = uuid4()

    statuses = [driver.excuse(0, id=period_id).status_code for _ in range(2)]

    assert (statuses, len(driver.get_snapshot()["excused_periods"])) == ([201, 201], 1)

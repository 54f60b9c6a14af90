from uuid import uuid4

import pytest

from starnest.routines.models import DayRecord
from starnest.routines.tasks import close_ended_dates
from tests.concurrency import run_concurrently
from tests.factories import create_token_client

pytestmark = pytest.mark.django_db(transaction=True)

THREAD_COUNT = 6


def prepare_request(client, path, body, method="post"):
    """Return an action for one thread. A client keeps state, so each action has its own."""
    send = getattr(create_token_client(client.token), method)
    return lambda: send(path, body).status_code


def test_parallel_completions_of_a_task_award_once(driver, task):
    actions = [
        prepare_request(driver.tv, "/tv/completions", driver.build_completion(task))
        for _ in range(THREAD_COUNT)
    ]

    assert sorted(run_concurrently(*actions)) == [201, 409, 409, 409, 409, 409]
    assert driver.get_balance() == 2


def test_parallel_redeems_never_exceed_the_balance(driver):
    driver.adjust(5)
    body = {"member_id": driver.member_id, "amount": 2}
    actions = [prepare_request(driver.phone, "/redeem", body) for _ in range(THREAD_COUNT)]

    assert sorted(run_concurrently(*actions)) == [201, 201, 422, 422, 422, 422]
    assert driver.get_balance() == 1


def test_parallel_retries_of_a_redeem_take_effect_once(driver):
    driver.adjust(5)
    body = {"id": uuid4(), "member_id": driver.member_id, "amount": 2}
    actions = [prepare_request(driver.phone, "/redeem", body) for _ in range(THREAD_COUNT)]

    assert set(run_concurrently(*actions)) == {201}
    assert driver.get_balance() == 3


def test_undo_and_redeem_cannot_both_take_the_same_stars(driver, task):
    completion = driver.complete(task).json()

    statuses = run_concurrently(
        prepare_request(driver.tv, f"/tv/completions/{completion['id']}/undo", {}),
        prepare_request(driver.phone, "/redeem", {"member_id": driver.member_id, "amount": 2}),
    )

    assert statuses in ([200, 422], [422, 201])
    assert driver.get_balance() == 0


def test_only_one_of_two_parallel_saves_wins(driver, routine):
    actions = [
        prepare_request(driver.phone, f"/routines/{routine['id']}", routine, "put")
        for _ in range(2)
    ]

    assert sorted(run_concurrently(*actions)) == [200, 409]


def test_late_completion_that_races_the_day_close_counts_once(driver, task, clock):
    body = driver.build_completion(task)
    clock.advance(days=1)

    run_concurrently(
        close_ended_dates,
        close_ended_dates,
        prepare_request(driver.tv, "/tv/completions", body),
        prepare_request(driver.tv, "/sync", {}, "get"),
    )

    assert (DayRecord.objects.count(), driver.get_streak()) == (1, 1)

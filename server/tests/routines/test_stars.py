from uuid import uuid4

import pytest
from django.db import IntegrityError

from starnest.routines import selectors
from tests.routines.driver import get_error


def test_redeem_subtracts_the_amount(driver):
    driver.adjust(5)

    assert driver.redeem(5, note="Ice cream").status_code == 201
    assert driver.get_balance() == 0


def test_redeem_above_the_balance_is_refused(driver):
    driver.adjust(5)

    assert get_error(driver.redeem(8)) == (422, "insufficient_stars")
    assert driver.get_balance() == 5


@pytest.mark.parametrize("amount", [0, -3, 1.5, "many", None])
def test_redeem_needs_a_positive_whole_amount(driver, amount):
    assert list(driver.redeem(amount).json()["fields"]) == ["amount"]


def test_retried_redeem_takes_effect_once(driver):
    driver.adjust(5)
    entry_id = uuid4()

    statuses = [driver.redeem(3, id=entry_id).status_code for _ in range(2)]

    assert (statuses, driver.get_balance()) == ([201, 201], 2)


def test_deduction_stops_at_zero(driver):
    driver.adjust(3)

    assert driver.adjust(-10).json()["delta"] == -3
    assert driver.get_balance() == 0


@pytest.mark.parametrize("delta", [0, 10_001, -10_001])
def test_adjustment_outside_its_range_is_refused(driver, delta):
    assert list(driver.adjust(delta).json()["fields"]) == ["delta"]


def test_ledger_lists_the_newest_entry_first(driver, task):
    driver.undo(driver.complete(task).json())
    driver.adjust(4, note="Helped with shopping")
    driver.redeem(3, note="Ice cream")

    assert [(entry["delta"], entry["reason"], entry["note"]) for entry in driver.get_ledger()] == [
        (-3, "redeem", "Ice cream"),
        (4, "adjust", "Helped with shopping"),
        (-2, "undo", "Brush teeth"),
        (2, "task", "Brush teeth"),
    ]


def test_ledger_continues_before_an_entry(driver, monkeypatch):
    monkeypatch.setattr(selectors, "LEDGER_PAGE_SIZE", 2)
    for delta in (1, 2, 3):
        driver.adjust(delta)

    first_page = driver.get_ledger()
    second_page = driver.get_ledger(before=first_page[-1]["id"])

    assert [entry["delta"] for entry in first_page] == [3, 2]
    assert [entry["delta"] for entry in second_page] == [1]


def test_database_refuses_a_negative_balance(member):
    member.star_balance = -1

    with pytest.raises(IntegrityError):
        member.save()

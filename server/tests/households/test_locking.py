import pytest

from starnest.households.locking import Change, lock_household, lock_households, record_change
from starnest.households.models import Household
from starnest.households.signals import household_changed
from tests.concurrency import run_concurrently
from tests.factories import HouseholdFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def announcements():
    received = []

    def record_announcement(versions, **kwargs):
        received.append(versions)

    household_changed.connect(record_announcement)
    yield received
    household_changed.disconnect(record_announcement)


def test_the_version_is_announced_only_after_commit(household, announcements):
    with lock_household(household.id):
        assert announcements == []

    assert announcements == [{household.id: 2}]


def test_a_failed_write_keeps_the_version(household, announcements):
    with pytest.raises(ZeroDivisionError), lock_household(household.id):
        raise ZeroDivisionError

    assert (Household.objects.get().version, announcements) == (1, [])


def test_a_batch_announces_only_the_households_that_changed(household, announcements):
    changed_households = HouseholdFactory.create_batch(2)

    with lock_households(Household.objects.values_list("id", flat=True)) as households:
        for locked_household in set(households) - {household}:
            record_change(locked_household)

    assert announcements == [{changed.id: 2 for changed in changed_households}]
    assert sorted(Household.objects.values_list("version", flat=True)) == [1, 2, 2]


def test_parallel_writes_get_distinct_versions(household):
    def write():
        with lock_household(household.id, change=Change.PARTIAL) as locked_household:
            return locked_household.version

    assert sorted(run_concurrently(*[write] * 5)) == [2, 3, 4, 5, 6]


def test_a_sweep_skips_a_household_that_is_locked(household):
    def sweep():
        with lock_households([household.id], skip_locked=True) as households:
            return households

    with lock_household(household.id):
        assert run_concurrently(sweep) == [[]]

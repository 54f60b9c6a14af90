import pytest
from django.db.models import Sum

from dev.demo.routines import seed_routines
from tests.factories import MemberFactory


@pytest.fixture
def children(household):
    members = [MemberFactory(household=household, name=name) for name in ("Mira", "Theo", "Juno")]
    seed_routines(household, members)
    return household.members.annotate(ledger_total=Sum("ledger_entries__delta")).order_by("sort")


def test_demo_streaks_follow_from_the_seeded_history(children):
    assert [child.current_streak for child in children] == [6, 2, 12]


def test_demo_balances_equal_their_ledgers(children):
    assert [child.star_balance for child in children] == [child.ledger_total for child in children]

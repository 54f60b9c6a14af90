from typing import Any
from uuid import UUID, uuid4

from django.shortcuts import get_object_or_404

from starnest.core.validation import check_row_limit, find_created_row
from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household
from starnest.rewards.models import MAX_REWARDS, Goal, Reward
from starnest.routines.selectors import get_member


def create_reward(*, household: Household, id: UUID | None = None, **fields: Any) -> Reward:
    with lock_household(household.id, change=Change.NONE) as household:
        if stored_reward := find_created_row(household.rewards.all(), id):
            return stored_reward
        check_row_limit(household.rewards.all(), limit=MAX_REWARDS, name="rewards")
        record_change(household)
        return household.rewards.create(id=id or uuid4(), **fields)


def update_reward(*, household: Household, reward_id: UUID, **fields: Any) -> Reward:
    with lock_household(household.id) as household:
        household.rewards.filter(id=reward_id).update(**fields)
        return get_object_or_404(household.rewards, id=reward_id)


def delete_reward(*, household: Household, reward_id: UUID) -> None:
    with lock_household(household.id) as household:
        get_object_or_404(household.rewards, id=reward_id).delete()


def set_goal(*, household: Household, member_id: UUID, reward_id: UUID | None) -> None:
    with lock_household(household.id) as household:
        member = get_member(household=household, member_id=member_id)
        if reward_id is None:
            Goal.objects.filter(member=member).delete()
        else:
            reward = get_object_or_404(household.rewards, id=reward_id)
            Goal.objects.update_or_create(member=member, defaults={"reward": reward})

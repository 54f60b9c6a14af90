from datetime import datetime
from typing import Any

from rest_framework import serializers

from starnest.households.models import Household
from starnest.rewards.models import Reward
from starnest.rewards.serializers import RewardSerializer

# The join yields one row for each goal, and one with no member for a reward without goals.
REWARD_ROWS = Reward.objects.values("id", "title", "icon", "cost", "goals__member_id")


class SnapshotPartSerializer(serializers.Serializer[Any]):
    """Declares the keys that get_snapshot_part adds to the snapshot."""

    rewards = RewardSerializer(many=True)


def get_snapshot_part(*, household: Household, now: datetime) -> dict[str, Any]:
    rewards: dict[Any, dict[str, Any]] = {}
    rows: Any = REWARD_ROWS.filter(household_id=household.id)
    for row in rows:
        member_id = row.pop("goals__member_id")
        reward = rewards.setdefault(row["id"], {**row, "goal_member_ids": []})
        if member_id is not None:
            reward["goal_member_ids"].append(member_id)
    return {"rewards": list(rewards.values())}

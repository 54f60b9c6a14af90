from typing import Any
from uuid import UUID

from rest_framework import serializers

from starnest.core.fields import TITLE_MAX_LENGTH, EmojiField, TextField
from starnest.rewards.models import MAX_REWARD_COST, Reward


class RewardInputSerializer(serializers.Serializer[Any]):
    title = TextField(max_length=TITLE_MAX_LENGTH)
    icon = EmojiField()
    cost = serializers.IntegerField(
        min_value=1,
        max_value=MAX_REWARD_COST,
        error_messages=dict.fromkeys(
            ["invalid", "min_value", "max_value"], f"Enter 1 to {MAX_REWARD_COST:,} stars."
        ),
    )


class RewardCreateSerializer(RewardInputSerializer):
    id = serializers.UUIDField(required=False)


class RewardSerializer(RewardInputSerializer):
    id = serializers.UUIDField()
    goal_member_ids = serializers.SerializerMethodField()

    def get_goal_member_ids(self, reward: Reward) -> list[UUID]:
        return [goal.member_id for goal in reward.goals.all()]


class GoalSerializer(serializers.Serializer[Any]):
    reward_id = serializers.UUIDField(allow_null=True)

from typing import Any

from rest_framework import serializers

from starnest.core.fields import NOTE_MAX_LENGTH, TextField
from starnest.routines.limits import MAX_STAR_ADJUSTMENT
from starnest.routines.models import LedgerReason


class LedgerInputSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    member_id = serializers.UUIDField()
    note = TextField(max_length=NOTE_MAX_LENGTH, required=False, allow_blank=True)


class RedeemSerializer(LedgerInputSerializer):
    amount = serializers.IntegerField(
        min_value=1,
        error_messages={"invalid": "Enter a whole number.", "min_value": "Enter 1 or more."},
    )


class StarAdjustmentSerializer(LedgerInputSerializer):
    delta = serializers.IntegerField(
        min_value=-MAX_STAR_ADJUSTMENT,
        max_value=MAX_STAR_ADJUSTMENT,
        error_messages={
            "invalid": "Enter a whole number.",
            "min_value": f"Take at most {MAX_STAR_ADJUSTMENT:,} stars at a time.",
            "max_value": f"Give at most {MAX_STAR_ADJUSTMENT:,} stars at a time.",
        },
    )

    def validate_delta(self, delta: int) -> int:
        if delta == 0:
            raise serializers.ValidationError("Enter 1 or more.")
        return delta


class LedgerEntrySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    member_id = serializers.UUIDField()
    delta = serializers.IntegerField()
    reason = serializers.ChoiceField(LedgerReason.choices)
    note = serializers.CharField()
    created_at = serializers.DateTimeField()


class LedgerQuerySerializer(serializers.Serializer[Any]):
    before = serializers.UUIDField(required=False)

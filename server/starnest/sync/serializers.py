"""Declares the snapshot's schema. The answer itself is built from rows, without serializers."""

from typing import Any

from rest_framework import serializers

from starnest.calendars import snapshot as calendars
from starnest.households.serializers import HouseholdSerializer, MemberSerializer
from starnest.photos import snapshot as photos
from starnest.rewards import snapshot as rewards
from starnest.routines import snapshot as routines
from starnest.subscriptions.models import SubscriptionState
from starnest.weather import snapshot as weather

ALWAYS_PRESENT_FIELDS = {"version", "partial", "members"}


class SyncQuerySerializer(serializers.Serializer[Any]):
    since = serializers.IntegerField(min_value=0, required=False)


class UtcOffsetSerializer(serializers.Serializer[Any]):
    starts_at = serializers.DateTimeField()
    offset_minutes = serializers.IntegerField()


class SnapshotSubscriptionSerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(SubscriptionState.choices)
    expires_at = serializers.DateTimeField(allow_null=True)


class SnapshotMemberSerializer(MemberSerializer, routines.MemberCountersSerializer):
    pass


class SnapshotSerializer(
    routines.SnapshotPartSerializer,
    rewards.SnapshotPartSerializer,
    calendars.SnapshotPartSerializer,
    photos.SnapshotPartSerializer,
    weather.SnapshotPartSerializer,
):
    version = serializers.IntegerField()
    partial = serializers.BooleanField()  # type: ignore[assignment]
    utc_offsets = UtcOffsetSerializer(many=True)
    household = HouseholdSerializer()
    subscription = SnapshotSubscriptionSerializer()
    members = SnapshotMemberSerializer(many=True)

    def get_fields(self) -> dict[str, Any]:
        """Mark as optional what a partial answer, or one without access, leaves out."""
        fields = super().get_fields()
        for name, field in fields.items():
            field.required = name in ALWAYS_PRESENT_FIELDS
            field.read_only = False
        return fields

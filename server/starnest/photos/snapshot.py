from datetime import datetime
from typing import Any

from rest_framework import serializers

from starnest.households.models import Household


class SnapshotPartSerializer(serializers.Serializer[Any]):
    photos_version = serializers.IntegerField()
    photo_count = serializers.IntegerField()


def get_snapshot_part(*, household: Household, now: datetime) -> dict[str, Any]:
    return {"photos_version": household.photos_version, "photo_count": household.photos.count()}

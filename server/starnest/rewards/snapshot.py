from datetime import datetime
from typing import Any

from rest_framework import serializers

from starnest.households.models import Household


class SnapshotPartSerializer(serializers.Serializer[Any]):
    """Declares the keys that get_snapshot_part adds to the snapshot."""


def get_snapshot_part(*, household: Household, now: datetime) -> dict[str, Any]:
    return {}

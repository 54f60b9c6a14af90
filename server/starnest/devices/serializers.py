from datetime import timedelta
from typing import Any

from rest_framework import serializers

from starnest.core.clock import get_current_time
from starnest.core.fields import TITLE_MAX_LENGTH, TextField
from starnest.devices.models import DeviceStatus, TvDevice

# last_seen_at lags by up to two polls, and one further poll may be missed.
ONLINE_WINDOW = timedelta(seconds=200)


class TvDeviceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    status = serializers.ChoiceField(DeviceStatus.choices)
    last_seen_at = serializers.DateTimeField()
    is_online = serializers.SerializerMethodField()

    def get_is_online(self, device: TvDevice) -> bool:
        return get_current_time() - device.last_seen_at < ONLINE_WINDOW


class TvNameSerializer(serializers.Serializer[Any]):
    name = TextField(max_length=TITLE_MAX_LENGTH)


class PairTvSerializer(TvNameSerializer):
    code = TextField(max_length=32)


class PairingCodeSerializer(serializers.Serializer[Any]):
    pairing_code = serializers.CharField()
    code_expires_at = serializers.DateTimeField()


class TvRegistrationSerializer(PairingCodeSerializer):
    device_token = serializers.CharField()

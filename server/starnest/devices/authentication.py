from typing import Any

from rest_framework.authentication import TokenAuthentication

from starnest.core.crypto import hash_token
from starnest.core.errors import NotAuthenticated
from starnest.devices.models import TV_TOKEN_PREFIX, DeviceStatus, TvDevice
from starnest.devices.services import record_last_seen


class TvTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> Any:
        """Return (device, device), or None to leave a phone's token to the next class."""
        if not key.startswith(TV_TOKEN_PREFIX):
            return None
        devices = TvDevice.objects.select_related("household__subscription")
        try:
            device = devices.get(token_hash=hash_token(key))
        except TvDevice.DoesNotExist:
            raise NotAuthenticated from None
        if device.status == DeviceStatus.REVOKED:
            raise NotAuthenticated
        record_last_seen(device=device)
        return device, device

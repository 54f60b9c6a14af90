from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from starnest.core.clock import get_current_time
from starnest.core.crypto import (
    compute_keyed_hash,
    generate_code,
    generate_token,
    hash_token,
    normalize_code,
)
from starnest.core.errors import Conflict
from starnest.core.rate_limits import RateLimit, guard_attempt
from starnest.core.validation import check_row_limit
from starnest.devices.errors import InvalidPairingCode
from starnest.devices.models import TV_TOKEN_PREFIX, DeviceStatus, TvDevice
from starnest.households.locking import lock_household

MAX_TVS = 10
PAIRING_CODE_LENGTH = 6
PAIRING_CODE_LIFETIME = timedelta(minutes=10)
PAIRING_LOCKOUT = RateLimit("pairing", max_attempts=5, window=timedelta(minutes=10))
# A TV polls every 60 s, so this stores every second poll.
LAST_SEEN_RESOLUTION = timedelta(seconds=90)


@dataclass(frozen=True)
class PairingCode:
    pairing_code: str
    code_expires_at: datetime


@dataclass(frozen=True)
class Registration(PairingCode):
    device_token: str


def hash_pairing_code(code: str) -> str:
    return compute_keyed_hash(normalize_code(code), purpose="pairing_code")


@transaction.atomic
def register_device() -> Registration:
    token = TV_TOKEN_PREFIX + generate_token()
    device = TvDevice.objects.create(token_hash=hash_token(token), last_seen_at=get_current_time())
    code = issue_pairing_code(device_id=device.id)
    return Registration(code.pairing_code, code.code_expires_at, device_token=token)


def issue_pairing_code(*, device_id: UUID) -> PairingCode:
    """Replace the code of an unpaired TV."""
    code = generate_code(PAIRING_CODE_LENGTH)
    while TvDevice.objects.filter(pairing_code_hash=hash_pairing_code(code)).exists():
        code = generate_code(PAIRING_CODE_LENGTH)
    expires_at = get_current_time() + PAIRING_CODE_LIFETIME
    unpaired_device = TvDevice.objects.filter(id=device_id, status=DeviceStatus.UNPAIRED)
    if not unpaired_device.update(
        pairing_code_hash=hash_pairing_code(code), code_expires_at=expires_at
    ):
        raise Conflict("The TV is already paired.")
    return PairingCode(code, expires_at)


def pair_device(*, household_id: UUID, account_id: UUID, code: str, name: str) -> TvDevice:
    with (
        guard_attempt(PAIRING_LOCKOUT, account_id, failure=InvalidPairingCode),
        lock_household(household_id) as household,
    ):
        check_row_limit(household.tv_devices.all(), limit=MAX_TVS, name="TVs")
        now = get_current_time()
        # The row lock keeps two households from claiming one code.
        device = (
            TvDevice.objects.select_for_update()
            .filter(pairing_code_hash=hash_pairing_code(code), code_expires_at__gt=now)
            .first()
        )
        if device is None:
            raise InvalidPairingCode
        device.household = household
        device.name = name
        device.status = DeviceStatus.PAIRED
        device.pairing_code_hash = None
        device.code_expires_at = None
        device.last_seen_at = now
        device.save()
        return device


def rename_device(*, household_id: UUID, device_id: UUID, name: str) -> TvDevice:
    with lock_household(household_id) as household:
        device = get_object_or_404(household.tv_devices, id=device_id)
        device.name = name
        device.save(update_fields=["name"])
        return device


def revoke_device(*, household_id: UUID, device_id: UUID) -> None:
    with lock_household(household_id) as household:
        device = get_object_or_404(household.tv_devices, id=device_id)
        device.household = None
        device.name = ""
        device.status = DeviceStatus.REVOKED
        device.save(update_fields=["household", "name", "status"])


def record_last_seen(*, device: TvDevice) -> None:
    now = get_current_time()
    if abs(now - device.last_seen_at) >= LAST_SEEN_RESOLUTION:
        TvDevice.objects.filter(id=device.id).update(last_seen_at=now)

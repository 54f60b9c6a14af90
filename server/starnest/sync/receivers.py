from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from starnest.accounts.models import AccountToken
from starnest.devices.models import DeviceStatus, TvDevice
from starnest.households.signals import household_changed
from starnest.sync.push import REVOKED_MESSAGE, push_messages

TV_ROWS = TvDevice.objects.order_by().values_list("id", "household")
PHONE_ROWS = AccountToken.objects.order_by().values_list("id", "account__household")


@receiver(household_changed)
def push_versions(versions: dict[UUID, int], **kwargs: Any) -> None:
    tvs = TV_ROWS.filter(household__in=versions)
    devices = tvs.union(PHONE_ROWS.filter(account__household__in=versions), all=True)
    push_messages(
        {device_id: {"version": versions[household_id]} for device_id, household_id in devices}
    )


def close_sockets_on_commit(device_id: UUID) -> None:
    transaction.on_commit(lambda: push_messages({device_id: REVOKED_MESSAGE}))


@receiver(post_delete, sender=AccountToken)
def close_signed_out_phone(instance: AccountToken, **kwargs: Any) -> None:
    close_sockets_on_commit(instance.id)


@receiver(post_delete, sender=TvDevice)
def close_deleted_tv(instance: TvDevice, **kwargs: Any) -> None:
    if instance.status == DeviceStatus.PAIRED:
        close_sockets_on_commit(instance.id)


@receiver(post_save, sender=TvDevice)
def close_revoked_tv(instance: TvDevice, **kwargs: Any) -> None:
    if instance.status == DeviceStatus.REVOKED:
        close_sockets_on_commit(instance.id)

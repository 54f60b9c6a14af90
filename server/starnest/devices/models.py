from django.db import models

from starnest.core.fields import TITLE_MAX_LENGTH
from starnest.core.models import BaseModel
from starnest.households.models import Household

TV_TOKEN_PREFIX = "tv_"


class DeviceStatus(models.TextChoices):
    UNPAIRED = "unpaired"
    PAIRED = "paired"
    REVOKED = "revoked"


class TvDevice(BaseModel):
    # Set only while the status is `paired`.
    household = models.ForeignKey(
        Household, null=True, on_delete=models.CASCADE, related_name="tv_devices"
    )
    name = models.CharField(max_length=TITLE_MAX_LENGTH, blank=True)
    status = models.CharField(max_length=8, choices=DeviceStatus, default=DeviceStatus.UNPAIRED)
    token_hash = models.CharField(max_length=64, unique=True)
    pairing_code_hash = models.CharField(max_length=64, null=True, blank=True, unique=True)
    code_expires_at = models.DateTimeField(null=True)
    last_seen_at = models.DateTimeField()

    # A TV is `request.user` of its requests, and DRF reads this attribute there.
    is_authenticated = True

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(status="paired", household__isnull=False)
                | (~models.Q(status="paired") & models.Q(household__isnull=True)),
                name="tv_device_has_household_only_when_paired",
            )
        ]

    def __str__(self) -> str:
        return self.name

import uuid

from django.db import models

from starnest.core.clock import get_current_time


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=get_current_time)

    class Meta:
        abstract = True


class CiphertextField(models.TextField):
    """Holds the output of encrypt_text. `manage.py rotate_encryption_key` re-encrypts it."""


class AttemptCounter(models.Model):
    """The state of one rate limit or lockout for one caller."""

    key_hash = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

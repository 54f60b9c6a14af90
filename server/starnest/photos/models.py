from django.conf import settings
from django.db import models

from starnest.core.models import BaseModel
from starnest.households.models import Household

MAX_PHOTOS = 500
MAX_UPLOAD_BYTES = 15 * 1024 * 1024


class Photo(BaseModel):
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="photos")
    object_key = models.CharField(max_length=200)
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    uploaded_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )

    class Meta:
        ordering = ["-created_at", "id"]

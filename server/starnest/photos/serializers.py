from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from starnest.core.errors import PayloadTooLarge
from starnest.core.fields import BoundedListField
from starnest.photos.models import MAX_PHOTOS, MAX_UPLOAD_BYTES, Photo


class PhotoSerializer(serializers.ModelSerializer[Photo]):
    class Meta:
        model = Photo
        fields = read_only_fields = ["id", "width", "height", "created_at"]


class PhotoUploadSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    file = serializers.FileField(allow_empty_file=True)

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        if file.size and file.size > MAX_UPLOAD_BYTES:
            raise PayloadTooLarge(f"`file` exceeds the limit of {MAX_UPLOAD_BYTES} bytes.")
        return file


class PhotoIdsSerializer(serializers.Serializer[Any]):
    photo_ids = BoundedListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_PHOTOS)

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control, patch_vary_headers
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import SAFE_METHODS, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.database import release_connection
from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.photos import services, storage
from starnest.photos.models import Photo
from starnest.photos.serializers import PhotoIdsSerializer, PhotoSerializer, PhotoUploadSerializer
from starnest.subscriptions.base_views import SubscribedParentView, SubscribedView

FILE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


class PhotoListView(SubscribedParentView):
    parser_classes = (MultiPartParser,)

    def get_permissions(self) -> Sequence[Any]:
        """A TV may read the list; only a parent may add to it."""
        if self.request.method in SAFE_METHODS:
            return [IsAuthenticated()]
        return super().get_permissions()

    @extend_schema(responses=PhotoSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(PhotoSerializer(self.household.photos.all(), many=True).data)

    @extend_schema(request=PhotoUploadSerializer, responses={201: PhotoSerializer})
    def post(self, request: Request) -> Response:
        photo = find_created_row(self.household.photos.all(), get_client_id(request.data))
        if photo is None:
            upload = validate_input(PhotoUploadSerializer, request.data)
            photo = services.create_photo(
                household=self.household,
                uploaded_by=self.account,
                content=upload["file"].read(),
                photo_id=upload.get("id"),
            )
        return Response(PhotoSerializer(photo).data, status=status.HTTP_201_CREATED)


class PhotoDetailView(SubscribedParentView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, photo_id: UUID) -> Response:
        services.delete_photos(household=self.household, photo_ids=[photo_id])
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoBatchDeleteView(SubscribedParentView):
    @extend_schema(request=PhotoIdsSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        photo_ids = validate_input(PhotoIdsSerializer, request.data)["photo_ids"]
        services.delete_photos(household=self.household, photo_ids=photo_ids)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoFileView(SubscribedView):
    def get_key(self, photo: Photo) -> str:
        return photo.object_key

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        photo = get_object_or_404(self.household.photos.all(), id=photo_id)
        release_connection()
        response = HttpResponse(storage.read_file(self.get_key(photo)), content_type="image/jpeg")
        patch_cache_control(response, private=True, max_age=FILE_MAX_AGE_SECONDS, immutable=True)
        patch_vary_headers(response, ["Authorization"])
        return response


class PhotoThumbnailView(PhotoFileView):
    def get_key(self, photo: Photo) -> str:
        return storage.get_thumbnail_key(photo.object_key)

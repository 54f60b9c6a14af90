from collections.abc import Sequence
from datetime import timedelta
from typing import Any, cast
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from starnest.core.base_views import AccountView
from starnest.core.permissions import IsTv
from starnest.core.rate_limits import RateLimit, enforce_address_rate_limit, enforce_rate_limit
from starnest.core.validation import validate_input
from starnest.devices import services
from starnest.devices.models import TvDevice
from starnest.devices.serializers import (
    PairingCodeSerializer,
    PairTvSerializer,
    TvDeviceSerializer,
    TvNameSerializer,
    TvRegistrationSerializer,
)
from starnest.households.base_views import ParentView, get_caller_household

REGISTRATION_LIMIT = RateLimit("tv_registration", max_attempts=30, window=timedelta(hours=1))
CODE_RENEWAL_LIMIT = RateLimit("tv_code_renewal", max_attempts=30, window=timedelta(minutes=10))


class TvDeviceListView(AccountView):
    """A parent lists the household's TVs; a new TV registers without a token."""

    def is_registration(self) -> bool:
        return getattr(self.request, "method", None) == "POST"

    def get_authenticators(self) -> list[Any]:
        return [] if self.is_registration() else super().get_authenticators()

    def get_permissions(self) -> Sequence[Any]:
        return [] if self.is_registration() else super().get_permissions()

    @extend_schema(responses=TvDeviceSerializer(many=True))
    def get(self, request: Request) -> Response:
        household = get_caller_household(request)
        with timezone.override(household.zone):
            return Response(TvDeviceSerializer(household.tv_devices.all(), many=True).data)

    @extend_schema(request=None, responses={201: TvRegistrationSerializer})
    def post(self, request: Request) -> Response:
        enforce_address_rate_limit(REGISTRATION_LIMIT, request)
        return Response(TvRegistrationSerializer(services.register_device()).data, status=201)


class TvDeviceDetailView(ParentView):
    @extend_schema(request=TvNameSerializer, responses=TvDeviceSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        name = validate_input(TvNameSerializer, request.data)["name"]
        device = services.rename_device(household_id=self.household.id, device_id=id, name=name)
        return Response(TvDeviceSerializer(device).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.revoke_device(household_id=self.household.id, device_id=id)
        return Response(status=204)


class PairTvView(ParentView):
    @extend_schema(request=PairTvSerializer, responses=TvDeviceSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(PairTvSerializer, request.data)
        device = services.pair_device(
            household_id=self.household.id, account_id=self.account.id, **fields
        )
        return Response(TvDeviceSerializer(device).data)


class CurrentTvView(APIView):
    permission_classes = (IsTv,)

    @extend_schema(responses=TvDeviceSerializer)
    def get(self, request: Request) -> Response:
        return Response(TvDeviceSerializer(request.auth).data)


class PairingCodeView(APIView):
    permission_classes = (IsTv,)

    @extend_schema(request=None, responses=PairingCodeSerializer)
    def post(self, request: Request) -> Response:
        device = cast(TvDevice, request.auth)
        enforce_rate_limit(CODE_RENEWAL_LIMIT, device.id)
        return Response(
            PairingCodeSerializer(services.issue_pairing_code(device_id=device.id)).data
        )

from datetime import timedelta
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.calendars.errors import GoogleConsentInvalid
from starnest.calendars.google.oauth import is_google_configured
from starnest.calendars.serializers.links import (
    GoogleAccountSerializer,
    GoogleCompletionSerializer,
    GoogleConnectSerializer,
    GoogleConsentSerializer,
    GoogleStatusSerializer,
)
from starnest.calendars.services import connection
from starnest.calendars.services.grants import disconnect_google_account
from starnest.core.rate_limits import RateLimit, enforce_rate_limit
from starnest.core.validation import validate_input
from starnest.households.base_views import ParentView
from starnest.subscriptions.base_views import SubscribedParentView

CONNECT_LIMIT = RateLimit("connect_google", max_attempts=20, window=timedelta(minutes=10))


class GoogleStatusView(ParentView):
    @extend_schema(responses=GoogleStatusSerializer)
    def get(self, request: Request) -> Response:
        values = {
            "is_available": is_google_configured(),
            "accounts": self.household.google_accounts,
        }
        return Response(GoogleStatusSerializer(values).data)


class GoogleConnectView(SubscribedParentView):
    @extend_schema(request=GoogleConnectSerializer, responses=GoogleConsentSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(GoogleConnectSerializer, request.data)
        enforce_rate_limit(CONNECT_LIMIT, self.account.id)
        consent_url = connection.start_authorization(
            account=self.account, household=self.household, **fields
        )
        return Response({"consent_url": consent_url})


class GoogleCompleteView(SubscribedParentView):
    @extend_schema(request=GoogleCompletionSerializer, responses=GoogleAccountSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(GoogleCompletionSerializer, request.data)
        google_account = connection.complete_authorization(
            account=self.account, household_id=self.household.id, **fields
        )
        return Response(GoogleAccountSerializer(google_account).data)


class GoogleAccountView(ParentView):
    """Needs no subscription, so that a grant can always be ended."""

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        disconnect_google_account(household_id=self.household.id, google_account_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


@require_GET
@never_cache
def receive_google_callback(request: HttpRequest) -> HttpResponse:
    """The redirect URI of the consent page. A browser opens it, so a failure is a page."""
    try:
        app_url = connection.receive_callback(
            state=request.GET.get("state", ""), code=request.GET.get("code")
        )
    except GoogleConsentInvalid:
        return render(request, "calendars/consent_expired.html", status=status.HTTP_400_BAD_REQUEST)
    # HttpResponseRedirect refuses an app's scheme.
    return HttpResponse(status=status.HTTP_302_FOUND, headers={"Location": app_url})

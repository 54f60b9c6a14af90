from typing import Any

from django.http import HttpRequest, HttpResponse
from django.urls import path
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from dev.demo.calendars import build_school_feed
from dev.fakes.google.oauth import handle_consent
from dev.fakes.google.state import Failure, google_state
from starnest.core.base_views import PublicView
from starnest.core.validation import validate_input


class FailureSerializer(serializers.Serializer[Any]):
    failure = serializers.ChoiceField(list(Failure), allow_null=True)


class AccountSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField()
    calendars = serializers.ListField(child=serializers.DictField())


class FailureView(PublicView):
    """Makes the Google fake fail in one way, or recover when `failure` is null."""

    def post(self, request: Request) -> Response:
        google_state.failure = validate_input(FailureSerializer, request.data)["failure"]
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(PublicView):
    """Adds or replaces an account on the consent page."""

    def post(self, request: Request) -> Response:
        account = validate_input(AccountSerializer, request.data)
        google_state.calendars_by_email[account["email"]] = account["calendars"]
        return Response(status=status.HTTP_204_NO_CONTENT)


def get_school_feed(request: HttpRequest) -> HttpResponse:
    return HttpResponse(build_school_feed(), content_type="text/calendar")


urlpatterns = [
    path("google", FailureView.as_view()),
    path("google/accounts", AccountView.as_view()),
    path("google/consent", handle_consent),
    path("feeds/school.ics", get_school_feed),
]

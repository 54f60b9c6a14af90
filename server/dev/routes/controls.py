from datetime import UTC, datetime
from typing import Any

from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.clock import set_dev_time
from dev.fakes.push import FakePush
from dev.jobs import run_all_tasks
from starnest.core.base_views import PublicView
from starnest.core.clock import get_current_time
from starnest.core.validation import validate_input
from starnest.households.locking import Change, lock_households
from starnest.households.models import Household
from starnest.subscriptions.tasks import refresh_due_subscriptions


class ClockSerializer(serializers.Serializer[Any]):
    now = serializers.DateTimeField(allow_null=True)

    def validate_now(self, now: datetime | None) -> datetime | None:
        if now is not None and not 2000 <= now.astimezone(UTC).year <= 2100:
            raise serializers.ValidationError("Use a year from 2000 to 2100.")
        return now


class AvailabilitySerializer(serializers.Serializer[Any]):
    available = serializers.BooleanField()


class ClockView(PublicView):
    def post(self, request: Request) -> Response:
        set_dev_time(validate_input(ClockSerializer, request.data)["now"])
        # To a subscription, a jump over its renewal check would be an outage, which extends access.
        refresh_due_subscriptions()
        # A new version makes every client sync, and so read the new X-Server-Time.
        with lock_households(Household.objects.values_list("id", flat=True), change=Change.FULL):
            return Response({"now": get_current_time()})


class RunJobsView(PublicView):
    def post(self, request: Request) -> Response:
        run_all_tasks()
        return Response(status=204)


class PushAvailabilityView(PublicView):
    def post(self, request: Request) -> Response:
        FakePush.is_available = validate_input(AvailabilitySerializer, request.data)["available"]
        return Response(status=204)


urlpatterns = [
    path("clock", ClockView.as_view()),
    path("jobs/run", RunJobsView.as_view()),
    path("push", PushAvailabilityView.as_view()),
]

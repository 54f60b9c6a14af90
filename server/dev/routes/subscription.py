from datetime import timedelta
from typing import Any

from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.clock import get_current_time
from starnest.core.validation import validate_input
from starnest.households.base_views import ParentView
from starnest.households.locking import lock_household
from starnest.households.models import Household
from starnest.subscriptions.models import ACCESS_STATES, Subscription, SubscriptionState


class StateSerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(SubscriptionState.choices)


def set_subscription_state(*, household: Household, state: str) -> Subscription:
    duration = timedelta(days=30) if state in ACCESS_STATES else timedelta()
    expires_at = None if state == SubscriptionState.NONE else get_current_time() + duration
    with lock_household(household.id):
        subscription, _ = Subscription.objects.update_or_create(
            household=household, defaults={"state": state, "expires_at": expires_at}
        )
    return subscription


class SubscriptionStateView(ParentView):
    def post(self, request: Request) -> Response:
        state = validate_input(StateSerializer, request.data)["state"]
        subscription = set_subscription_state(household=self.household, state=state)
        return Response({"state": subscription.state, "expires_at": subscription.expires_at})


urlpatterns = [path("subscription", SubscriptionStateView.as_view())]

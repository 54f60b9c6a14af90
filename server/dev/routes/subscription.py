from typing import Any

from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.fakes.store import get_period_end
from starnest.core.validation import validate_input
from starnest.households.base_views import ParentView
from starnest.households.locking import lock_household
from starnest.households.models import Household
from starnest.subscriptions.models import ACCESS_STATES, Subscription, SubscriptionState
from starnest.subscriptions.selectors import get_subscription
from starnest.subscriptions.services import set_subscription


class StateSerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(SubscriptionState.choices)


def set_subscription_state(*, household: Household, state: str) -> Subscription:
    period_ends_at = get_period_end(state)
    with lock_household(household.id) as household:
        household.purchases.update(
            state=state,
            period_ends_at=period_ends_at,
            access_ends_at=period_ends_at,
            will_renew=state in ACCESS_STATES,
            next_check_at=None,
        )
        expires_at = None if state == SubscriptionState.NONE else period_ends_at
        set_subscription(household=household, state=state, expires_at=expires_at)
    return get_subscription(household)


class SubscriptionStateView(ParentView):
    def post(self, request: Request) -> Response:
        state = validate_input(StateSerializer, request.data)["state"]
        subscription = set_subscription_state(household=self.household, state=state)
        return Response({"state": subscription.state, "expires_at": subscription.expires_at})


urlpatterns = [path("subscription", SubscriptionStateView.as_view())]

from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.accounts.models import Account
from starnest.core.clock import get_current_time
from starnest.core.rate_limits import RateLimit, enforce_rate_limit
from starnest.core.validation import validate_input
from starnest.households.base_views import ParentView
from starnest.households.models import Household
from starnest.subscriptions.selectors import get_subscription_details
from starnest.subscriptions.serializers import PurchaseSerializer, SubscriptionDetailsSerializer
from starnest.subscriptions.services import record_purchase

# Each attempt spends the operator's quota at the store.
PURCHASE_RATE_LIMIT = RateLimit("purchase", max_attempts=20, window=timedelta(minutes=10))


def render_subscription(household: Household, account: Account) -> Response:
    details = get_subscription_details(household=household, account=account, now=get_current_time())
    return Response(SubscriptionDetailsSerializer(details).data)


class SubscriptionView(ParentView):
    @extend_schema(responses=SubscriptionDetailsSerializer)
    def get(self, request: Request) -> Response:
        return render_subscription(self.household, self.account)


class PurchaseView(ParentView):
    @extend_schema(request=PurchaseSerializer, responses=SubscriptionDetailsSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(PurchaseSerializer, request.data)
        enforce_rate_limit(PURCHASE_RATE_LIMIT, self.account.id)
        household = record_purchase(household=self.household, payer=self.account, **data)
        return render_subscription(household, self.account)

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.clock import get_current_time
from starnest.core.validation import validate_input
from starnest.devices.models import TvDevice
from starnest.households.base_views import HouseholdView
from starnest.subscriptions.errors import SubscriptionInactive
from starnest.subscriptions.selectors import has_access
from starnest.sync.serializers import SnapshotSerializer, SyncQuerySerializer
from starnest.sync.services import apply_elapsed_time
from starnest.sync.snapshot import get_snapshot


class SyncView(HouseholdView):
    @extend_schema(parameters=[SyncQuerySerializer], responses={200: SnapshotSerializer, 204: None})
    def get(self, request: Request) -> Response:
        since = validate_input(SyncQuerySerializer, request.query_params).get("since")
        now = get_current_time()
        household = apply_elapsed_time(household=self.household, now=now)
        if isinstance(request.auth, TvDevice) and not has_access(household=household, now=now):
            raise SubscriptionInactive
        if since == household.version:
            return Response(status=204)
        return Response(get_snapshot(household=household, since=since, now=now))

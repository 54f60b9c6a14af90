from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.clock import get_current_time
from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.routines.history import get_history
from starnest.routines.selectors import get_member
from starnest.routines.serializers.days import (
    ExcusedPeriodInputSerializer,
    ExcusedPeriodSerializer,
    HistoryDaySerializer,
)
from starnest.routines.services.day_close import close_dates
from starnest.routines.services.excused_periods import (
    create_excused_period,
    delete_excused_period,
    dismiss_broken_streak,
)
from starnest.subscriptions.base_views import SubscribedParentView


class HistoryView(SubscribedParentView):
    @extend_schema(responses=HistoryDaySerializer(many=True))
    def get(self, request: Request, id: UUID) -> Response:
        member = get_member(household=self.household, member_id=id)
        now = get_current_time()
        if self.household.next_close_at <= now:
            close_dates(household_ids=[self.household.id])
        today = self.household.get_local_date(now)
        return Response(get_history(household=self.household, member=member, today=today))


class BrokenStreakDismissalView(SubscribedParentView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        dismiss_broken_streak(household=self.household, member_id=id)
        return Response(status=204)


class ExcusedPeriodListView(SubscribedParentView):
    @extend_schema(request=ExcusedPeriodInputSerializer, responses={201: ExcusedPeriodSerializer})
    def post(self, request: Request) -> Response:
        period = find_created_row(self.household.excused_periods.all(), get_client_id(request.data))
        if period is None:
            context = {"today": self.household.get_local_date(get_current_time())}
            data = validate_input(ExcusedPeriodInputSerializer, request.data, context=context)
            period = create_excused_period(household=self.household, **data)
        return Response(ExcusedPeriodSerializer(period).data, status=201)


class ExcusedPeriodView(SubscribedParentView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_excused_period(household=self.household, period_id=id)
        return Response(status=204)

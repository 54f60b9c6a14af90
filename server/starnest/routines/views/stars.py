from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.routines.selectors import get_ledger_entries, get_ledger_page, get_member
from starnest.routines.serializers.stars import (
    LedgerEntrySerializer,
    LedgerQuerySerializer,
    RedeemSerializer,
    StarAdjustmentSerializer,
)
from starnest.routines.services.stars import adjust_stars, redeem_stars
from starnest.subscriptions.base_views import SubscribedParentView


class RedeemView(SubscribedParentView):
    @extend_schema(request=RedeemSerializer, responses={201: LedgerEntrySerializer})
    def post(self, request: Request) -> Response:
        entries = get_ledger_entries(household=self.household)
        entry = find_created_row(entries, get_client_id(request.data)) or redeem_stars(
            household=self.household, **validate_input(RedeemSerializer, request.data)
        )
        return Response(LedgerEntrySerializer(entry).data, status=201)


class StarAdjustmentView(SubscribedParentView):
    @extend_schema(request=StarAdjustmentSerializer, responses={201: LedgerEntrySerializer})
    def post(self, request: Request) -> Response:
        entries = get_ledger_entries(household=self.household)
        entry = find_created_row(entries, get_client_id(request.data)) or adjust_stars(
            household=self.household, **validate_input(StarAdjustmentSerializer, request.data)
        )
        return Response(LedgerEntrySerializer(entry).data, status=201)


class LedgerView(SubscribedParentView):
    @extend_schema(parameters=[LedgerQuerySerializer], responses=LedgerEntrySerializer(many=True))
    def get(self, request: Request, id: UUID) -> Response:
        member = get_member(household=self.household, member_id=id)
        query = validate_input(LedgerQuerySerializer, request.query_params)
        entries = get_ledger_page(member=member, **query)
        return Response(LedgerEntrySerializer(entries, many=True).data)

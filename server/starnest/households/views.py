from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.base_views import AccountView
from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.households import services
from starnest.households.base_views import ParentView, get_caller_household
from starnest.households.cities import search_cities
from starnest.households.models import Household
from starnest.households.serializers import (
    CityQuerySerializer,
    CitySerializer,
    HouseholdSerializer,
    HouseholdSettingsSerializer,
    MemberOrderSerializer,
    MemberProfileSerializer,
    MemberSerializer,
)
from starnest.households.timezones import list_timezones


class CurrentHouseholdView(AccountView):
    @extend_schema(responses=HouseholdSerializer)
    def get(self, request: Request) -> Response:
        return Response(HouseholdSerializer(get_caller_household(request)).data)

    @extend_schema(request=HouseholdSerializer, responses={201: HouseholdSerializer})
    def post(self, request: Request) -> Response:
        own_households = Household.objects.filter(accounts=self.account)
        household = find_created_row(own_households, get_client_id(request.data))
        if household is None:
            fields = validate_input(HouseholdSerializer, request.data)
            household = services.create_household(owner=self.account, **fields)
        return Response(HouseholdSerializer(household).data, status=201)

    @extend_schema(request=HouseholdSettingsSerializer, responses=HouseholdSerializer)
    def patch(self, request: Request) -> Response:
        household_id = get_caller_household(request).id
        fields = validate_input(HouseholdSettingsSerializer, request.data, partial=True)
        household = services.update_household(household_id=household_id, **fields)
        return Response(HouseholdSerializer(household).data)


class MemberListView(ParentView):
    @extend_schema(responses=MemberSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(MemberSerializer(self.household.members.all(), many=True).data)

    @extend_schema(request=MemberSerializer, responses={201: MemberSerializer})
    def post(self, request: Request) -> Response:
        member = find_created_row(self.household.members.all(), get_client_id(request.data))
        if member is None:
            fields = validate_input(MemberSerializer, request.data)
            member = services.create_member(household_id=self.household.id, **fields)
        return Response(MemberSerializer(member).data, status=201)


class MemberDetailView(ParentView):
    @extend_schema(request=MemberProfileSerializer, responses=MemberSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        fields = validate_input(MemberProfileSerializer, request.data, partial=True)
        member = services.update_member(household_id=self.household.id, member_id=id, **fields)
        return Response(MemberSerializer(member).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_member(household_id=self.household.id, member_id=id)
        return Response(status=204)


class MemberOrderView(ParentView):
    @extend_schema(request=MemberOrderSerializer, responses=MemberSerializer(many=True))
    def put(self, request: Request) -> Response:
        member_ids = validate_input(MemberOrderSerializer, request.data)["member_ids"]
        members = services.reorder_members(household_id=self.household.id, member_ids=member_ids)
        return Response(MemberSerializer(members, many=True).data)


class CitySearchView(AccountView):
    @extend_schema(parameters=[CityQuerySerializer], responses=CitySerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(CityQuerySerializer, request.query_params)["query"]
        return Response(CitySerializer(search_cities(query), many=True).data)


class TimezoneListView(AccountView):
    @extend_schema(responses={200: {"type": "array", "items": {"type": "string"}}})
    def get(self, request: Request) -> Response:
        return Response(list_timezones())

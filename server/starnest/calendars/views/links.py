from datetime import timedelta
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.calendars.serializers.links import (
    CalendarLinkSerializer,
    CalendarUpdateSerializer,
    FeedSerializer,
)
from starnest.calendars.services import links
from starnest.calendars.services.connection import refresh_calendar_lists
from starnest.calendars.services.fetching import compute_sync_deadline
from starnest.calendars.services.sync import sync_links
from starnest.core.rate_limits import RateLimit, enforce_rate_limit
from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.subscriptions.base_views import SubscribedParentView

ADD_FEED_LIMIT = RateLimit("add_feed", max_attempts=60, window=timedelta(minutes=10))
SYNC_LIMIT = RateLimit("sync_calendars", max_attempts=30, window=timedelta(minutes=10))


class CalendarListView(SubscribedParentView):
    @extend_schema(responses=CalendarLinkSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CalendarLinkSerializer(self.household.calendar_links, many=True).data)


class CalendarSyncView(SubscribedParentView):
    @extend_schema(
        description=(
            "Syncs every enabled calendar. A failure is reported in that link's status. "
            "Calendars that are unfinished after 30 s are synced in the background."
        ),
        request=None,
        responses=CalendarLinkSerializer(many=True),
    )
    def post(self, request: Request) -> Response:
        enforce_rate_limit(SYNC_LIMIT, self.household.id)
        deadline = compute_sync_deadline()
        sync_links(self.household.calendar_links.all(), deadline=deadline)
        refresh_calendar_lists(self.household, deadline=deadline)
        return Response(CalendarLinkSerializer(self.household.calendar_links, many=True).data)


class FeedListView(SubscribedParentView):
    @extend_schema(request=FeedSerializer, responses={201: CalendarLinkSerializer})
    def post(self, request: Request) -> Response:
        link = find_created_row(self.household.calendar_links.all(), get_client_id(request.data))
        if link is None:
            fields = validate_input(FeedSerializer, request.data)
            url = fields.pop("url")
            enforce_rate_limit(ADD_FEED_LIMIT, self.household.id)
            link = links.create_feed(household=self.household, url=url, fields=fields)
        return Response(CalendarLinkSerializer(link).data, status.HTTP_201_CREATED)


class CalendarView(SubscribedParentView):
    @extend_schema(request=CalendarUpdateSerializer, responses=CalendarLinkSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        fields = validate_input(CalendarUpdateSerializer, request.data, partial=True)
        link = links.update_link(household_id=self.household.id, link_id=id, fields=fields)
        return Response(CalendarLinkSerializer(link).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        links.delete_link(household_id=self.household.id, link_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)

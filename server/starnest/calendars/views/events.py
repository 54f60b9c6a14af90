from datetime import date
from functools import partial
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.calendars.models import Event
from starnest.calendars.selectors import list_later_occurrences
from starnest.calendars.serializers.events import (
    EventOccurrenceSerializer,
    EventSerializer,
    EventUpdateSerializer,
    OccurrenceKeySerializer,
    SingleEventSerializer,
)
from starnest.calendars.services import events
from starnest.core.clock import get_current_time
from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.subscriptions.base_views import SubscribedParentView


class EventListView(SubscribedParentView):
    @extend_schema(responses=EventSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(EventSerializer(self.household.events.all(), many=True).data)

    @extend_schema(request=EventSerializer, responses={201: EventSerializer})
    def post(self, request: Request) -> Response:
        event = find_created_row(self.household.events.all(), get_client_id(request.data))
        if event is None:
            fields = validate_input(EventSerializer, request.data)
            event = events.create_event(household_id=self.household.id, fields=fields)
        return Response(EventSerializer(event).data, status.HTTP_201_CREATED)


class LaterEventListView(SubscribedParentView):
    @extend_schema(
        description="The next occurrence of each local event that has none in the snapshot.",
        responses=EventOccurrenceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        return Response(list_later_occurrences(household=self.household, now=get_current_time()))


def _merge_changes(changes: Any, event: Event) -> dict[str, Any]:
    """The rules span several fields, so the merged event is validated as a whole."""
    values = {**EventSerializer(event).data, **changes} if isinstance(changes, dict) else changes
    fields: dict[str, Any] = validate_input(EventUpdateSerializer, values)
    return fields


class EventView(SubscribedParentView):
    @extend_schema(responses=EventSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(EventSerializer(get_object_or_404(self.household.events, pk=id)).data)

    @extend_schema(request=EventUpdateSerializer, responses=EventSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        event = events.update_event(
            household_id=self.household.id,
            event_id=id,
            merge_changes=partial(_merge_changes, request.data),
        )
        return Response(EventSerializer(event).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        events.delete_event(household_id=self.household.id, event_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


def _parse_occurrence_date(text: str) -> date:
    key = validate_input(OccurrenceKeySerializer, {"occurrence_date": text})
    occurrence_date: date = key["occurrence_date"]
    return occurrence_date


class OccurrenceView(SubscribedParentView):
    @extend_schema(
        description="Replaces one occurrence of a series by a single event.",
        request=SingleEventSerializer,
        responses=EventSerializer,
    )
    def put(self, request: Request, id: UUID, occurrence_date: str) -> Response:
        event = find_created_row(self.household.events.all(), get_client_id(request.data))
        if event is None:
            event = events.update_occurrence(
                household_id=self.household.id,
                event_id=id,
                occurrence_date=_parse_occurrence_date(occurrence_date),
                fields=validate_input(SingleEventSerializer, request.data),
            )
        return Response(EventSerializer(event).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID, occurrence_date: str) -> Response:
        events.delete_occurrence(
            household_id=self.household.id,
            event_id=id,
            occurrence_date=_parse_occurrence_date(occurrence_date),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

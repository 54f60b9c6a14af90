from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.routines.selectors import get_routines
from starnest.routines.serializers.routines import (
    RoutineActiveSerializer,
    RoutineBatchSerializer,
    RoutineCreateSerializer,
    RoutineReplaceSerializer,
    RoutineSerializer,
)
from starnest.routines.services.routines import (
    create_routines,
    delete_routine,
    replace_routine,
    set_routine_active,
)
from starnest.routines.snapshot import get_routine_rows
from starnest.subscriptions.base_views import SubscribedParentView


class RoutineListView(SubscribedParentView):
    @extend_schema(responses=RoutineSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(get_routine_rows(self.household))

    @extend_schema(request=RoutineCreateSerializer, responses={201: RoutineSerializer})
    def post(self, request: Request) -> Response:
        routines = get_routines(household=self.household)
        routine = find_created_row(routines, get_client_id(request.data))
        if routine is None:
            data = validate_input(RoutineCreateSerializer, request.data)
            [routine] = create_routines(household=self.household, routines=[data])
        return Response(RoutineSerializer(routine).data, status=201)


class RoutineBatchView(SubscribedParentView):
    @extend_schema(request=RoutineBatchSerializer, responses={201: RoutineSerializer(many=True)})
    def post(self, request: Request) -> Response:
        data = validate_input(RoutineBatchSerializer, request.data)
        routines = create_routines(household=self.household, **data)
        return Response(RoutineSerializer(routines, many=True).data, status=201)


class RoutineView(SubscribedParentView):
    @extend_schema(request=RoutineReplaceSerializer, responses=RoutineSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        data = validate_input(RoutineReplaceSerializer, request.data)
        routine = replace_routine(household=self.household, routine_id=id, **data)
        return Response(RoutineSerializer(routine).data)

    @extend_schema(request=RoutineActiveSerializer, responses=RoutineSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        data = validate_input(RoutineActiveSerializer, request.data)
        routine = set_routine_active(household=self.household, routine_id=id, **data)
        return Response(RoutineSerializer(routine).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_routine(household=self.household, routine_id=id)
        return Response(status=204)

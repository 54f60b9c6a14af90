from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.routines.errors import DuplicateCompletion
from starnest.routines.models import Source
from starnest.routines.selectors import get_completions
from starnest.routines.serializers.completions import (
    CompletionBatchSerializer,
    CompletionInputSerializer,
    CompletionResultSerializer,
    CompletionSerializer,
    UndoSerializer,
    VersionSerializer,
)
from starnest.routines.services.completions import (
    CompletionResult,
    create_completion,
    create_completions,
    undo_completion,
)
from starnest.subscriptions.base_views import SubscribedParentView, SubscribedTvView, SubscribedView


def render_result(result: CompletionResult, status: int) -> Response:
    body = {**CompletionSerializer(result.completion).data, "version": result.version}
    return Response(body, status=status)


class CompletionView(SubscribedView):
    source: Source

    @extend_schema(request=CompletionInputSerializer, responses={201: CompletionResultSerializer})
    def post(self, request: Request) -> Response:
        completions = get_completions(household=self.household)
        if find_created_row(completions, get_client_id(request.data)):
            raise DuplicateCompletion
        data = validate_input(CompletionInputSerializer, request.data)
        result = create_completion(household=self.household, source=self.source, **data)
        return render_result(result, 201)


class UndoView(SubscribedView):
    source: Source

    @extend_schema(request=UndoSerializer, responses=CompletionResultSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        data = validate_input(UndoSerializer, request.data)
        result = undo_completion(
            household=self.household, completion_id=id, source=self.source, **data
        )
        return render_result(result, 200)


class PhoneCompletionView(SubscribedParentView, CompletionView):
    source = Source.PHONE


class PhoneUndoView(SubscribedParentView, UndoView):
    source = Source.PHONE


class TvCompletionView(SubscribedTvView, CompletionView):
    source = Source.TV


class TvUndoView(SubscribedTvView, UndoView):
    source = Source.TV


class CompletionBatchView(SubscribedParentView):
    @extend_schema(request=CompletionBatchSerializer, responses={201: VersionSerializer})
    def post(self, request: Request) -> Response:
        data = validate_input(CompletionBatchSerializer, request.data)
        version = create_completions(household=self.household, **data)
        return Response({"version": version}, status=201)

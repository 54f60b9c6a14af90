from typing import Any

from rest_framework import serializers

from starnest.core.fields import InstantField
from starnest.routines.limits import MAX_COMPLETIONS_PER_BATCH
from starnest.routines.models import Source


class CompletionInputSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    task_id = serializers.UUIDField()
    member_id = serializers.UUIDField()
    local_date = serializers.DateField()
    completed_at = InstantField(required=False)


class CompletionSerializer(CompletionInputSerializer):
    id = serializers.UUIDField()
    completed_at = InstantField()
    source = serializers.ChoiceField(Source.choices)  # type: ignore[assignment]
    stars_awarded = serializers.IntegerField()
    undone = serializers.BooleanField()
    undone_at = serializers.DateTimeField(allow_null=True)
    undone_source = serializers.ChoiceField(Source.choices, allow_null=True)


class CompletionBatchSerializer(serializers.Serializer[Any]):
    completions = serializers.ListSerializer[Any](
        child=CompletionInputSerializer(), max_length=MAX_COMPLETIONS_PER_BATCH
    )


class UndoSerializer(serializers.Serializer[Any]):
    undone_at = InstantField(required=False)


class VersionSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField()


class CompletionResultSerializer(CompletionSerializer, VersionSerializer):
    pass

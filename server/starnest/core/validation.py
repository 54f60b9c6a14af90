from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet
from rest_framework.serializers import BaseSerializer

from starnest.core.errors import LimitExceeded, NotFound


def validate_input(serializer_class: type[BaseSerializer[Any]], data: Any, **options: Any) -> Any:
    """Return the validated `data`, or raise the 422 that names each invalid field."""
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


def check_row_limit(rows: QuerySet[Any], *, limit: int, name: str, added_count: int = 1) -> None:
    """Refuse to add `added_count` rows beyond `limit`. Call it under the household lock."""
    if rows.count() + added_count > limit:
        raise LimitExceeded(f"The limit of {limit} {name} is reached.")


def get_client_id(data: Any) -> UUID | None:
    """Return the `id` of an unvalidated body. A malformed one is left for validation to report."""
    try:
        return UUID(data["id"])
    except (AttributeError, KeyError, TypeError, ValueError):
        return None


ModelT = TypeVar("ModelT", bound=Model)


def find_created_row(own_rows: QuerySet[ModelT], client_id: UUID | None) -> ModelT | None:
    """Return the row that an earlier request created with `client_id`, if any.

    Raises NotFound when the id belongs to a row outside `own_rows`. A view calls this before
    validation, and its service again under the household lock, for a concurrent repeat.
    """
    if client_id is None or not own_rows.model._base_manager.filter(pk=client_id).exists():
        return None
    row = own_rows.filter(pk=client_id).first()
    if row is None:
        raise NotFound
    return row

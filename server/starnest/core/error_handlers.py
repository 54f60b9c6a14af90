import logging
from collections.abc import Iterator
from typing import Any

import psycopg.errors
from django import db
from django.core import exceptions as django_exceptions
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions as drf_exceptions
from rest_framework.response import Response

from starnest.core import errors

logger = logging.getLogger(__name__)

# The first match wins, so subclasses come before their bases.
ERROR_CLASSES: dict[type[Exception], type[errors.ApiError]] = {
    drf_exceptions.ParseError: errors.MalformedBody,
    drf_exceptions.UnsupportedMediaType: errors.MalformedBody,
    drf_exceptions.NotAuthenticated: errors.NotAuthenticated,
    drf_exceptions.AuthenticationFailed: errors.NotAuthenticated,
    drf_exceptions.PermissionDenied: errors.PermissionDenied,
    drf_exceptions.NotFound: errors.NotFound,
    drf_exceptions.MethodNotAllowed: errors.MethodNotAllowed,
    Http404: errors.NotFound,
    django_exceptions.RequestDataTooBig: errors.PayloadTooLarge,
    django_exceptions.SuspiciousOperation: errors.MalformedBody,
    django_exceptions.BadRequest: errors.MalformedBody,
}


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted field name, message) for each message in DRF's nested `detail`."""
    if isinstance(detail, dict):
        for name, child in detail.items():
            is_own_error = name == "non_field_errors"
            yield from flatten_field_errors(child, path if is_own_error else (*path, str(name)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_message = isinstance(child, str)
            yield from flatten_field_errors(child, path if is_message else (*path, str(index)))
    else:
        yield ".".join(path) or "non_field_errors", str(detail)


def convert_exception(exception: Exception) -> errors.ApiError | None:
    """Return the ApiError that reports `exception`, or None when it is a defect."""
    if isinstance(exception, errors.ApiError):
        return exception
    if isinstance(exception, drf_exceptions.ValidationError):
        fields: dict[str, list[str]] = {}
        for name, message in flatten_field_errors(exception.detail):
            fields.setdefault(name, []).append(message)
        return errors.ValidationFailed(fields=fields)
    if isinstance(exception.__cause__, psycopg.errors.UniqueViolation):
        return errors.Conflict()
    if isinstance(exception, db.OperationalError | db.InterfaceError):
        logger.error("Database unavailable: %s", exception)
        return errors.ServiceUnavailable(retry_after_seconds=1)
    for exception_class, error_class in ERROR_CLASSES.items():
        if isinstance(exception, exception_class):
            return error_class()
    return None


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    return Response(error.get_body(), status=error.status_code, headers=error.get_headers())


def render_error(error: errors.ApiError) -> JsonResponse:
    return JsonResponse(error.get_body(), status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(convert_exception(exception) or errors.MalformedBody())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(errors.NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(errors.ApiError())

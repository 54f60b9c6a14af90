"""The one error shape. Every subclass of ApiError adds its `code` to the schema's enum."""

from typing import Any

from rest_framework.exceptions import APIException


class ApiError(APIException):
    code = "internal_error"
    status_code: int = 500
    default_detail = "The request failed."

    def __init__(
        self,
        detail: str | None = None,
        *,
        fields: dict[str, list[str]] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds

    def get_body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "detail": escape_surrogates(str(self.detail))}
        if self.fields:
            body["fields"] = {
                escape_surrogates(name): [escape_surrogates(message) for message in messages]
                for name, messages in self.fields.items()
            }
        return body

    def get_headers(self) -> dict[str, str]:
        if self.status_code == 401:
            return {"WWW-Authenticate": "Bearer"}
        if self.retry_after_seconds is not None:
            return {"Retry-After": str(self.retry_after_seconds)}
        return {}


def escape_surrogates(text: str) -> str:
    """Make `text` encodable as UTF-8: a message can quote input that holds lone surrogates."""
    return text.encode(errors="backslashreplace").decode()


class MalformedBody(ApiError):
    code = "malformed_body"
    status_code = 400
    default_detail = "The request cannot be parsed."


class NotAuthenticated(ApiError):
    code = "not_authenticated"
    status_code = 401
    default_detail = "The bearer token is missing, unknown or revoked."


class PermissionDenied(ApiError):
    code = "permission_denied"
    status_code = 403
    default_detail = "This kind of caller cannot use this route."


class NotFound(ApiError):
    code = "not_found"
    status_code = 404
    default_detail = "The resource does not exist."


class MethodNotAllowed(ApiError):
    code = "method_not_allowed"
    status_code = 405
    default_detail = "The route does not support this method."


class Conflict(ApiError):
    code = "conflict"
    status_code = 409
    default_detail = "A concurrent request stored the same unique value."


class PayloadTooLarge(ApiError):
    code = "payload_too_large"
    status_code = 413
    default_detail = "The request body exceeds the size limit."


class ValidationFailed(ApiError):
    code = "validation_failed"
    status_code = 422
    default_detail = "One or more fields are invalid."


class LimitExceeded(ApiError):
    code = "limit_exceeded"
    status_code = 422
    default_detail = "The request exceeds a limit."


class RateLimited(ApiError):
    code = "rate_limited"
    status_code = 429
    default_detail = "The rate limit is exceeded."


class LockedOut(ApiError):
    code = "locked_out"
    status_code = 429
    default_detail = "Entry is locked after too many failed attempts."


class ServiceUnavailable(ApiError):
    code = "service_unavailable"
    status_code = 503
    default_detail = "The database is unavailable."

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent

from starnest.core.errors import ApiError


def collect_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    return {error_class.code}.union(*map(collect_error_codes, error_class.__subclasses__()))


def build_error_schema() -> dict[str, Any]:
    return {
        "type": "object",
        "required": ["code", "detail"],
        "properties": {
            "code": {"type": "string", "enum": sorted(collect_error_codes())},
            "detail": {"type": "string"},
            "fields": {
                "type": "object",
                "additionalProperties": {"type": "array", "items": {"type": "string"}},
            },
        },
    }


class ApiSchema(AutoSchema):
    """Adds the error shape to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        error = ResolvedComponent("Error", ResolvedComponent.SCHEMA, build_error_schema(), "Error")
        self.registry.register_on_missing(error)
        for status_range, description in [("4XX", "Refused"), ("503", "Unavailable")]:
            operation["responses"][status_range] = {
                "description": description,
                "content": {"application/json": {"schema": error.ref}},
            }
        return operation


class AccountTokenScheme(OpenApiAuthenticationExtension):
    target_class = "starnest.accounts.authentication.AccountTokenAuthentication"
    name = "accountToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer"}


class TvTokenScheme(AccountTokenScheme):
    target_class = "starnest.devices.authentication.TvTokenAuthentication"
    name = "tvToken"

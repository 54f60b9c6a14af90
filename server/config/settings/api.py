from typing import Any

from config.settings.environment import env

MEBIBYTE = 1024 * 1024

DATA_UPLOAD_MAX_MEMORY_SIZE = MEBIBYTE
# Paths whose body may be larger: a 15 MB photo and its multipart framing.
UPLOAD_BODY_LIMITS_BYTES = {"/photos": 15 * MEBIBYTE + 64 * 1024}

ADDRESS_RATE_LIMIT_MULTIPLIER = env.int("ADDRESS_RATE_LIMIT_MULTIPLIER", default=1)

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "starnest.devices.authentication.TvTokenAuthentication",
        "starnest.accounts.authentication.AccountTokenAuthentication",
    ],
    "DEFAULT_PERMISSION_CLASSES": ["starnest.core.permissions.IsParent"],
    "DEFAULT_PARSER_CLASSES": ["starnest.core.parsing.BoundedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["drf_orjson_renderer.renderers.ORJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "starnest.core.parsing.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "starnest.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "starnest.core.error_handlers.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Starnest API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default hook enums stay inline, so equally named fields cannot collide.
    "POSTPROCESSING_HOOKS": [],
    "DISABLE_DOCSTRING_DESCRIPTIONS": True,
}

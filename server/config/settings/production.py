"""Production settings, all from the environment. docs/deployment.md lists the variables."""

from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.calendars import *
from config.settings.database import build_database_settings
from config.settings.email import *
from config.settings.environment import BASE_DIR, env
from config.settings.storage import *
from config.settings.stores import *
from config.settings.weather import *

MIN_SECRET_LENGTH = 50


def read_required(name: str, *, min_length: int = 1) -> str:
    value: str = env.str(name)
    if len(value) < min_length:
        raise ImproperlyConfigured(f"Set {name} to a value of {min_length} or more characters")
    return value


def read_encryption_keys() -> list[str]:
    keys = read_required("ENCRYPTION_KEYS").split(",")
    for key in keys:
        try:
            Fernet(key)
        except ValueError as error:
            raise ImproperlyConfigured(f"ENCRYPTION_KEYS holds an invalid key: {error}") from None
    return keys


SECRET_KEY = read_required("SECRET_KEY", min_length=MIN_SECRET_LENGTH)
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])
HASH_KEY = read_required("HASH_KEY", min_length=MIN_SECRET_LENGTH)
ENCRYPTION_KEYS = read_encryption_keys()

PUBLIC_URL = read_required("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname, *env.list("EXTRA_ALLOWED_HOSTS", default=[])]
STATIC_ROOT = BASE_DIR / "staticfiles"

SECURE_SSL_REDIRECT = env.bool("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
if REST_FRAMEWORK["NUM_PROXIES"]:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = env.int("HSTS_SECONDS", default=365 * 24 * 3600)
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

DATABASES = {"default": build_database_settings(read_required("DATABASE_URL"))}

REDIS_URL = read_required("REDIS_URL")
PUSH = "starnest.sync.push.ChannelLayerPush"
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    # The layer blocks on a read for 5 s, which is redis-py's default timeout.
                    "socket_timeout": 15,
                    "socket_connect_timeout": 1,
                    # A full pool raises instead of waiting, which would close healthy sockets.
                    "max_connections": 500,
                }
            ],
            # All the sockets of one process share a queue, and a full queue drops pushes.
            "capacity": 10_000,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# One immediate retry replaces a stale connection. A request never waits for Redis to come back.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0, "interval_step": 0}
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_timeout": 2,
    "socket_connect_timeout": 1,
    # The task of a killed worker is delivered again after this long.
    "visibility_timeout": 2 * CELERY_TASK_TIME_LIMIT,
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "starnest.core.logs.JsonFormatter"}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "stream": "ext://sys.stdout",
            "formatter": "json",
        }
    },
    "root": {"handlers": ["stdout"], "level": "WARNING"},
    "loggers": {
        "starnest": {"level": env.str("LOG_LEVEL", default="INFO")},
        "django": {"handlers": [], "level": "WARNING"},
        # The request log already has a line for each 4xx answer.
        "django.request": {"level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        # It would log each query string, despite --no-access-log, once it has a handler.
        "uvicorn.access": {"handlers": [], "propagate": False},
        "uvicorn.error": {"level": "WARNING"},
    },
}

"""Dev settings: the shared settings, with a fake in place of every external service."""

import environ

from config.settings.base import *
from config.settings.database import build_database_settings
from config.settings.environment import BASE_DIR, env

environ.Env.read_env(BASE_DIR.parent / ".env")

# The modules below read the environment, so the .env file is loaded first.
from dev.settings.calendars import *  # noqa: E402
from dev.settings.email import *  # noqa: E402
from dev.settings.storage import *  # noqa: E402
from dev.settings.stores import *  # noqa: E402
from dev.settings.weather import *  # noqa: E402

SECRET_KEY = "dev-only-secret-key"
HASH_KEY = "dev-only-hash-key"
ENCRYPTION_KEYS = ["ZGV2LW9ubHktZW5jcnlwdGlvbi1rZXktMzItYnl0ZXM="]
ALLOWED_HOSTS = ["*"]
PUBLIC_URL = env.str("PUBLIC_URL", default=f"http://localhost:{env.int('PORT', default=8000)}")
ROOT_URLCONF = "dev.urls"

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default="postgres:///starnest"))
}

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["X-Server-Time", "Retry-After"]

ADDRESS_RATE_LIMIT_MULTIPLIER = 1000
CLOCK = "dev.clock.get_dev_time"
PUSH = "dev.fakes.push.FakePush"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
REDIS_URL = None
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True

SPECTACULAR_SETTINGS = {
    **SPECTACULAR_SETTINGS,
    "PREPROCESSING_HOOKS": ["dev.schema.exclude_dev_routes"],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}

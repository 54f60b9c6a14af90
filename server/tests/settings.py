from dev.settings import *

# Tests that use threads open as many connections as they need.
del DATABASES["default"]["OPTIONS"]["pool"]
DATABASES["default"]["OPTIONS"]["options"] = "-c synchronous_commit=off"

CLOCK = "tests.clock.get_frozen_time"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
ADDRESS_RATE_LIMIT_MULTIPLIER = 1
CELERY_TASK_EAGER_PROPAGATES = True
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

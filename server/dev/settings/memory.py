"""The dev server without a database or a disk."""

from dev.settings import *

DATABASES = {
    "default": {
        "ENGINE": "django.db.backends.sqlite3",
        # Unlike shared-cache mode, the memdb VFS lets concurrent connections wait for a lock.
        "NAME": "file:/starnest?vfs=memdb",
        "OPTIONS": {"transaction_mode": "IMMEDIATE", "timeout": 20},
    }
}
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

"""Dev settings for email. GET /dev/outbox lists what the in-memory backend received."""

from config.settings.accounts import *

EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
DEFAULT_FROM_EMAIL = "Starnest <hello@starnest.example>"

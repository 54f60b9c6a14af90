"""Production settings for storage: an S3-compatible bucket if S3_BUCKET is set, else MEDIA_ROOT."""

from typing import Any

from botocore.config import Config

from config.settings.environment import env


def get_media_storage() -> dict[str, Any]:
    if not env.str("S3_BUCKET", default=""):
        return {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"location": env.str("MEDIA_ROOT")},
        }
    # boto3 reads the credentials, for example from AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY.
    return {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": env.str("S3_REGION", default="") or None,
            "client_config": Config(
                connect_timeout=5, read_timeout=15, retries={"total_max_attempts": 2}
            ),
        },
    }


STORAGES = {
    "default": get_media_storage(),
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

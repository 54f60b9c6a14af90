from typing import Any

import redis
from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.base_views import PublicView

REDIS_TIMEOUT_SECONDS = 0.5


class HealthSerializer(serializers.Serializer[Any]):
    database = serializers.ChoiceField(["ok"])
    redis = serializers.ChoiceField(["ok", "unavailable", "not_configured"])


def check_redis() -> str:
    if not settings.REDIS_URL:
        return "not_configured"
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            client.ping()
    except redis.RedisError:
        return "unavailable"
    return "ok"


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"database": "ok", "redis": check_redis()})

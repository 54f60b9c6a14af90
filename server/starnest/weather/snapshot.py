from datetime import datetime, timedelta
from typing import Any

from django.conf import settings
from rest_framework import serializers

from starnest.households.models import Household
from starnest.weather.grid import get_grid_cell
from starnest.weather.models import WeatherCache
from starnest.weather.services import REPORT_FIELDS
from starnest.weather.source import WeatherIcon

MAX_AGE = timedelta(hours=6)
REPORT_ROWS = WeatherCache.objects.values(*REPORT_FIELDS)


class ForecastDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    icon = serializers.ChoiceField(WeatherIcon.choices)
    description = serializers.CharField()
    temp_min = serializers.FloatField()
    temp_max = serializers.FloatField()


class WeatherCreditSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()
    url = serializers.URLField(allow_null=True)


class WeatherSerializer(serializers.ModelSerializer[WeatherCache]):
    forecast = ForecastDaySerializer(many=True)
    credit = WeatherCreditSerializer(allow_null=True)

    class Meta:
        model = WeatherCache
        fields = [*REPORT_FIELDS, "credit"]


class SnapshotPartSerializer(serializers.Serializer[Any]):
    weather = WeatherSerializer(allow_null=True)


def get_snapshot_part(*, household: Household, now: datetime) -> dict[str, Any]:
    reports = REPORT_ROWS.filter(
        pk=household.id, cell_key=get_grid_cell(household).key, fetched_at__gt=now - MAX_AGE
    )
    report = next(iter(reports), None)
    if report is None:
        return {"weather": None}
    fetched_at = report["fetched_at"].astimezone(household.zone)
    return {"weather": {**report, "fetched_at": fetched_at, "credit": _get_credit()}}


def _get_credit() -> dict[str, str | None] | None:
    if not settings.WEATHER_CREDIT_TEXT:
        return None
    return {"text": settings.WEATHER_CREDIT_TEXT, "url": settings.WEATHER_CREDIT_URL or None}

"""The interface between the server and a weather provider."""

from typing import NotRequired, Protocol, TypedDict

from django.conf import settings
from django.db import models
from django.utils.module_loading import import_string


class WeatherIcon(models.TextChoices):
    SUN = "sun"
    MOON = "moon"
    MOSTLY_SUN = "mostly_sun"
    PARTLY_CLOUD = "partly_cloud"
    CLOUD = "cloud"
    FOG = "fog"
    SHOWERS = "showers"
    RAIN = "rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


class ForecastDay(TypedDict):
    date: str
    icon: str
    description: str
    temp_min: float
    temp_max: float


class WeatherReport(TypedDict):
    """Temperatures are in Celsius, and dates are ISO dates in the requested time zone."""

    current_temp: float
    icon: str
    description: str
    today_min: float | None
    today_max: float | None
    forecast: NotRequired[list[ForecastDay]]


class WeatherUnavailableError(Exception):
    """The provider gave no usable report."""


class WeatherSource(Protocol):
    def fetch_report(self, *, lat: float, lon: float, timezone: str) -> WeatherReport:
        """Return the report for the location, or raise `WeatherUnavailableError`."""


def get_weather_source() -> WeatherSource | None:
    """Return the adapter that `WEATHER_SOURCE` names, or None when no provider is configured."""
    return import_string(settings.WEATHER_SOURCE)() if settings.WEATHER_SOURCE else None

"""A `WeatherSource` for any server that implements the Open-Meteo forecast API."""

import math
from datetime import date, datetime
from typing import Any

import requests
from django.conf import settings

from starnest.weather.conditions import CONDITIONS_BY_CODE, get_condition
from starnest.weather.source import ForecastDay, WeatherReport, WeatherUnavailableError

FORECAST_DAY_COUNT = 7


class OpenMeteoSource:
    def fetch_report(self, *, lat: float, lon: float, timezone: str) -> WeatherReport:
        try:
            response = requests.get(
                f"{settings.WEATHER_API_URL.rstrip('/')}/v1/forecast",
                params={
                    "latitude": str(lat),
                    "longitude": str(lon),
                    "timezone": timezone,
                    "current": "temperature_2m,weather_code,is_day",
                    "daily": "weather_code,temperature_2m_min,temperature_2m_max",
                    "forecast_days": str(FORECAST_DAY_COUNT),
                    "apikey": settings.WEATHER_API_KEY or None,
                },
                timeout=settings.WEATHER_TIMEOUT_SECONDS,
            )
        except requests.RequestException as error:
            # The original message contains the API key, so it must not reach the logs.
            raise WeatherUnavailableError(
                f"The request failed with {type(error).__name__}."
            ) from None
        if not response.ok:
            raise WeatherUnavailableError(f"The provider returned HTTP {response.status_code}.")

        try:
            return _parse_report(response.json())
        except (ValueError, KeyError, TypeError) as error:
            raise WeatherUnavailableError(f"The response is malformed: {error!r}") from error


def _parse_report(body: dict[str, Any]) -> WeatherReport:
    current = body["current"]
    icon, description = get_condition(current["weather_code"], is_night=current["is_day"] == 0)
    forecast = _parse_forecast(body["daily"])
    current_date = datetime.fromisoformat(current["time"]).date().isoformat()
    today = next((day for day in forecast if day["date"] == current_date), None)
    return {
        "current_temp": _parse_temperature(current["temperature_2m"]),
        "icon": icon,
        "description": description,
        "today_min": today["temp_min"] if today else None,
        "today_max": today["temp_max"] if today else None,
        "forecast": forecast,
    }


def _parse_forecast(daily: dict[str, Any]) -> list[ForecastDay]:
    """Return the days that have all their values; the provider sends null for any that it lacks."""
    columns = (
        daily["time"],
        daily["weather_code"],
        daily["temperature_2m_min"],
        daily["temperature_2m_max"],
    )
    forecast: list[ForecastDay] = []
    for iso_date, wmo_code, temp_min, temp_max in zip(*columns, strict=True):
        if wmo_code not in CONDITIONS_BY_CODE or temp_min is None or temp_max is None:
            continue
        icon, description = get_condition(wmo_code)
        forecast.append(
            {
                "date": date.fromisoformat(iso_date).isoformat(),
                "icon": icon,
                "description": description,
                "temp_min": _parse_temperature(temp_min),
                "temp_max": _parse_temperature(temp_max),
            }
        )
    return forecast


def _parse_temperature(value: float) -> float:
    if not math.isfinite(value):
        raise ValueError(f"The temperature {value} is not finite.")
    return float(value)

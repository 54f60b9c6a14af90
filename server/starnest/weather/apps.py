from typing import Any

from django.apps import AppConfig
from django.conf import settings
from django.core import checks


def check_weather_source(**kwargs: Any) -> list[checks.CheckMessage]:
    if settings.WEATHER_SOURCE:
        return []
    return [
        checks.Warning(
            "WEATHER_API_URL is not set, so no household gets weather.",
            hint="Set it to the base URL of a server that implements the Open-Meteo forecast API.",
            id="weather.W001",
        )
    ]


class WeatherConfig(AppConfig):
    name = "starnest.weather"

    def ready(self) -> None:
        checks.register(check_weather_source)

"""Dev settings for weather: the fake, unless WEATHER_API_URL names a provider."""

from config.settings.weather import *

WEATHER_SOURCE = WEATHER_SOURCE or "dev.fakes.weather.FakeWeatherSource"

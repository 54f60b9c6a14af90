"""Production settings for weather. There is no default provider: each has its own terms."""

from config.settings.environment import env

WEATHER_API_URL = env.str("WEATHER_API_URL", default="")
WEATHER_API_KEY = env.str("WEATHER_API_KEY", default="")
WEATHER_TIMEOUT_SECONDS = 10
WEATHER_SOURCE = "starnest.weather.open_meteo.OpenMeteoSource" if WEATHER_API_URL else None

WEATHER_CREDIT_TEXT = env.str("WEATHER_CREDIT_TEXT", default="")
WEATHER_CREDIT_URL = env.str("WEATHER_CREDIT_URL", default="")

"""Plausible weather that depends only on the location and the time, and can be made to fail."""

import math
import random
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from starnest.core.clock import get_current_time
from starnest.weather.conditions import get_condition
from starnest.weather.open_meteo import FORECAST_DAY_COUNT
from starnest.weather.source import ForecastDay, WeatherReport, WeatherUnavailableError

WMO_CODES = [0, 0, 1, 2, 2, 2, 3, 61, 80]
WARMEST_DAY_OF_YEAR = 200
WARMEST_HOUR = 15
DAYLIGHT_HOURS = range(7, 19)


class FakeWeatherSource:
    is_available = True

    def fetch_report(self, *, lat: float, lon: float, timezone: str) -> WeatherReport:
        if not self.is_available:
            raise WeatherUnavailableError("The fake weather source is switched off.")

        now = get_current_time().astimezone(ZoneInfo(timezone))
        dates = [now.date() + timedelta(days=offset) for offset in range(FORECAST_DAY_COUNT)]
        forecast = [_generate_day(lat, lon, local_date) for local_date in dates]
        low, high = forecast[0]["temp_min"], forecast[0]["temp_max"]
        warmth = (1 + math.cos((now.hour - WARMEST_HOUR) / 24 * math.tau)) / 2
        icon, description = get_condition(
            _choose_wmo_code(lat, lon, now.date()), is_night=now.hour not in DAYLIGHT_HOURS
        )
        return {
            "current_temp": round(low + (high - low) * warmth, 1),
            "icon": icon,
            "description": description,
            "today_min": low,
            "today_max": high,
            "forecast": forecast,
        }


def _choose_wmo_code(lat: float, lon: float, local_date: date) -> int:
    return random.Random(f"condition {lat} {lon} {local_date}").choice(WMO_CODES)


def _generate_day(lat: float, lon: float, local_date: date) -> ForecastDay:
    generator = random.Random(f"temperature {lat} {lon} {local_date}")
    season = math.cos((local_date.timetuple().tm_yday - WARMEST_DAY_OF_YEAR) / 365 * math.tau)
    high = 32 - 0.3 * abs(lat) + 0.13 * lat * season + generator.uniform(-3, 3)
    icon, description = get_condition(_choose_wmo_code(lat, lon, local_date))
    return {
        "date": local_date.isoformat(),
        "icon": icon,
        "description": description,
        "temp_min": round(high - generator.uniform(5, 9), 1),
        "temp_max": round(high, 1),
    }

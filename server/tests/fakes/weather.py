from starnest.weather.source import WeatherUnavailableError


class FixedWeatherSource:
    """Returns one fixed report and records the requested locations."""

    def __init__(self):
        self.is_available = True
        self.requested_locations = []

    def fetch_report(self, *, lat, lon, timezone):
        self.requested_locations.append((lat, lon, timezone))
        if not self.is_available:
            raise WeatherUnavailableError("The provider is unreachable.")
        return {
            "current_temp": 18.5,
            "icon": "cloud",
            "description": "Cloudy",
            "today_min": 11,
            "today_max": 21,
        }

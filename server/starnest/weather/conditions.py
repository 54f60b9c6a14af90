"""Icons and descriptions for WMO weather codes."""

from starnest.weather.source import WeatherIcon

WMO_CONDITIONS = {
    (0,): (WeatherIcon.SUN, "Clear"),
    (1,): (WeatherIcon.MOSTLY_SUN, "Mostly clear"),
    (2,): (WeatherIcon.PARTLY_CLOUD, "Partly cloudy"),
    (3,): (WeatherIcon.CLOUD, "Cloudy"),
    (45, 48): (WeatherIcon.FOG, "Fog"),
    (51, 53, 55): (WeatherIcon.RAIN, "Drizzle"),
    (56, 57): (WeatherIcon.RAIN, "Freezing drizzle"),
    (61,): (WeatherIcon.RAIN, "Light rain"),
    (63,): (WeatherIcon.RAIN, "Rain"),
    (65,): (WeatherIcon.RAIN, "Heavy rain"),
    (66, 67): (WeatherIcon.RAIN, "Freezing rain"),
    (71, 77): (WeatherIcon.SNOW, "Light snow"),
    (73,): (WeatherIcon.SNOW, "Snow"),
    (75,): (WeatherIcon.SNOW, "Heavy snow"),
    (80, 81): (WeatherIcon.SHOWERS, "Showers"),
    (82,): (WeatherIcon.RAIN, "Heavy showers"),
    (85, 86): (WeatherIcon.SNOW, "Snow showers"),
    (95, 96, 99): (WeatherIcon.THUNDERSTORM, "Thunderstorm"),
}
CONDITIONS_BY_CODE = {
    code: condition for codes, condition in WMO_CONDITIONS.items() for code in codes
}

# Replacements for the icons that show a sun.
NIGHT_ICONS = {
    WeatherIcon.SUN: WeatherIcon.MOON,
    WeatherIcon.MOSTLY_SUN: WeatherIcon.MOON,
    WeatherIcon.PARTLY_CLOUD: WeatherIcon.CLOUD,
    WeatherIcon.SHOWERS: WeatherIcon.RAIN,
}


def get_condition(wmo_code: int, *, is_night: bool = False) -> tuple[str, str]:
    """Return the icon and the description of `wmo_code`, which must be in `CONDITIONS_BY_CODE`."""
    icon, description = CONDITIONS_BY_CODE[wmo_code]
    if is_night:
        icon = NIGHT_ICONS.get(icon, icon)
    return icon.value, description

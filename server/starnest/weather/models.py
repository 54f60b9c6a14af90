from django.db import models

from starnest.households.models import Household
from starnest.weather.source import WeatherIcon


class WeatherCache(models.Model):
    """The last report for a household, in Celsius."""

    household = models.OneToOneField(
        Household, primary_key=True, on_delete=models.CASCADE, related_name="weather"
    )
    # The key of the GridCell that the report is for.
    cell_key = models.CharField(max_length=100, db_index=True)
    fetched_at = models.DateTimeField()
    current_temp = models.FloatField()
    icon = models.CharField(max_length=20, choices=WeatherIcon)
    description = models.CharField(max_length=80)
    today_min = models.FloatField(null=True)
    today_max = models.FloatField(null=True)
    # A list of ForecastDay.
    forecast = models.JSONField(default=list)

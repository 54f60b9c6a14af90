import logging
from datetime import datetime
from typing import Any
from uuid import UUID

from starnest.core.clock import get_current_time
from starnest.core.database import release_connection
from starnest.households.locking import lock_households, record_change
from starnest.households.models import Household
from starnest.weather.grid import GridCell, get_grid_cell
from starnest.weather.models import WeatherCache
from starnest.weather.selectors import get_fresh_caches
from starnest.weather.source import (
    ForecastDay,
    WeatherReport,
    WeatherUnavailableError,
    get_weather_source,
)

logger = logging.getLogger(__name__)

REPORT_FIELDS = [
    "fetched_at",
    "current_temp",
    "icon",
    "description",
    "today_min",
    "today_max",
    "forecast",
]


def refresh_weather(*, household_ids: list[UUID]) -> None:
    """Store a fresh report for households of one grid cell. A failure keeps their last report."""
    first_household = Household.objects.filter(id__in=household_ids).first()
    if first_household is None:
        return
    now = get_current_time()
    cell = get_grid_cell(first_household)
    fresh_caches = get_fresh_caches(now=now).filter(cell_key=cell.key)
    report = fresh_caches.values(*REPORT_FIELDS).first() or _fetch_report(first_household, now)
    if report:
        _store_report(household_ids, cell, report)


def _fetch_report(household: Household, now: datetime) -> dict[str, Any] | None:
    source = get_weather_source()
    if source is None:
        return None
    cell = get_grid_cell(household)
    release_connection()
    try:
        report = source.fetch_report(lat=cell.lat, lon=cell.lon, timezone=cell.timezone)
    except WeatherUnavailableError as error:
        logger.warning("No weather report for household %s: %s", household.id, error)
        return None
    today = household.get_local_date(now).isoformat()
    return {**report, "fetched_at": now, "forecast": _get_forecast(report, today)}


def _get_forecast(report: WeatherReport, today: str) -> list[ForecastDay]:
    """Return the dated days of `report`. A source may give only today's high and low."""
    if "forecast" in report or report["today_min"] is None or report["today_max"] is None:
        return report.get("forecast", [])
    day = ForecastDay(
        date=today,
        icon=report["icon"],
        description=report["description"],
        temp_min=report["today_min"],
        temp_max=report["today_max"],
    )
    return [day]


def _store_report(household_ids: list[UUID], cell: GridCell, report: dict[str, Any]) -> None:
    with lock_households(household_ids) as households:
        for household in households:
            is_stored = WeatherCache.objects.filter(
                household=household, cell_key=cell.key, fetched_at=report["fetched_at"]
            ).exists()
            # A household can move to another cell while the request runs.
            if get_grid_cell(household) == cell and not is_stored:
                WeatherCache(household=household, cell_key=cell.key, **report).save()
                record_change(household)

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet

from starnest.households.models import Household
from starnest.subscriptions.selectors import list_subscriptions_with_access
from starnest.weather.grid import GridCell, get_grid_cell
from starnest.weather.models import WeatherCache

REFRESH_INTERVAL = timedelta(minutes=30)


def get_fresh_caches(*, now: datetime) -> QuerySet[WeatherCache]:
    # A report from the future, left by a clock that was set back, would not be refreshed for long.
    return WeatherCache.objects.filter(fetched_at__gt=now - REFRESH_INTERVAL, fetched_at__lte=now)


def group_stale_households(*, now: datetime) -> list[list[UUID]]:
    """Return the ids of the subscribed households that need a report, grouped by grid cell."""
    fresh_keys = dict(get_fresh_caches(now=now).values_list("household_id", "cell_key"))
    households = Household.objects.filter(
        subscription__in=list_subscriptions_with_access(now=now)
    ).only("lat", "lon", "timezone")

    ids_by_cell: dict[GridCell, list[UUID]] = defaultdict(list)
    for household in households:
        cell = get_grid_cell(household)
        if fresh_keys.get(household.id) != cell.key:
            ids_by_cell[cell].append(household.id)
    return list(ids_by_cell.values())

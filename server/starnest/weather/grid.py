from typing import NamedTuple

from starnest.households.models import Household

# A tenth of a degree is at most 11 km. The provider never receives a more exact location.
COORDINATE_DECIMALS = 1


class GridCell(NamedTuple):
    """An area whose households share one weather report."""

    lat: float
    lon: float
    timezone: str

    @property
    def key(self) -> str:
        return f"{self.lat:z},{self.lon:z},{self.timezone}"


def get_grid_cell(household: Household) -> GridCell:
    return GridCell(
        round(household.lat, COORDINATE_DECIMALS),
        round(household.lon, COORDINATE_DECIMALS),
        household.timezone,
    )
